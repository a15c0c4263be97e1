import { and, eq, gte, inArray, isNotNull, isNull, not, sql } from 'drizzle-orm';

import type { Referral, SmsState } from '@domain/records';

import type { Database, Transaction } from '../database/database';
import { children, referrals } from '../database/schema/screening';
import { smsOutbox } from '../database/schema/sms';
import { teams, workers } from '../database/schema/teams';
import { loadMessageContext } from './message-context';
import { withReferralRevision } from './outbox';
import { REMINDER_LIFETIME_DAYS } from './plan-delivery';
import { isSent } from './restored-messages';

/** A phone that re-uploads a referral after a restore reports the states that it last pulled. */
function isFinished(state: SmsState | null, { smsDropReason }: Referral): boolean {
  return isSent(state) || (state === 'failed' && smsDropReason !== null);
}

/**
 * Queues the caregiver's message for each of `newReferrals`, which `transaction` has inserted with
 * the phone's SMS fields while holding their owners' sync counters.
 */
export async function queueReferralMessages(
  transaction: Transaction,
  newReferrals: Referral[],
  now: Date,
): Promise<void> {
  const unremindedIds = newReferrals
    .filter((row) => row.reminderSmsState !== null && !isFinished(row.reminderSmsState, row))
    .map(({ id }) => id);
  if (unremindedIds.length > 0) {
    await transaction
      .update(referrals)
      .set({ reminderSmsState: null })
      .where(inArray(referrals.id, unremindedIds));
  }

  const unsentIds = newReferrals
    .filter((row) => !isFinished(row.smsState, row))
    .map(({ id }) => id);
  if (unsentIds.length === 0) return;
  const rows = await transaction
    .update(referrals)
    .set({
      smsState: sql`case when ${children.caregiverPhone} is null then 'noPhone' else 'queued' end`,
    })
    .from(children)
    .where(and(inArray(referrals.id, unsentIds), eq(children.id, referrals.childId)))
    .returning({ referralId: referrals.id, smsState: referrals.smsState });

  const nextAttemptAt = now.toISOString();
  const messages = rows
    .filter(({ smsState }) => smsState === 'queued')
    .map(({ referralId }) => ({ referralId, kind: 'referral' as const, nextAttemptAt }));
  if (messages.length > 0) await transaction.insert(smsOutbox).values(messages);
}

/** Narrows the search by index. `loadMessageContext` decides whether a candidate is missed. */
function listReminderCandidates(database: Database, now: Date): Promise<{ id: string }[]> {
  const instant = sql`${now.toISOString()}::timestamptz`;
  const today = sql`(${instant} at time zone ${teams.timeZone})::date`;
  return database
    .select({ id: referrals.id })
    .from(referrals)
    .innerJoin(children, eq(children.id, referrals.childId))
    .innerJoin(workers, eq(workers.id, referrals.ownerId))
    .innerJoin(teams, eq(teams.id, workers.teamId))
    .where(
      and(
        isNull(referrals.reminderSmsState),
        // The first bound holds in every time zone, so the index on `dueBy` can use it.
        gte(referrals.dueBy, sql`${instant}::date - ${REMINDER_LIFETIME_DAYS + 2}::int`),
        gte(referrals.dueBy, sql`${today} - ${REMINDER_LIFETIME_DAYS}::int`),
        sql`coalesce(${referrals.outcome} = 'missed', ${referrals.dueBy} < ${today})`,
        isNotNull(children.caregiverPhone),
        isNull(children.careExitReason),
        not(children.deleted),
      ),
    );
}

/** Queues the one reminder of each missed referral. Any number of calls may run concurrently. */
export async function queueReminders(
  database: Database,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  for (const { id } of await listReminderCandidates(database, now)) {
    if (signal?.aborted) return;
    if ((await loadMessageContext(database, id, now)).isCancelled) continue;

    await withReferralRevision(database, id, async (transaction, revision) => {
      const { rowCount } = await transaction
        .update(referrals)
        .set({ reminderSmsState: 'queued', revision })
        .where(and(eq(referrals.id, id), isNull(referrals.reminderSmsState)));
      if (rowCount === 0) return;
      await transaction
        .insert(smsOutbox)
        .values({ referralId: id, kind: 'reminder', nextAttemptAt: now.toISOString() });
    });
  }
}
