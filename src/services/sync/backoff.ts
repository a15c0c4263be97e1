import { millisecondsInMinute } from 'date-fns/constants';

import type { OutboxEntry } from '../database/outbox';

const RETRY_DELAY_MINUTES = [1, 5, 30];
const FINAL_RETRY_DELAY_MINUTES = 60;

/** `failureCount` is at least 1. */
export function getRetryDelayMs(failureCount: number): number {
  const minutes = RETRY_DELAY_MINUTES[failureCount - 1] ?? FINAL_RETRY_DELAY_MINUTES;
  return minutes * millisecondsInMinute;
}

/** Returns 0 when `entry` is due, or when the clock was set back after its last attempt. */
export function getRemainingBackoffMs(entry: OutboxEntry, nowMs: number): number {
  if (entry.lastAttemptAt === null || nowMs < entry.lastAttemptAt) return 0;
  return Math.max(0, entry.lastAttemptAt + getRetryDelayMs(entry.attempts) - nowMs);
}
