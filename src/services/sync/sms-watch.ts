import type { SmsState } from '@domain/records';

import type { ReferralRepository } from '../database/visit-repositories';

const POLL_DELAYS_MS = [2_000, 3_000, 5_000, 10_000, 20_000, 40_000];
const UNSETTLED_STATES: (SmsState | null)[] = ['queued', 'sent'];

export interface SmsWatch {
  add(referralIds: string[]): void;
  /** Returns the delay before the next pull, or Infinity when no message is worth waiting for. */
  takeNextDelayMs(): Promise<number>;
}

/** Follows the SMS of newly pushed referrals for about a minute, while the worker is watching. */
export function createSmsWatch(referrals: ReferralRepository): SmsWatch {
  const watchedIds = new Set<string>();
  let pollCount = 0;

  return {
    add(referralIds) {
      if (referralIds.length > 0) pollCount = 0;
      referralIds.forEach((id) => watchedIds.add(id));
    },
    async takeNextDelayMs() {
      const delayMs = POLL_DELAYS_MS[pollCount++];
      if (delayMs === undefined) watchedIds.clear();
      for (const id of watchedIds) {
        const referral = await referrals.get(id);
        const states = referral ? [referral.smsState, referral.reminderSmsState] : [];
        if (states.some((state) => UNSETTLED_STATES.includes(state))) return delayMs ?? Infinity;
        watchedIds.delete(id);
      }
      return Infinity;
    },
  };
}
