import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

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

function adaptConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return (await result.getAllAsync()) as SqliteValue[][];
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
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
