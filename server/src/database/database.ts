import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import type { Logger } from '../logger';

/** Close it with `database.$client.end()`. */
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 15_000,
    // Compiling the dashboard's queries takes PostgreSQL several times longer than running them.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Without a listener, a lost connection ends the process. The pool listens only to idle clients.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
