import { millisecondsInMinute } from 'date-fns/constants';

const FIRST_DELAYS_MINUTES = [1, 5, 30];
const LATER_DELAY_MINUTES = 60;

/** Returns the delay before a sync item or an SMS is retried after `attemptCount` attempts. */
export function getRetryDelayMs(attemptCount: number): number {
  return (FIRST_DELAYS_MINUTES[attemptCount - 1] ?? LATER_DELAY_MINUTES) * millisecondsInMinute;
}
