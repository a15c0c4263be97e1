import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Picture } from '@/design-system';

import { Screen } from './screen';

export function ErrorScreen({
  title = '',
  onRetry,
}: {
  title?: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      prompt="common.voice.error"
      footer={<Button icon="retry" label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <EmptyState
        picture={<Picture name="warning" size={160} />}
        title={t('common.errorTitle')}
        message={t('common.voice.error')}
      />
    </Screen>
  );
}
