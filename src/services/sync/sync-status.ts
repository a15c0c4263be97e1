import { type ApiErrorKind, isApiError } from '../api/api-error';
import { defineValueKey } from '../database/value-store';
import { isStorageFullError } from '../device/storage-full-error';

/** `forbidden` means that the worker was deactivated; `device` is any other fault on the phone. */
export type SyncFailure = ApiErrorKind | 'storageFull' | 'device';

export interface SyncTimes {
  lastSuccessAt: string | null;
  lastFailureAt: string | null;
}

export interface SyncStatus extends SyncTimes {
  isSyncing: boolean;
  isOnline: boolean;
  /** The server refused the token. Nothing is deleted, and work goes on offline. */
  needsSignIn: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  failure: SyncFailure | null;
}

export const SYNC_TIMES_KEY = defineValueKey<SyncTimes>('syncTimes');

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  isOnline: true,
  needsSignIn: false,
  failure: null,
  lastSuccessAt: null,
  lastFailureAt: null,
};

export function classifySyncFailure(error: unknown): SyncFailure {
  if (isApiError(error)) return error.kind;
  return isStorageFullError(error) ? 'storageFull' : 'device';
}
