import { and, eq, ne, or, sql } from 'drizzle-orm';

import type { Certification } from '@domain/certification';
import { SYNC_ENTITIES, type SyncEntity } from '@domain/sync-protocol';

import type { PullResponse } from '../api/api-types';
import type { QueryBuilder, QueryQueue } from './query-queue';
import {
  type AnyRecord,
  hasFieldValue,
  IS_ITEM_OF_RECORD,
  isAmong,
  replaceSyncItems,
  upsertRecords,
} from './record-queries';
import { attachments, records, removedChildren, syncItems } from './schema';
import { defineValueKey, readValue, writeValue } from './value-store';

const CURSOR_KEY = defineValueKey<string>('pullCursor');
export const CERTIFICATION_KEY = defineValueKey<Certification>('certification');

export interface PullStore {
  getCursor(): Promise<string | null>;
  /** Stores the page with its cursor in one transaction. A `reset` page queues every record. */
  applyPage(page: PullResponse): Promise<void>;
}

/** A record with an unacknowledged edit keeps that edit, and its item holds the server's copy. */
async function applyChanges(
  builder: QueryBuilder,
  entity: SyncEntity,
  serverRecords: AnyRecord[],
): Promise<void> {
  if (serverRecords.length === 0) return;
  const recordIds = serverRecords.map(({ id }) => id);
  const editedItems = await builder
    .select({ id: syncItems.id, recordId: syncItems.recordId })
    .from(syncItems)
    .where(and(eq(syncItems.entity, entity), isAmong(syncItems.recordId, recordIds)));
  const itemIdsByRecordId = new Map(editedItems.map((item) => [item.recordId, item.id]));

  const uneditedRecords: AnyRecord[] = [];
  for (const serverRecord of serverRecords) {
    const itemId = itemIdsByRecordId.get(serverRecord.id);
    if (itemId)
      await builder.update(syncItems).set({ serverRecord }).where(eq(syncItems.id, itemId));
    else uneditedRecords.push(serverRecord);
  }
  await upsertRecords(builder, entity, uneditedRecords);
  // Any of a child's records shows that the child is back: the child's own may be on a later page.
  const childIds =
    entity === 'child'
      ? recordIds
      : serverRecords.flatMap((record) => ('childId' in record ? record.childId : []));
  await builder.delete(removedChildren).where(isAmong(removedChildren.id, childIds));
}

/** Deletes the records of each removed child who has nothing left to upload. */
async function purgeRemovedChildren(builder: QueryBuilder): Promise<void> {
  const purgedRows = await builder
    .delete(removedChildren)
    .where(
      sql`not exists (
        select 1 from ${records} join ${syncItems} on ${IS_ITEM_OF_RECORD}
        where ${records.childId} = ${removedChildren.id})`,
    )
    .returning();
  if (purgedRows.length === 0) return;
  const childIds = purgedRows.map(({ id }) => id);
  await builder.delete(records).where(isAmong(records.childId, childIds));
}

export function createPullStore(
  queue: QueryQueue,
  workerId: string,
  createUuid: () => string,
  onChange: () => void,
): PullStore {
  /** Only its supervisor may upload a sign-off. */
  async function queueAllRecords(builder: QueryBuilder): Promise<void> {
    const targets = await builder
      .select({ entity: records.entity, id: records.id })
      .from(records)
      .where(or(ne(records.entity, 'signOff'), hasFieldValue('supervisorId', workerId)))
      // A correction must follow the assessment that it replaces.
      .orderBy(records.historyKey);
    await replaceSyncItems(builder, targets, createUuid);
    await builder.update(syncItems).set({ serverRecord: null });
  }

  return {
    getCursor: () => queue.read((builder) => readValue(builder, CURSOR_KEY)),

    async applyPage({ cursor, reset, changes, removedChildIds = [], certification }) {
      await queue.write(async (builder) => {
        if (reset) {
          await queueAllRecords(builder);
          await builder.update(attachments).set({ isUploaded: false });
        }
        if (removedChildIds.length > 0) {
          await builder.run(sql`
            insert or ignore into ${removedChildren}
            select value from json_each(${JSON.stringify(removedChildIds)})`);
        }
        for (const entity of SYNC_ENTITIES) {
          await applyChanges(builder, entity, changes?.[entity] ?? []);
        }
        await purgeRemovedChildren(builder);
        if (certification) await writeValue(builder, CERTIFICATION_KEY, certification);
        await writeValue(builder, CURSOR_KEY, cursor);
      });
      if (reset || changes || certification || removedChildIds.length > 0) onChange();
    },
  };
}
