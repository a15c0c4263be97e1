import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type IconName } from '@/design-system';
import { useSyncStatus } from '@/hooks/records/use-sync-status';

function getSyncIcon(status: ReturnType<typeof useSyncStatus>): IconName {
  if (!status.isOnline) return 'offline';
  if (status.isSyncing) return 'sync';
  if (status.failedCount > 0 || status.failure) return 'syncFailed';
  return status.unsyncedCount > 0 ? 'upload' : 'synced';
}

export function SyncChip(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useSyncStatus();
  return (
    <Chip
      icon={getSyncIcon(status)}
      text={String(status.unsyncedCount)}
      label={t('home.unsyncedCount', { itemCount: status.unsyncedCount })}
      onPress={() => router.push('/sync')}
    />
  );
}
