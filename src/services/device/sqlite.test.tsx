import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { expoSqliteDriver } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const KEY = 'ab'.repeat(32);

function stubDatabase(readSchema: () => Promise<unknown[]>) {
  const database = {
    execAsync: jest.fn(),
    getAllAsync: jest.fn(readSchema),
    closeAsync: jest.fn(),
    prepareAsync: jest.fn(),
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

describe('a connection', () => {
  async function openWithStatement() {
    const database = stubDatabase(async () => []);
    const statement = {
      executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [] })),
      finalizeAsync: jest.fn(),
    };
    database.prepareAsync.mockResolvedValue(statement);
    return { database, statement, connection: await expoSqliteDriver.open('worker.db', KEY) };
  }

  it('prepares a repeated statement once', async () => {
    const { database, connection } = await openWithStatement();

    await connection.query('select ?', [1]);
    await connection.query('select ?', [2]);

    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('prepares a statement again after it failed', async () => {
    const { database, statement, connection } = await openWithStatement();
    statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('disk is full'));
    statement.finalizeAsync.mockRejectedValueOnce(new Error('finalize failed'));

    await expect(connection.query('select 1', [])).rejects.toThrow('disk is full');
    await connection.query('select 1', []);

    expect(database.prepareAsync).toHaveBeenCalledTimes(2);
  });

  it('finalizes its statements before it closes', async () => {
    const { database, statement, connection } = await openWithStatement();
    await connection.query('select 1', []);

    await connection.close();

    expect(statement.finalizeAsync.mock.invocationCallOrder[0]).toBeLessThan(
      database.closeAsync.mock.invocationCallOrder[0],
    );
  });
});
