import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqliteConnection, SqliteDriver, SqliteValue } from '../database/sqlite-driver';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;
/** With the default 2 MB, a large first pull reads and decrypts the same pages many times. */
const PAGE_CACHE_KIB = 16_000;

/** Without this option expo-sqlite shares one connection between callers, keyed or not. */
const openConnection = (name: string): Promise<SQLiteDatabase> =>
  openDatabaseAsync(name, { useNewConnection: true });

async function countSchemaObjects(database: SQLiteDatabase): Promise<number> {
  return (await database.getAllAsync('SELECT name FROM sqlite_master')).length;
}

/** Prepares each statement once: that is a call to native code, and an insert compiles its triggers. */
function adaptConnection(database: SQLiteDatabase): SqliteConnection {
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeStatement(source: string): Promise<void> {
    const statement = statements.get(source);
    statements.delete(source);
    await statement?.finalizeAsync();
  }

  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = statements.get(source) ?? (await database.prepareAsync(source));
      statements.set(source, statement);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return (await result.getAllAsync()) as SqliteValue[][];
      } catch (error) {
        // A statement that failed stays active until it is finalized, which repeats its error.
        await finalizeStatement(source).catch(() => undefined);
        throw error;
      }
    },
    async close() {
      for (const source of [...statements.keys()]) await finalizeStatement(source);
      await database.closeAsync();
    },
  };
}

export const expoSqliteDriver: SqliteDriver = {
  async open(name, key) {
    if (!KEY_PATTERN.test(key)) throw new Error('key must be 64 hexadecimal digits');
    const database = await openConnection(name);
    try {
      // The x'…' form is a raw key, which skips SQLCipher's slow passphrase derivation.
      await database.execAsync(`PRAGMA key = "x'${key}'"`);
      // SQLCipher reports a wrong key only on the first read.
      await countSchemaObjects(database);
      await database.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return adaptConnection(database);
  },

  /** expo-sqlite has no such call. Read without a key, an encrypted file is "not a database". */
  async exists(name) {
    const database = await openConnection(name);
    try {
      return (await countSchemaObjects(database)) > 0;
    } catch (error) {
      if (String(error).includes('not a database')) return true;
      throw error;
    } finally {
      await database.closeAsync();
    }
  },

  async delete(name) {
    if (await expoSqliteDriver.exists(name)) await deleteDatabaseAsync(name);
  },
};
