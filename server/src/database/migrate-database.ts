import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };

/** Runs `action` on a connection of its own, which it then closes. */
export async function withClient<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause });
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations. An advisory lock serialises concurrent calls. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withClient(databaseUrl, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('kula migrations'))`);
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
  });
}

async function listAppliedHashes(client: pg.Client): Promise<string[]> {
  const tableName = 'drizzle.__drizzle_migrations';
  const table = await client.query('select to_regclass($1) as name', [tableName]);
  if (table.rows[0].name === null) return [];
  const { rows } = await client.query<{ hash: string }>(`select hash from ${tableName}`);
  return rows.map(({ hash }) => hash);
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedHashes = await withClient(databaseUrl, listAppliedHashes);
  if (readMigrationFiles(MIGRATION_CONFIG).some(({ hash }) => !appliedHashes.includes(hash))) {
    throw new Error('The database at DATABASE_URL has pending migrations. Run "npm run migrate".');
  }
}
