import { eq, getTableColumns, getTableName, type SQL, sql, type SQLChunk } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Team } from '@domain/team';

import { markTeamContentChanged } from '../content/content-changes';
import type { Database, Transaction } from '../database/database';
import { type centres, teams, type villages, type workers } from '../database/schema/teams';
import { getTeamNamespace } from '../derived-ids';
import { assertNoProblems } from '../tables/input-error';
import type { Table } from '../tables/read-table';
import {
  type ImportValues,
  type MatchRules,
  type NamedRecord,
  planImport,
  type PlannedRow,
} from './plan-import';

export interface ImportRequest {
  team: Team;
  filePath: string;
  isDryRun: boolean;
  now: Date;
}

export interface ImportResult<Entity> {
  plannedRows: PlannedRow<Entity>[];
  ignoredHeaders: string[];
  /** Gives the text of a field's value, where `String` would not be readable. */
  formatValue?: (field: keyof Entity, value: unknown) => string | undefined;
}

interface ImportSource<Entity extends NamedRecord> {
  table: Table<ImportValues<Entity>>;
  storedRecords: Entity[];
  rules: MatchRules<Entity>;
  formatValue?: ImportResult<Entity>['formatValue'];
}

type TeamTable = typeof centres | typeof villages | typeof workers;

/**
 * Sends all records as one JSON parameter, which takes a fraction of the query builder's time.
 * Updates only `changedFields`, since requests write other columns of a worker meanwhile.
 */
async function saveRecords(
  transaction: Transaction,
  table: TeamTable,
  records: object[],
  changedFields: PropertyKey[],
): Promise<void> {
  const columns = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([field]) => field in (records[0] ?? {}))
    .map(([field, column]) => ({
      name: sql.identifier(toSnakeCase(field)),
      definition: sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
      isUpdated: field === 'name' || changedFields.includes(field),
    }));
  const joinList = (items: SQLChunk[]): SQL => sql.join(items, sql`, `);
  const assignments = columns
    .filter(({ isUpdated }) => isUpdated)
    .map(({ name }) => sql`${name} = excluded.${name}`);
  await transaction.execute(sql`
    insert into ${table} (${joinList(columns.map(({ name }) => name))})
    select * from json_to_recordset(${JSON.stringify(records)})
      as imported(${joinList(columns.map(({ definition }) => definition))})
    on conflict (id) do update set ${joinList(assignments)}`);
}

/** Plans and applies an import in one transaction. Imports into one team run one at a time. */
export function runImport<Entity extends NamedRecord>(
  database: Database,
  { team, filePath, isDryRun }: ImportRequest,
  targetTable: TeamTable,
  loadSource: (transaction: Transaction) => Promise<ImportSource<Entity>>,
): Promise<ImportResult<Entity>> {
  return database.transaction(async (transaction) => {
    await transaction.select().from(teams).where(eq(teams.id, team.id)).for('no key update');
    const { table, storedRecords, rules, formatValue } = await loadSource(transaction);
    const idNamespace = getTeamNamespace(team.id, getTableName(targetTable));
    const { plannedRows, problems } = planImport(table.rows, storedRecords, rules, idNamespace);
    assertNoProblems(filePath, problems);

    const writtenRows = plannedRows.filter(({ action }) => action !== 'skipped');
    if (!isDryRun && writtenRows.length > 0) {
      await saveRecords(
        transaction,
        targetTable,
        writtenRows.map(({ record }) => ({ ...record, teamId: team.id })),
        writtenRows.flatMap((row) => (row.action === 'changed' ? row.changedFields : [])),
      );
      await markTeamContentChanged(transaction, team.id);
    }
    return { plannedRows, ignoredHeaders: table.ignoredHeaders, formatValue };
  });
}
