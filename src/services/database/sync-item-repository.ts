import { and, count, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Child } from '@domain/records';
import type { SyncEntity } from '@domain/sync-protocol';

import type { QueryQueue } from './query-queue';
import { type AnyRecord, IS_ITEM_OF_RECORD } from './record-queries';
import { records, type SyncErrorCode, syncItems } from './schema';

export interface UnsyncedItem {
  id: string;
  entity: SyncEntity;
  op: 'upsert' | 'delete';
  attempts: number;
  lastError: SyncErrorCode | null;
  record: AnyRecord;
  /** The child whom the record concerns, even if deleted; null for training records. */
  child: Child | null;
}

export interface SyncItemCounts {
  /** Pending and failed items together. */
  unsyncedCount: number;
  failedCount: number;
}

export interface SyncItemRepository {
  /** Failed items first, then in the order queued. Without `limit`, returns every item. */
  list(limit?: number): Promise<UnsyncedItem[]>;
  getCounts(): Promise<SyncItemCounts>;
}

export function createSyncItemRepository(queue: QueryQueue): SyncItemRepository {
  const children = alias(records, 'children');

  return {
    async list(limit = -1) {
      const { id, entity, op, attempts, lastError } = syncItems;
      const order = sql`${lastError} is null, ${syncItems}.rowid`;
      const rows = await queue.read((builder) =>
        builder
          .select({
            id,
            entity,
            op,
            attempts,
            lastError,
            record: records.record,
            child: children.record,
          })
          .from(syncItems)
          .innerJoin(records, IS_ITEM_OF_RECORD)
          .leftJoin(children, and(eq(children.entity, 'child'), eq(children.id, records.childId)))
          .where(sql`${id} in (select id from ${syncItems} order by ${order} limit ${limit})`)
          .orderBy(order),
      );
      return rows as UnsyncedItem[];
    },
    async getCounts() {
      const [counts] = await queue.read((builder) =>
        builder
          .select({ unsyncedCount: count(), failedCount: count(syncItems.lastError) })
          .from(syncItems),
      );
      return counts!;
    },
  };
}
