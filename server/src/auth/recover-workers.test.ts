import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { seedWorker } from '../../test/seeds';
import { test } from '../../test/server-fixtures';
import { TestClient } from '../../test/test-server';
import { syncEpoch } from '../database/schema/sync';
import { workers } from '../database/schema/teams';
import { startSyncEpoch } from '../sync/epoch';
import { issueSignInCode } from './sign-in-codes';

/** Returns a function that sends a code of `worker` from a phone unlocked by `storedWorker`. */
async function prepareSignIn(server, worker, storedWorker) {
  const { code } = await issueSignInCode(server.database, worker.id, server.clock.now());
  const body = {
    code,
    installationId: randomUUID(),
    storedWorkers: [storedWorker],
    unlockedWorkerId: storedWorker.id,
  };
  return () => new TestClient(server.url).request('POST', '/auth/sign-in', body);
}

const signIn = async (...args) => (await (await prepareSignIn(...args))()).worker;
const countWorkers = (server, id) => server.database.$count(workers, eq(workers.id, id));

test('a server that was never restored recreates no worker', async ({ server, staff }) => {
  await server.database.delete(syncEpoch);
  const storedWorker = { ...staff.worker, id: randomUUID() };

  await signIn(server, staff.worker, storedWorker);

  expect(await countWorkers(server, storedWorker.id)).toBe(0);
});

describe('after a restore', () => {
  test.beforeEach(async ({ server, clock }) => {
    await startSyncEpoch(server.database, clock.now());
  });

  test('a repeated sign-in gives the former id again', async ({ server, staff }) => {
    const storedWorker = { ...staff.worker, id: randomUUID() };
    const sendRequest = await prepareSignIn(server, staff.worker, storedWorker);
    await sendRequest();

    expect((await sendRequest()).worker).toEqual(storedWorker);
  });

  test("a phone cannot take an existing worker's id", async ({ server, staff }) => {
    const namesake = await seedWorker(server.database, { teamId: staff.team.id });

    expect(await signIn(server, staff.worker, namesake)).toEqual(staff.worker);
  });

  test('a phone cannot add a worker to another team', async ({
    server,
    staff,
    otherSupervisor,
  }) => {
    const storedWorker = { ...staff.worker, id: randomUUID(), teamId: otherSupervisor.teamId };

    await signIn(server, staff.worker, storedWorker);

    expect(await countWorkers(server, storedWorker.id)).toBe(0);
  });

  test("a worker does not take a lost supervisor's id", async ({ server, staff }) => {
    const storedWorker = { ...staff.worker, id: randomUUID(), role: 'supervisor' };

    expect(await signIn(server, staff.worker, storedWorker)).toEqual(staff.worker);
  });

  test('a namesake who was added first keeps her own id', async ({ server, staff, clock }) => {
    const storedWorker = {
      ...staff.worker,
      id: randomUUID(),
      createdAt: clock.now().toISOString(),
    };

    expect(await signIn(server, staff.worker, storedWorker)).toEqual(staff.worker);
  });

  test('a supervisor with workers takes back the former id', async ({ server, staff }) => {
    const storedWorker = { ...staff.supervisor, id: randomUUID() };

    expect(await signIn(server, staff.supervisor, storedWorker)).toEqual(storedWorker);
  });

  test('a sign-off follows the worker to the former id', async ({ server, staff, supervisor }) => {
    const storedWorker = { ...staff.worker, id: randomUUID() };
    const signOff = {
      id: randomUUID(),
      workerId: staff.worker.id,
      supervisorId: supervisor.id,
      skill: 'referral',
      date: '2026-06-15',
      updatedAt: '2026-06-15T09:00:00.000Z',
    };
    await supervisor.client.push({ signOff: [signOff] });

    const client = await server.connect(await signIn(server, staff.worker, storedWorker));

    expect((await client.pull()).changes.signOff).toEqual([
      { ...signOff, workerId: storedWorker.id },
    ]);
  });
});
