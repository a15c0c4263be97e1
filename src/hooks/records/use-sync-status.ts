import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useWorkerSession } from '@/providers/worker-session-provider';
import type { SyncItemCounts, UnsyncedItem } from '@/services/database/sync-item-repository';
import type { SyncStatus } from '@/services/sync/sync-status';

import { useLocalQuery } from './use-local-query';

export function useSyncItemCounts(): UseQueryResult<SyncItemCounts> {
  return useLocalQuery(['syncItemCounts'], (database) => database.syncItems.getCounts());
}

/** The counts are 0 while `isLoading`. */
export function useSyncStatus(): SyncStatus & SyncItemCounts & { isLoading: boolean } {
  const { syncEngine } = useWorkerSession();
  const status = useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
  const counts = useSyncItemCounts();
  return {
    ...status,
    unsyncedCount: 0,
    failedCount: 0,
    ...counts.data,
    isLoading: counts.isPending,
  };
}

export function useUnsyncedItems(limit?: number): UseQueryResult<UnsyncedItem[]> {
  return useLocalQuery(['unsyncedItems', limit], (database) => database.syncItems.list(limit));
}

export function useUnsentAttachmentCount(): UseQueryResult<number> {
  return useLocalQuery(['unsentAttachmentCount'], (database) => database.attachments.countUnsent());
}
