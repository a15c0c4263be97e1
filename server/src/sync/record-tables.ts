import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { SyncEntity, SyncRecord } from '@domain/sync-protocol';

import { ISO_TIMESTAMP_SQL_TYPE } from '../database/column-types';
import { equalsAny } from '../database/conditions';
import type { Queryable, Transaction } from '../database/database';
import { assessments, children, referrals } from '../database/schema/screening';
import { moduleProgress, quizAttempts, signOffs } from '../database/schema/training';

type RecordTable = PgTable & Record<'id' | 'ownerId' | 'revision', PgColumn>;

export type RecordRow<Entity extends SyncEntity = SyncEntity> = SyncRecord<Entity> & {
  ownerId: string;
  revision: number;
};

/** Each table has the fields of its record, plus `ownerId` and `revision`. */
export const RECORD_TABLES: Record<SyncEntity, RecordTable> = {
  child: children,
  assessment: assessments,
  referral: referrals,
  moduleProgress,
  quizAttempt: quizAttempts,
  signOff: signOffs,
} satisfies { [Entity in SyncEntity]: { $inferSelect: RecordRow<Entity> } };

function formatColumn(column: PgColumn): SQL | PgColumn {
  return column.getSQLType() === ISO_TIMESTAMP_SQL_TYPE
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

function listRecordColumns(table: RecordTable): [string, PgColumn][] {
  return Object.entries(getTableColumns(table)).filter(
    ([, column]) => column !== table.ownerId && column !== table.revision,
  );
}

/** Returns the select list of a record in the API's format, or of its `fieldNames` only. */
export function formatRecordFields<Entity extends SyncEntity>(
  entity: Entity,
  fieldNames?: readonly (keyof SyncRecord<Entity>)[],
): SQL {
  const fields = listRecordColumns(RECORD_TABLES[entity])
    .filter(([name]) => !fieldNames || fieldNames.some((fieldName) => fieldName === name))
    .map(([name, column]) => sql`${formatColumn(column)} as ${sql.identifier(name)}`);
  return sql.join(fields, sql`, `);
}

/**
 * Returns a subquery that gives the matching records as one JSON array in the API's format, or
 * null when none match. Parsing that is several times faster than mapping rows column by column.
 */
export function aggregateRecords<Entity extends SyncEntity>(
  entity: Entity,
  condition: SQL,
): SQL<SyncRecord<Entity>[] | null> {
  const table = RECORD_TABLES[entity];
  // Records of one child share their long ids, so they compress better when adjacent.
  const order = 'childId' in table ? sql`order by ${table.childId}` : sql``;
  return sql`(select json_agg(record) from (
    select ${formatRecordFields(entity)} from ${table} where ${condition} ${order}
  ) as record)`;
}

export async function listRecords<Entity extends SyncEntity>(
  database: Queryable,
  entity: Entity,
  condition: SQL,
): Promise<SyncRecord<Entity>[]> {
  const { rows } = await database.execute<{ records: SyncRecord<Entity>[] | null }>(
    sql`select ${aggregateRecords(entity, condition)} as records`,
  );
  return rows[0]?.records ?? [];
}

export async function listRows<Entity extends SyncEntity>(
  database: Queryable,
  entity: Entity,
  ids: string[],
): Promise<RecordRow<Entity>[]> {
  if (ids.length === 0) return [];
  const table: RecordTable = RECORD_TABLES[entity];
  const rows = await database.select().from(table).where(equalsAny(table.id, ids));
  return rows as RecordRow<Entity>[];
}

/** Sends the rows as one JSON parameter, which is several times faster than one for each value. */
function selectRows(table: RecordTable, rows: RecordRow[]): SQL {
  const definitions = Object.entries(getTableColumns(table))
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join(', ');
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as record(${sql.raw(definitions)})`;
}

/** Fails with a unique violation if a concurrent transaction inserted one of the ids. */
export async function insertRows(
  database: Queryable,
  entity: SyncEntity,
  rows: RecordRow[],
): Promise<void> {
  const table = RECORD_TABLES[entity];
  if (rows.length > 0) await database.insert(table).select(selectRows(table, rows));
}

export async function replaceRows(
  transaction: Transaction,
  entity: SyncEntity,
  rows: RecordRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const table = RECORD_TABLES[entity];
  const assignments = Object.keys(getTableColumns(table)).map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]);
  await transaction
    .insert(table)
    .select(selectRows(table, rows))
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) });
}
