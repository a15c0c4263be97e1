import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type PushResult, SYNC_ENTITIES, type SyncEntity } from '@domain/sync-protocol';

export type SyncErrorCode =
  NonNullable<PushResult['reason']> | 'unreachable' | 'unauthorized' | 'serverError' | 'tooLarge';

/**
 * Every synced record, as the JSON that the protocol carries. `domain/records.ts` is therefore the
 * only definition of a record, and a list crosses the native bridge as one value for each row.
 */
export const records = sqliteTable('records', {
  entity: text('entity', { enum: SYNC_ENTITIES }).notNull(),
  id: text('id').notNull(),
  record: text('record', { mode: 'json' }).notNull(),
  // The migration derives these four from `record`, for the indexes.
  childId: text('child_id'),
  replacesId: text('replaces_id'),
  householdId: text('household_id'),
  historyKey: text('history_key'),
});

/** A record has at most one item, whose `id` changes with each edit. */
export const syncItems = sqliteTable('sync_items', {
  id: text('id').notNull(),
  entity: text('entity').$type<SyncEntity>().notNull(),
  recordId: text('record_id').notNull(),
  op: text('op', { enum: ['upsert', 'delete'] }).notNull(),
  attempts: integer('attempts').notNull(),
  lastError: text('last_error').$type<SyncErrorCode>(),
  /** Milliseconds since the epoch, by the uncorrected device clock. */
  lastAttemptAt: integer('last_attempt_at'),
  /** The server's copy, if a pull delivered one while this edit was unacknowledged. */
  serverRecord: text('server_record', { mode: 'json' }),
});

/** Children who now belong to another worker: hidden, and kept until their items are pushed. */
export const removedChildren = sqliteTable('removed_children', {
  id: text('id').primaryKey(),
});

/** Photos and recorded names. They have no SyncItem. */
export const attachments = sqliteTable('attachments', {
  path: text('path').primaryKey(),
  childId: text('child_id').notNull(),
  isUploaded: integer('is_uploaded', { mode: 'boolean' }).notNull(),
  base64: text('base64').notNull(),
});

export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
