import { randomBytes } from 'node:crypto';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';

import { type Database, openDatabase } from '../src/database/database';
import { migrateDatabase, withClient } from '../src/database/migrate-database';
import { calculateVersion } from '../src/hashing';
import { createLogger } from '../src/logger';
import { MIGRATIONS_DIRECTORY } from '../src/paths';

const ADMIN_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  database: Database;
  databaseUrl: string;
  /** Closes the pool and drops the database. */
  drop(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the name of a migrated database, which is shared by all runs with the same migrations. */
async function ensureTemplate(client: pg.Client): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const name = `kula_template_${calculateVersion(migrations)}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    // The rename keeps an interrupted run from leaving an unmigrated template.
    await client.query(`drop database if exists "${name}_partial"`);
    await client.query(`create database "${name}_partial"`);
    await migrateDatabase(buildDatabaseUrl(`${name}_partial`));
    await client.query(`alter database "${name}_partial" rename to "${name}"`);
  }
  await client.query('select pg_advisory_unlock(hashtext($1))', [name]);
  return name;
}

/** Creates a database with no rows on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const name = `kula_test_${randomBytes(6).toString('hex')}`;
  await withClient(ADMIN_URL, async (client) => {
    const templateName = isMigrated ? await ensureTemplate(client) : 'template0';
    await client.query(`create database ${name} template "${templateName}"`);
  });
  const databaseUrl = buildDatabaseUrl(name);
  const database = openDatabase(databaseUrl, createLogger('silent'));
  return {
    database,
    databaseUrl,
    async drop() {
      await database.$client.end();
      await withClient(ADMIN_URL, (client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
