import { addHours } from 'date-fns/addHours';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';

import type { Referral, SmsState } from '@domain/records';

import { equalsAny } from '../database/conditions';
import type { Transaction } from '../database/database';
import { referrals } from '../database/schema/screening';
import { smsHolds, smsOutbox } from '../database/schema/sms';
import { teams, workers } from '../database/schema/teams';
import { SMS_KINDS } from './message-templates';
import { STATE_FIELDS } from './outbox';
import { REMINDER_HOURS, REMINDER_LIFETIME_DAYS } from './plan-delivery';

const MAX_HOLD_HOURS = 6;
/** On a message's last day, in the team's time zone. Both kinds can still be sent at this hour. */
const LATEST_HOLD_HOUR = REMINDER_HOURS.end - 1;

export function isSent(state: SmsState | null): state is 'sent' | 'delivered' {
  return state === 'sent' || state === 'delivered';
}

/**
 * A restored database does not know what was sent after its backup, but phones may. Each message
 * therefore waits for an upload of its referral, for at most `MAX_HOLD_HOURS` and never until it
 * is stale.
 */
export async function holdMessages(transaction: Transaction, now: Date): Promise<void> {
  await transaction.delete(smsHolds);
  for (const kind of SMS_KINDS) {
    const lastDay = sql`${referrals.dueBy} + ${kind === 'reminder' ? REMINDER_LIFETIME_DAYS : 0}::int`;
    const endsAt = sql`least(
      ${addHours(now, MAX_HOLD_HOURS).toISOString()}::timestamptz,
      (${lastDay} + make_time(${LATEST_HOLD_HOUR}, 0, 0)) at time zone ${teams.timeZone}
    )`;
    await transaction.insert(smsHolds).select(
      transaction
        .select({
          referralId: referrals.id,
          kind: sql`${kind}`.as('kind'),
          endsAt: endsAt.as('ends_at'),
        })
        .from(referrals)
        .innerJoin(workers, eq(workers.id, referrals.ownerId))
        .innerJoin(teams, eq(teams.id, workers.teamId))
        .where(gt(endsAt, now.toISOString())),
    );
  }
}

/** Adds to `stored` the sendings that the phone's copy knows of. A delivery report stays. */
export function mergeSentStates(stored: Referral, phoneCopy: Referral): Referral {
  const merged = { ...stored };
  for (const field of Object.values(STATE_FIELDS)) {
    const state = phoneCopy[field];
    const isUndelivered = stored[field] === 'failed' && stored.smsDropReason === 'undelivered';
    if (!isSent(state) || isSent(stored[field]) || isUndelivered) continue;
    merged[field] = state;
    if (merged.smsState !== 'failed' && merged.reminderSmsState !== 'failed') {
      merged.smsDropReason = null;
    }
  }
  return merged;
}

/** Ends the holds of referrals that a phone has uploaded, and finishes their sent messages. */
export async function releaseMessages(
  transaction: Transaction,
  uploadedReferrals: Referral[],
): Promise<void> {
  if (uploadedReferrals.length === 0) return;
  const referralIds = uploadedReferrals.map(({ id }) => id);
  const state = sql`case ${smsOutbox.kind}
    when 'referral' then ${referrals.smsState} else ${referrals.reminderSmsState} end`;
  await transaction
    .update(smsOutbox)
    .set({ state, nextAttemptAt: null })
    .from(referrals)
    .where(
      and(
        equalsAny(referrals.id, referralIds),
        eq(smsOutbox.referralId, referrals.id),
        isNotNull(smsOutbox.nextAttemptAt),
        sql`${state} in ('sent', 'delivered')`,
      ),
    );
  await transaction.delete(smsHolds).where(equalsAny(smsHolds.referralId, referralIds));
}
