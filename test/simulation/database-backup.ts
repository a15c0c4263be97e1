import type pg from 'pg';

/** The rows of every table, by table name. */
export type Backup = Record<string, unknown[]>;

type Queryable = Pick<pg.Pool, 'query'>;

/** Has the effect of pg_dump in milliseconds. One statement reads one snapshot. */
export async function createBackup(pool: Queryable): Promise<Backup> {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const columns = tables.rows.map(
    ({ tablename }) =>
      `(select coalesce(json_agg(row), '[]') from "${tablename}" as row) as "${tablename}"`,
  );
  return (await pool.query(`select ${columns.join(', ')}`)).rows[0];
}

/** Foreign keys are checked at the end of a statement, so each step covers every table at once. */
export async function restoreBackup(pool: Queryable, backup: Backup): Promise<void> {
  const combineStatements = (statements: string[]): string =>
    `with ${statements.map((statement, index) => `step${index} as (${statement})`).join(', ')} select`;
  const tableNames = Object.keys(backup);
  const insertions = tableNames.map(
    (name, index) =>
      `insert into "${name}" select * from json_populate_recordset(null::"${name}", $${index + 1})`,
  );
  await pool.query(combineStatements(tableNames.map((name) => `delete from "${name}"`)));
  await pool.query(
    combineStatements(insertions),
    Object.values(backup).map((rows) => JSON.stringify(rows)),
  );
}
