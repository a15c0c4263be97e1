import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte, notExists } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { referrals } from '../database/schema/screening';
import { type OutboxMessage, smsHolds, smsOutbox } from '../database/schema/sms';
import { incrementRevision } from '../sync/revisions';

/** Longer than an attempt can take. A crashed process's message is claimed again after it. */
export const LEASE_MINUTES = 10;

/** The referral's copy of the state of each of its messages. */
export const STATE_FIELDS = { referral: 'smsState', reminder: 'reminderSmsState' } as const;

export type MessageChanges = Partial<Omit<OutboxMessage, 'id' | 'referralId' | 'kind'>>;

/** Leases the message that has been due longest and is not on hold, if there is one. */
export async function claimMessage(
  database: Database,
  now: Date,
): Promise<OutboxMessage | undefined> {
  const activeHolds = database
    .select()
    .from(smsHolds)
    .where(
      and(
        eq(smsHolds.referralId, smsOutbox.referralId),
        eq(smsHolds.kind, smsOutbox.kind),
        gt(smsHolds.endsAt, now.toISOString()),
      ),
    );
  const dueId = database
    .select({ id: smsOutbox.id })
    .from(smsOutbox)
    .where(and(lte(smsOutbox.nextAttemptAt, now.toISOString()), notExists(activeHolds)))
    .orderBy(smsOutbox.nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [message] = await database
    .update(smsOutbox)
    .set({ nextAttemptAt: addMinutes(now, LEASE_MINUTES).toISOString() })
    .where(eq(smsOutbox.id, dueId))
    .returning();
  return message;
}

/**
 * Runs `write` in a transaction that holds the sync counter of the referral's owner. It passes the
 * revision to store in the referral, so that the owner's phones pull the change.
 */
export async function withReferralRevision(
  database: Database,
  referralId: string,
  write: (transaction: Transaction, revision: number) => Promise<void>,
): Promise<void> {
  const hasOwnerChanged = await database.transaction(async (transaction) => {
    const selectOwnerId = async (): Promise<string | undefined> => {
      const [row] = await transaction
        .select({ ownerId: referrals.ownerId })
        .from(referrals)
        .where(eq(referrals.id, referralId));
      return row?.ownerId;
    };
    const ownerId = await selectOwnerId();
    if (!ownerId) return false;
    const revision = await incrementRevision(transaction, ownerId);
    // A reassignment may have committed while this transaction waited for the counter.
    if ((await selectOwnerId()) !== ownerId) return true;
    await write(transaction, revision);
    return false;
  });
  if (hasOwnerChanged) await withReferralRevision(database, referralId, write);
}

/**
 * Applies the changes that `revise` returns for the stored message, unless it returns null, and
 * copies the new state to the referral.
 */
export function updateMessage(
  database: Database,
  { id, referralId }: OutboxMessage,
  revise: (current: OutboxMessage) => MessageChanges | null,
): Promise<void> {
  return withReferralRevision(database, referralId, async (transaction, revision) => {
    const isMessage = eq(smsOutbox.id, id);
    const [current] = await transaction.select().from(smsOutbox).where(isMessage).for('update');
    const changes = current && revise(current);
    if (!changes) return;
    await transaction.update(smsOutbox).set(changes).where(isMessage);

    const { kind, state, dropReason } = { ...current, ...changes };
    if (state === current.state && dropReason === current.dropReason) return;
    await transaction
      .update(referrals)
      .set({
        [STATE_FIELDS[kind]]: state,
        ...(dropReason !== current.dropReason && { smsDropReason: dropReason }),
        revision,
      })
      .where(eq(referrals.id, referralId));
  });
}
