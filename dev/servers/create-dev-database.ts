import pg from 'pg';

import { migrateDatabase } from '../../server/src/database/migrate-database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const DEV_DATABASE_NAME = 'kula_dev';

/**
 * Creates and migrates `kula_dev` on the PostgreSQL server at DATABASE_URL, and returns its URL.
 * The database that DATABASE_URL names gets no demo data.
 */
export async function createDevDatabase(): Promise<string> {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      DEV_DATABASE_NAME,
    ]);
    if (rowCount === 0) await client.query(`create database ${DEV_DATABASE_NAME}`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL to a ` +
        `user who may create databases, such as ${DEFAULT_DATABASE_URL}. "npm run dev:app" needs no database.`,
    );
  } finally {
    await client.end();
  }
  url.pathname = DEV_DATABASE_NAME;
  await migrateDatabase(url.href);
  return url.href;
}
