import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/design-system';
import { useUnsyncedItems } from '@/hooks/records/use-sync-status';
import { useSession } from '@/hooks/session/use-session';
import { useNotice } from '@/hooks/voice/use-notice';

import { ConfirmSheet } from '../common/confirm-sheet';

export function SignOutSheet({ onCancel }: { onCancel: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { showSaveError } = useNotice();
  const signOut = useMutation({ mutationFn: useSession().signOut, onError: showSaveError });
  const items = useUnsyncedItems().data;
  if (!items) return null;

  const hasUnsyncedWork = items.length > 0;
  return (
    <ConfirmSheet
      visible
      title={t('settings.signOut')}
      messageKey={hasUnsyncedWork ? 'settings.voice.signOutUnsynced' : 'settings.voice.signOut'}
      picture={<Picture name={hasUnsyncedWork ? 'warning' : 'key'} size={hasUnsyncedWork ? 72 : 120} />}
      confirmLabel={t(hasUnsyncedWork ? 'settings.signOutAndDelete' : 'settings.signOut')}
      confirmIcon={hasUnsyncedWork ? 'delete' : 'signOut'}
      isDestructive
      isPending={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    />
  );
}
