import {
  getWorkerDatabaseName,
  openWorkerDatabase,
  type WorkerDatabase,
} from '../database/worker-database';
import type { Services } from '../services';

const KEY_BYTE_COUNT = 32;

const getKeyName = (workerId: string): string => `databaseKey.${workerId}`;

async function getDatabaseKey(
  { secureStore, sqlite, crypto }: Services,
  workerId: string,
): Promise<string> {
  const storedKey = await secureStore.getItem(getKeyName(workerId));
  if (storedKey !== null) return storedKey;
  // Android returns null for an entry that it cannot decrypt. A new key would make that permanent.
  if (await sqlite.exists(getWorkerDatabaseName(workerId))) {
    throw new Error(`The database of worker ${workerId} exists, but its key is missing`);
  }
  const key = await crypto.createRandomHex(KEY_BYTE_COUNT);
  await secureStore.setItem(getKeyName(workerId), key);
  return key;
}

/** Each worker has their own database and key, which are created on first use. */
export async function openEncryptedDatabase(
  services: Services,
  workerId: string,
): Promise<WorkerDatabase> {
  const { sqlite, clock, crypto } = services;
  return openWorkerDatabase({
    workerId,
    key: await getDatabaseKey(services, workerId),
    sqlite,
    clock,
    crypto,
  });
}

/** The database must be closed. */
export async function deleteEncryptedDatabase(
  { sqlite, secureStore }: Services,
  workerId: string,
): Promise<void> {
  await sqlite.delete(getWorkerDatabaseName(workerId));
  await secureStore.removeItem(getKeyName(workerId));
}
