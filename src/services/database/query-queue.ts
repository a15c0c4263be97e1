import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from './sqlite-driver';

export type QueryBuilder = SqliteRemoteDatabase;

type Task<Result> = (builder: QueryBuilder) => PromiseLike<Result>;

/** A task must not call the queue again, as the inner call would wait for the outer one. */
export interface QueryQueue {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which is rolled back if `task` rejects. */
  write<Result>(task: Task<Result>): Promise<Result>;
  /** Closes the connection once the queued tasks have finished. */
  close(): Promise<void>;
}

/**
 * Runs one task at a time. A second connection would lack the encryption key, and on a shared
 * connection a concurrent query would join whichever transaction is open.
 */
export function createQueryQueue(connection: SqliteConnection): QueryQueue {
  const builder = drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    return { rows: method === 'get' ? rows[0]! : rows };
  });
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = lastTask.then(() => task(builder));
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(task: Task<Result>): Promise<Result> {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await task(builder);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite has already rolled back after SQLITE_FULL, and ROLLBACK would then mask that error.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask(() => runTransaction(task)),
    close: () => enqueueTask(() => connection.close()),
  };
}
