import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Picture } from '@/design-system';
import type { FormExit } from '@/hooks/children/use-form-exit';

export function DiscardSheet({ exit }: { exit: FormExit }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      visible={exit.isConfirming}
      title={t('children.form.discardTitle')}
      messageKey="children.voice.discard"
      picture={<Picture name="warning" size={96} />}
      confirmLabel={t('children.form.discard')}
      confirmIcon="delete"
      onConfirm={exit.exit}
      onCancel={exit.cancelExit}
    />
  );
}
