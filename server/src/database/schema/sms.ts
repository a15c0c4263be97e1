import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';

import { SMS_DROP_REASONS, SMS_STATES } from '@domain/records';

import { SMS_KINDS } from '../../sms/message-templates';
import { isoTimestamp } from '../column-types';
import { referrals } from './screening';

/** A referral has at most one message of each kind. */
const messageColumns = {
  referralId: uuid()
    .notNull()
    .references(() => referrals.id, { onDelete: 'cascade' }),
  kind: text({ enum: SMS_KINDS }).notNull(),
};

/** Holds no text and no number: a message is rendered from current records when it is sent. */
export const smsOutbox = pgTable(
  'sms_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...messageColumns,
    state: text({ enum: SMS_STATES }).notNull().default('queued'),
    /** Null once no further attempt will be made. While a process holds the row, its lease's end. */
    nextAttemptAt: isoTimestamp(),
    attemptCount: smallint().notNull().default(0),
    /** The attempts that the gateway did not refuse, each of which may have sent the message. */
    unrefusedAttemptCount: smallint().notNull().default(0),
    lastError: text(),
    dropReason: text({ enum: SMS_DROP_REASONS }),
  },
  (table) => [
    unique().on(table.referralId, table.kind),
    index()
      .on(table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
  ],
);

/** Messages, queued or not, that may have been sent after the backup: see `holdMessages`. */
export const smsHolds = pgTable(
  'sms_holds',
  { ...messageColumns, endsAt: isoTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.referralId, table.kind] })],
);

export type OutboxMessage = typeof smsOutbox.$inferSelect;
