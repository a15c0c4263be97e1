import type { Caller } from '../auth/authenticate';

/** `<epoch id>.<revision>`. Phones treat it as opaque. */
export const CURSOR_PATTERN = /^[0-9a-f]{1,8}\.\d{1,15}$/;

const INITIAL_EPOCH_ID = '0';

export function formatCursor({ epoch }: Caller, revision: number): string {
  return `${epoch?.id ?? INITIAL_EPOCH_ID}.${revision}`;
}

/**
 * Returns the revision of `cursor`, or null when the database has been restored since: the epoch
 * differs, or the operator started none and the cursor is ahead of the worker's counter.
 */
export function parseCursor(caller: Caller, cursor: string): number | null {
  const revision = Number(cursor.split('.')[1]);
  return cursor === formatCursor(caller, revision) && revision <= caller.revision ? revision : null;
}
