import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Picture } from '@/design-system';

import { Screen } from './screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title=""
      prompt="common.voice.notFound"
      footer={
        <Button icon="home" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      }
    >
      <EmptyState
        picture={<Picture name="search" size={160} />}
        title={t('common.notFoundTitle')}
        message={t('common.voice.notFound')}
      />
    </Screen>
  );
}
