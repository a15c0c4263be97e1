import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/design-system';

import { RepeatedTapGuard } from '../repeated-tap-guard';

export function DoneButton(props: { variant: ButtonVariant; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RepeatedTapGuard>
      <Button {...props} icon="check" size="large" label={t('common.done')} />
    </RepeatedTapGuard>
  );
}
