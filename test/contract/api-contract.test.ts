import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createApiClient } from '@/services/api/api-client';
import type { Child } from '@domain/records';
import type { SyncEntity } from '@domain/sync-protocol';
import type { Worker } from '@domain/team';

import { type ApiUnderTest, startFakeApi, startRealApi } from './api-under-test';
import { buildAssessment, buildChild } from '../factories/records';

const buildItem = (entity: SyncEntity, record: unknown) => ({ id: randomUUID(), entity, record });

describe.each([
  ['the real server', startRealApi],
  ['the fake API', startFakeApi],
])('%s', (_name, startApi) => {
  let api: ApiUnderTest;

  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.stop());

  const createClient = (token: string | null) => createApiClient({ baseUrl: api.url, token });
  const requestSignIn = (code: string, installationId = randomUUID()) =>
    createClient(null).signIn({ code, installationId });

  async function signIn(role: Worker['role'] = 'worker') {
    const { token, worker } = await requestSignIn(await api.addWorker(role));
    const client = createClient(token);
    const pushRecord = async (entity: SyncEntity, record: unknown) =>
      (await client.push([buildItem(entity, record)])).results[0];
    const buildOwnChild = (overrides: Partial<Child> = {}) =>
      buildChild({ workerId: worker.id, villageId: api.villageId, ...overrides });
    return { client, worker, pushRecord, buildOwnChild };
  }

  describe('POST /auth/sign-in', () => {
    test('refuses an unknown code', async () => {
      await expect(requestSignIn('000000000000')).rejects.toMatchObject({
        kind: 'unauthorized',
        code: 'invalidCode',
      });
    });

    test('lets the same installation repeat a code', async () => {
      const [code, installationId] = [await api.addWorker('worker'), randomUUID()];
      const { worker } = await requestSignIn(code, installationId);

      expect(await requestSignIn(code, installationId)).toMatchObject({ worker });
    });

    test('refuses a used code from another installation', async () => {
      const code = await api.addWorker('worker');
      await requestSignIn(code);

      await expect(requestSignIn(code)).rejects.toMatchObject({ kind: 'unauthorized' });
    });
  });

  describe('GET /content', () => {
    test('gives the caller, the villages and the version that a pull announces', async () => {
      const { client, worker } = await signIn();
      const { contentVersion } = await client.pull(null);

      expect(await client.getContent('en')).toMatchObject({
        version: contentVersion,
        worker,
        villages: [{ id: api.villageId }],
        growthStandardsVersion: null,
      });
    });

    test('refuses an unknown token', async () => {
      await expect(createClient('unknown').getContent('en')).rejects.toMatchObject({
        kind: 'unauthorized',
      });
    });
  });

  describe('POST /sync/push', () => {
    test('answers each item, and one bad item blocks no other', async () => {
      const { client, worker, buildOwnChild } = await signIn();
      const items = [
        buildItem('child', buildOwnChild({ birthDate: 'June' })),
        buildItem('child', buildOwnChild()),
        buildItem('assessment', buildAssessment({ workerId: worker.id })),
      ];

      expect((await client.push(items)).results).toMatchObject([
        { id: items[0]!.id, status: 'rejected', reason: 'invalid' },
        { id: items[1]!.id, status: 'applied' },
        { id: items[2]!.id, status: 'retry', reason: 'missingParent' },
      ]);
    });

    test('asks for a retry of a child whose village is unknown', async () => {
      const { pushRecord, buildOwnChild } = await signIn();

      const result = await pushRecord('child', buildOwnChild({ villageId: randomUUID() }));

      expect(result).toMatchObject({ status: 'retry', reason: 'missingParent' });
    });

    test('changes nothing when repeated', async () => {
      const { client, buildOwnChild } = await signIn();
      const items = [buildItem('child', buildOwnChild())];
      await client.push(items);
      const { cursor } = await client.pull(null);

      expect((await client.push(items)).results).toMatchObject([{ status: 'applied' }]);
      expect((await client.pull(cursor)).changes).toBeUndefined();
    });

    test('keeps the later of two edits', async () => {
      const { client, pushRecord, buildOwnChild } = await signIn();
      const later = buildOwnChild();
      await pushRecord('child', later);

      const earlier = { ...later, name: 'Earlier', updatedAt: '2026-06-01T00:00:00.000Z' };

      expect(await pushRecord('child', earlier)).toMatchObject({ status: 'superseded' });
      expect((await client.pull(null)).changes).toEqual({ child: [later] });
    });

    test('clamps an updatedAt in 2035 to the time of the server', async () => {
      const { client, pushRecord, buildOwnChild } = await signIn();
      await pushRecord('child', buildOwnChild({ updatedAt: '2035-01-01T00:00:00.000Z' }));

      const { changes, serverTime } = await client.pull(null);

      expect(changes?.child).toMatchObject([{ updatedAt: serverTime }]);
    });

    test("rejects an edit of another worker's child", async () => {
      const [owner, other] = [await signIn(), await signIn()];
      const child = owner.buildOwnChild();
      await owner.pushRecord('child', child);

      const result = await other.pushRecord('child', { ...child, workerId: other.worker.id });

      expect(result).toMatchObject({ status: 'rejected', reason: 'forbidden' });
    });
  });

  describe('GET /sync/pull', () => {
    test("gives only the caller's records that changed after the cursor", async () => {
      const [caller, other] = [await signIn(), await signIn()];
      await caller.pushRecord('child', caller.buildOwnChild());
      const { cursor } = await caller.client.pull(null);
      const child = caller.buildOwnChild();
      await caller.pushRecord('child', child);
      await other.pushRecord('child', other.buildOwnChild());

      const page = await caller.client.pull(cursor);

      expect(page).toMatchObject({ hasMore: false });
      expect(page.changes).toEqual({ child: [child] });
    });

    test('lists a reassigned child as removed, and gives her to the new owner', async () => {
      const [former, next] = [await signIn(), await signIn()];
      const child = former.buildOwnChild();
      await former.pushRecord('child', child);
      const { cursor } = await former.client.pull(null);

      await api.reassignChild(child, next.worker.id);

      expect((await former.client.pull(cursor)).removedChildIds).toEqual([child.id]);
      expect((await next.client.pull(null)).changes).toEqual({
        child: [{ ...child, workerId: next.worker.id }],
      });
    });

    test('answers a cursor of an earlier epoch with reset and the first page', async () => {
      const { client, pushRecord, buildOwnChild } = await signIn();
      const child = buildOwnChild();
      await pushRecord('child', child);
      const { cursor } = await client.pull(null);

      await api.startEpoch();

      expect(await client.pull(cursor)).toMatchObject({ reset: true, changes: { child: [child] } });
    });
  });

  describe('supervisor routes', () => {
    const buildSignOffItem = (workerId: string, supervisorId: string) =>
      buildItem('signOff', {
        ...{ id: randomUUID(), workerId, supervisorId, skill: 'oedemaCheck' },
        ...{ date: '2026-06-15', updatedAt: '2026-06-15T09:00:00.000Z' },
      });

    test('POST /signoffs counts towards the certification of the worker', async () => {
      const [supervisor, trainee] = [await signIn('supervisor'), await signIn()];

      await supervisor.client.pushSignOffs([
        buildSignOffItem(trainee.worker.id, supervisor.worker.id),
      ]);

      const { certification } = await trainee.client.pull(null);
      expect(certification).toMatchObject({ signedOffSkills: ['oedemaCheck'] });
    });

    test("POST /signoffs rejects a supervisor's own sign-off", async () => {
      const { client, worker } = await signIn('supervisor');

      const { results } = await client.pushSignOffs([buildSignOffItem(worker.id, worker.id)]);

      expect(results).toMatchObject([{ status: 'rejected', reason: 'forbidden' }]);
    });

    test('GET /team counts the children of each worker', async () => {
      const [supervisor, member] = [await signIn('supervisor'), await signIn()];
      await member.pushRecord('child', member.buildOwnChild());

      const { workers } = await supervisor.client.getTeam();

      expect(workers.find(({ worker }) => worker.id === member.worker.id)?.childCount).toBe(1);
    });

    test('GET /team refuses a worker', async () => {
      const { client } = await signIn();

      await expect(client.getTeam()).rejects.toMatchObject({ kind: 'forbidden' });
    });
  });
});
