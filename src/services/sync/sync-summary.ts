import type { SyncItemCounts } from '../database/sync-item-repository';
import type { SyncStatus } from './sync-status';

export type SyncSummary =
  | 'needsSignIn'
  | 'deactivated'
  | 'storageFull'
  | 'offline'
  | 'unreachable'
  | 'rejected'
  | 'pending'
  | 'synced';

/** Returns the one state to tell the worker about; what she must act on comes first. */
export function summarizeSync(status: SyncStatus & SyncItemCounts): SyncSummary {
  const { failure, unsyncedCount } = status;
  if (status.needsSignIn) return 'needsSignIn';
  if (failure === 'forbidden') return 'deactivated';
  if (failure === 'storageFull') return 'storageFull';
  if (!status.isOnline && (failure || unsyncedCount > 0)) return 'offline';
  if (failure) return 'unreachable';
  if (status.failedCount > 0) return 'rejected';
  return unsyncedCount > 0 ? 'pending' : 'synced';
}
