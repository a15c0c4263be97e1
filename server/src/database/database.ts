import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import type { Logger } from '../logger';

/** Close it with `database.$client.end()`. */
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const SESSION_SETTINGS = `
  -- Compiling the dashboard's queries would take longer than running them.
  set jit = off;
  -- A process that vanishes without closing its sockets must not keep a worker's counter locked.
  set idle_in_transaction_session_timeout = '60s';`;

export function openDatabase(databaseUrl: string, logger: Logger, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 15_000,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // Without a listener, a lost connection ends the process. The pool listens only to idle clients.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
