import type { SmsState } from '@domain/records';

import type { SyncContext } from './sync-context';

/** Measured from the push. */
const POLL_TIMES_MS = [2_000, 5_000, 10_000, 20_000, 40_000, 80_000];
const UNSETTLED_STATES: (SmsState | null)[] = ['queued', 'sent'];

export interface SmsWatch {
  add(referralIds: string[]): void;
  /** Returns the delay before the next pull, or Infinity when no message is worth waiting for. */
  getNextDelayMs(): Promise<number>;
}

/** Follows the SMS of newly pushed referrals for about a minute, while the worker is watching. */
export function createSmsWatch({ database, clock }: SyncContext): SmsWatch {
  const watchedIds = new Set<string>();
  let pushedAtMs = 0;

  return {
    add(referralIds) {
      if (referralIds.length > 0) pushedAtMs = clock.now().getTime();
      referralIds.forEach((id) => watchedIds.add(id));
    },
    async getNextDelayMs() {
      const elapsedMs = clock.now().getTime() - pushedAtMs;
      const pollTimeMs = POLL_TIMES_MS.find((timeMs) => timeMs > elapsedMs) ?? Infinity;
      if (pollTimeMs === Infinity) watchedIds.clear();
      for (const id of watchedIds) {
        const referral = await database.referrals.get(id);
        const states = referral ? [referral.smsState, referral.reminderSmsState] : [];
        if (states.some((state) => UNSETTLED_STATES.includes(state))) return pollTimeMs - elapsedMs;
        watchedIds.delete(id);
      }
      return Infinity;
    },
  };
}
