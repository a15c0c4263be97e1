import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { expoSqliteDriver } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const KEY = 'ab'.repeat(32);

function stubDatabase(readSchema: () => Promise<unknown[]>) {
  const database = {
    execAsync: jest.fn(),
    getAllAsync: jest.fn(readSchema),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return database;
}

const readEncryptedSchema = () =>
  Promise.reject(new Error('Error code 26: file is not a database'));

test('open sets the raw key before the first read', async () => {
  const { execAsync, getAllAsync } = stubDatabase(async () => []);

  await expoSqliteDriver.open('worker.db', KEY);

  expect(execAsync).toHaveBeenCalledWith(`PRAGMA key = "x'${KEY}'"`);
  expect(execAsync.mock.invocationCallOrder[0]).toBeLessThan(
    getAllAsync.mock.invocationCallOrder[0],
  );
});

test('open rejects and closes the connection when the key is wrong', async () => {
  const { closeAsync } = stubDatabase(readEncryptedSchema);

  await expect(expoSqliteDriver.open('worker.db', KEY)).rejects.toThrow('not a database');
  expect(closeAsync).toHaveBeenCalled();
});

test('open refuses an empty key, which would leave the file unencrypted', async () => {
  await expect(expoSqliteDriver.open('worker.db', '')).rejects.toThrow('64 hexadecimal digits');
});

test('exists is false for an empty file', async () => {
  stubDatabase(async () => []);

  expect(await expoSqliteDriver.exists('worker.db')).toBe(false);
});

test('delete removes an encrypted file', async () => {
  stubDatabase(readEncryptedSchema);

  await expoSqliteDriver.delete('worker.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('worker.db');
});
