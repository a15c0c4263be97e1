import { sql } from 'drizzle-orm';

import type { SyncEntity } from '@domain/sync-protocol';

import type { QueryQueue } from './query-queue';
import { type AnyRecord, IS_ITEM_OF_RECORD, isAmong, upsertRecords } from './record-queries';
import { records, type SyncErrorCode, syncItems } from './schema';

export interface OutboxEntry {
  id: string;
  entity: SyncEntity;
  attempts: number;
  lastError: SyncErrorCode | null;
  lastAttemptAt: number | null;
}

export interface OutboxItem {
  id: string;
  entity: SyncEntity;
  record: AnyRecord;
}

/** Items are addressed by SyncItem id, so none of these affects an edit made during the push. */
export interface Outbox {
  /** Ordered by when each record was first queued. */
  listEntries(): Promise<OutboxEntry[]>;
  /** Leaves out the items that an edit has replaced since `listEntries`. */
  loadItems(itemIds: string[]): Promise<OutboxItem[]>;
  acknowledge(results: { id: string; isSuperseded: boolean }[]): Promise<void>;
  markFailed(failures: { id: string; error: SyncErrorCode }[], attemptAt: number): Promise<void>;
}

export function createOutbox(queue: QueryQueue, onChange: () => void): Outbox {
  const { id, entity, attempts, lastError, lastAttemptAt, serverRecord } = syncItems;
  const queueOrder = sql`${syncItems}.rowid`;

  return {
    listEntries: () =>
      queue.read((builder) =>
        builder
          .select({ id, entity, attempts, lastError, lastAttemptAt })
          .from(syncItems)
          .orderBy(queueOrder),
      ),

    async loadItems(itemIds) {
      const rows = await queue.read((builder) =>
        builder
          .select({ id, entity, record: records.record })
          .from(syncItems)
          .innerJoin(records, IS_ITEM_OF_RECORD)
          .where(isAmong(id, itemIds)),
      );
      const itemsById = new Map(rows.map((row) => [row.id, row as OutboxItem]));
      return itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
    },

    async acknowledge(results) {
      if (results.length === 0) return;
      const isSupersededById = new Map(results.map((result) => [result.id, result.isSuperseded]));
      const isAcknowledged = isAmong(id, [...isSupersededById.keys()]);
      await queue.write(async (builder) => {
        // The cursor has passed these copies, so no later pull delivers them again.
        const deferredRows = await builder
          .select({ id, entity, serverRecord, record: records.record })
          .from(syncItems)
          .innerJoin(records, IS_ITEM_OF_RECORD)
          .where(sql`${isAcknowledged} and ${serverRecord} is not null`);
        for (const row of deferredRows) {
          const [serverCopy, localCopy] = [row.serverRecord, row.record] as [AnyRecord, AnyRecord];
          if (isSupersededById.get(row.id) || serverCopy.updatedAt >= localCopy.updatedAt) {
            await upsertRecords(builder, row.entity, [serverCopy]);
          }
        }
        await builder.delete(syncItems).where(isAcknowledged);
      });
      onChange();
    },

    async markFailed(failures, attemptAt) {
      if (failures.length === 0) return;
      await queue.write(async (builder) => {
        for (const error of new Set(failures.map((failure) => failure.error))) {
          const itemIds = failures.flatMap((failure) =>
            failure.error === error ? failure.id : [],
          );
          await builder
            .update(syncItems)
            .set({ attempts: sql`${attempts} + 1`, lastError: error, lastAttemptAt: attemptAt })
            .where(isAmong(id, itemIds));
        }
      });
      onChange();
    },
  };
}
