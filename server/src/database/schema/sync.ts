import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../column-types';
import { workers } from './teams';

/** The columns of every row that a phone pulls. */
export const syncColumns = {
  /** The worker whose phones hold the row; also the key to shard on. */
  ownerId: uuid()
    .notNull()
    .references(() => workers.id),
  /** The owner's counter at the row's last write. */
  revision: bigint({ mode: 'number' }).notNull(),
};

/** Empty until the first restore from backup, and one row afterwards. */
export const syncEpoch = pgTable('sync_epoch', {
  id: text().primaryKey(),
  startedAt: isoTimestamp().notNull(),
});

/** The `updatedAt` given to an edit stamped in the future, so that a repeated push gets the same. */
export const clampedEdits = pgTable('clamped_edits', {
  itemId: uuid().primaryKey(),
  updatedAt: isoTimestamp().notNull(),
});
