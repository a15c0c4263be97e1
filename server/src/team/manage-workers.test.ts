import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { seedWorker } from '../../test/seeds';
import { test } from '../../test/server-fixtures';
import { TestClient } from '../../test/test-server';

const buildNewWorker = (villageIds = []) => ({
  id: randomUUID(),
  name: 'Adong Joan',
  phone: null,
  language: 'sw',
  villageIds,
});

test("an added worker signs in with the supervisor's code", async ({ server, supervisor }) => {
  const newWorker = buildNewWorker();
  await supervisor.client.request('POST', '/team/workers', newWorker);
  const path = `/team/workers/${newWorker.id}/sign-in-codes`;
  const { code } = await supervisor.client.request('POST', path);

  const { worker } = await new TestClient(server.url).request('POST', '/auth/sign-in', {
    code,
    installationId: 'phone',
  });

  expect(worker).toMatchObject({ ...newWorker, role: 'worker', supervisorId: supervisor.id });
});

test('a repeated request adds one worker', async ({ supervisor }) => {
  const newWorker = buildNewWorker();
  const addWorker = () => supervisor.client.request('POST', '/team/workers', newWorker);

  expect(await addWorker()).toEqual(await addWorker());
});

test("adding a worker does not reveal another team's", async ({ worker, otherSupervisor }) => {
  const newWorker = { ...buildNewWorker(), id: worker.id };

  expect((await otherSupervisor.client.send('POST', '/team/workers', newWorker)).status).toBe(403);
});

test("refuses a worker with another team's village", async ({ staff, otherSupervisor }) => {
  const newWorker = buildNewWorker([staff.village.id]);

  expect((await otherSupervisor.client.send('POST', '/team/workers', newWorker)).status).toBe(400);
});

test('refuses a sign-in code for another supervisor', async ({ server, supervisor }) => {
  const peer = await seedWorker(server.database, { teamId: supervisor.teamId, role: 'supervisor' });

  const { status } = await supervisor.client.send('POST', `/team/workers/${peer.id}/sign-in-codes`);

  expect(status).toBe(403);
});

test('a revoked phone gets 401', async ({ worker, supervisor }) => {
  await supervisor.client.request('DELETE', `/team/workers/${worker.id}/sessions`);

  expect((await worker.client.send('GET', '/sync/pull')).status).toBe(401);
});

describe('a deactivated worker', () => {
  test.beforeEach(async ({ worker, supervisor }) => {
    await supervisor.client.request('POST', `/team/workers/${worker.id}/deactivate`);
  });

  test('cannot pull', async ({ worker }) => {
    expect((await worker.client.send('GET', '/sync/pull')).body.code).toBe('deactivated');
  });

  test('can push after 29 days', async ({ worker, clock }) => {
    clock.advance({ days: 29 });

    const results = await worker.client.push({ child: [worker.buildChild()] });

    expect(results).toMatchObject([{ status: 'applied' }]);
  });

  test('cannot push after 30 days', async ({ worker, clock }) => {
    clock.advance({ days: 30 });

    expect((await worker.client.send('POST', '/sync/push', { items: [] })).status).toBe(401);
  });

  test('can pull again once reactivated', async ({ worker, supervisor }) => {
    await supervisor.client.request('POST', `/team/workers/${worker.id}/reactivate`);

    expect((await worker.client.send('GET', '/sync/pull')).status).toBe(200);
  });
});
