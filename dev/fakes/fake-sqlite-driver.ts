import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js';

import type {
  SqliteConnection,
  SqliteDriver,
  SqliteValue,
} from '@/services/database/sqlite-driver';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class FakeSqliteDriver implements SqliteDriver {
  /** While true, every INSERT, UPDATE and DELETE fails with SQLITE_FULL. */
  isStorageFull = false;

  private readonly files = new Map<string, { key: string; database: Database }>();

  async open(name: string, key: string): Promise<SqliteConnection> {
    const { Database: SqlJsDatabase } = await (sqlJs ??= initSqlJs());
    const file = this.files.get(name) ?? { key, database: new SqlJsDatabase() };
    if (file.key !== key) throw new Error('file is not a database');
    this.files.set(name, file);
    return this.connect(file.database);
  }

  async exists(name: string): Promise<boolean> {
    return this.files.has(name);
  }

  async delete(name: string): Promise<void> {
    this.files.get(name)?.database.close();
    this.files.delete(name);
  }

  private connect(database: Database): SqliteConnection {
    let isOpen = true;
    const runSql = (source: string, parameters?: SqliteValue[]): SqliteValue[][] => {
      if (!isOpen) throw new Error('Access to closed resource');
      if (this.isStorageFull && /^\s*(insert|update|delete)/i.test(source)) {
        throw new Error('database or disk is full');
      }
      return (database.exec(source, parameters)[0]?.values ?? []) as SqliteValue[][];
    };
    return {
      execute: async (script) => void runSql(script),
      query: async (statement, parameters) => runSql(statement, parameters),
      async close() {
        // Closing a connection discards its open transaction.
        if (isOpen) database.exec('SAVEPOINT closing; ROLLBACK');
        isOpen = false;
      },
    };
  }
}
