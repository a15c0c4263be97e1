import type { ApiClient } from '../api/api-client';
import type { DeviceClock } from '../database/corrected-clock';
import type { WorkerDatabase } from '../database/worker-database';

export interface SyncContext {
  database: WorkerDatabase;
  api: ApiClient;
  /** Backoff measures elapsed time, so it uses the uncorrected clock. */
  clock: DeviceClock;
  getLanguage(): string;
  /** Aborted when the engine stops. Check it between requests. */
  signal: AbortSignal;
}

/**
 * Work that follows a successful sync, such as a download. Steps run in order and beside later
 * syncs, so they never delay a record. A step that rejects is tried again after the next sync.
 */
export type FollowUpStep = (context: SyncContext) => Promise<void>;
