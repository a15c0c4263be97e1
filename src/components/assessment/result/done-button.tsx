import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/design-system';

export function DoneButton(props: { variant: ButtonVariant; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button {...props} icon="check" size="large" label={t('common.done')} />;
}
