import { getRetryDelayMs } from '@domain/retry-backoff';

import type { OutboxEntry } from '../database/outbox';

/** Returns 0 when `entry` is due, or when the clock was set back after its last attempt. */
export function getRemainingBackoffMs(entry: OutboxEntry, nowMs: number): number {
  if (entry.lastAttemptAt === null || nowMs < entry.lastAttemptAt) return 0;
  return Math.max(0, entry.lastAttemptAt + getRetryDelayMs(entry.attempts) - nowMs);
}
