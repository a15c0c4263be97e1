import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/design-system';
import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useSession } from '@/hooks/session/use-session';
import { useNotice } from '@/hooks/voice/use-notice';

import { ConfirmSheet } from '../common/confirm-sheet';
import { UnsyncedItemList } from '../common/unsynced-item-list';

export function SignOutSheet({ onCancel }: { onCancel: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { showSaveError } = useNotice();
  const signOut = useMutation({
    mutationFn: useSession().signOut,
    onError(error) {
      // An open sheet would cover the notice.
      onCancel();
      showSaveError(error);
    },
  });
  const unsentCount = useLocalQuery(['unsentCount'], async ({ syncItems, attachments }) => {
    return (await syncItems.getCounts()).unsyncedCount + (await attachments.countUnsent());
  });
  // A count from before the last save must not be shown as "all sent".
  if (unsentCount.isFetching && !unsentCount.isFetchedAfterMount) return null;

  const hasUnsyncedWork = unsentCount.data !== 0;
  return (
    <ConfirmSheet
      visible
      title={t('settings.signOut')}
      messageKey={hasUnsyncedWork ? 'settings.voice.signOutUnsynced' : 'settings.voice.signOut'}
      picture={
        <Picture name={hasUnsyncedWork ? 'warning' : 'key'} size={hasUnsyncedWork ? 72 : 120} />
      }
      confirmLabel={t(hasUnsyncedWork ? 'settings.signOutAndDelete' : 'settings.signOut')}
      confirmIcon={hasUnsyncedWork ? 'delete' : 'signOut'}
      isDestructive
      isPending={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    >
      <UnsyncedItemList />
    </ConfirmSheet>
  );
}
