import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { SyncEntity, SyncRecord } from '@domain/sync-protocol';

import type { QueryBuilder } from './query-queue';
import { records, syncItems } from './schema';

export type AnyRecord = SyncRecord<SyncEntity>;

/** Like `inArray`, with one bound parameter for any number of `values`. */
export function isAmong(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function hasFieldValue(fieldName: string, value: string): SQL {
  return sql`${records.record} ->> ${`$.${fieldName}`} = ${value}`;
}

export const IS_ITEM_OF_RECORD = and(
  eq(syncItems.entity, records.entity),
  eq(syncItems.recordId, records.id),
);

export async function selectRecords<Entity extends SyncEntity>(
  builder: QueryBuilder,
  entity: Entity,
  condition?: SQL,
): Promise<SyncRecord<Entity>[]> {
  const rows = await builder
    .select({ record: records.record })
    .from(records)
    .where(and(eq(records.entity, entity), condition));
  return rows.map(({ record }) => record as SyncRecord<Entity>);
}

export async function selectRecord<Entity extends SyncEntity>(
  builder: QueryBuilder,
  entity: Entity,
  id: string,
): Promise<SyncRecord<Entity> | null> {
  const [record] = await selectRecords(builder, entity, eq(records.id, id));
  return record ?? null;
}

export async function upsertRecords(
  builder: QueryBuilder,
  entity: SyncEntity,
  newRecords: AnyRecord[],
): Promise<void> {
  if (newRecords.length === 0) return;
  await builder.run(sql`
    insert or replace into ${records} (entity, id, record)
    select ${entity}, value ->> '$.id', value from json_each(${JSON.stringify(newRecords)})`);
}

/** Gives each record a new SyncItem in place of any earlier one, which resets its backoff. */
export async function replaceSyncItems(
  builder: QueryBuilder,
  targets: { entity: SyncEntity; id: string }[],
  createUuid: () => string,
): Promise<void> {
  const items = targets.map(({ entity, id }) => [createUuid(), entity, id]);
  await builder.run(sql`
    insert into ${syncItems} (id, entity, record_id, op, attempts)
    select item.value ->> 0, entity, ${records.id}, iif(record ->> '$.deleted', 'delete', 'upsert'), 0
    from json_each(${JSON.stringify(items)}) as item
    cross join ${records}
    where entity = item.value ->> 1 and ${records.id} = item.value ->> 2
    on conflict (entity, record_id) do update
    set id = excluded.id, op = excluded.op, attempts = 0, last_error = null, last_attempt_at = null`);
}
