import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import type { Child } from '@domain/records';
import type { Worker } from '@domain/team';

import { FakeApi } from '../../dev/fake-api/fake-api';
import { issueSignInCode } from '../../server/src/auth/sign-in-codes';
import { startSyncEpoch } from '../../server/src/sync/epoch';
import { moveChildren } from '../../server/src/team/move-children';
import { FakeClock } from '../../server/test/fake-clock';
import { seedStaffedTeam, seedWorker } from '../../server/test/seeds';
import { startTestServer } from '../../server/test/test-server';
import { buildProgrammeContent, buildWorker, TEST_VILLAGE } from '../factories/programme';

/** A server of one team, listening over HTTP, with the set-up that has no route. */
export interface ApiUnderTest {
  url: string;
  villageId: string;
  /** Returns the new worker's sign-in code. */
  addWorker(role: Worker['role']): Promise<string>;
  reassignChild(child: Child, toWorkerId: string): Promise<unknown>;
  startEpoch(): Promise<unknown>;
  stop(): Promise<unknown>;
}

export async function startRealApi(): Promise<ApiUnderTest> {
  const { url, database, clock, stop } = await startTestServer();
  const { team, village } = await seedStaffedTeam(database);
  return {
    url,
    villageId: village.id,
    async addWorker(role) {
      const { id } = await seedWorker(database, { teamId: team.id, role });
      return (await issueSignInCode(database, id, clock.now())).code;
    },
    reassignChild: ({ id, workerId }, toWorkerId) =>
      moveChildren(database, { fromWorkerId: workerId, toWorkerId, childIds: [id] }),
    startEpoch: () => startSyncEpoch(database, clock.now()),
    stop,
  };
}

export async function startFakeApi(): Promise<ApiUnderTest> {
  const fakeApi = new FakeApi(new FakeClock(), buildProgrammeContent());
  const server = serve({ fetch: fakeApi.app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    villageId: TEST_VILLAGE.id,
    addWorker: async (role) => fakeApi.issueSignInCode(buildWorker({ role })),
    reassignChild: async ({ id }, toWorkerId) => fakeApi.records.reassignChild(id, toWorkerId),
    startEpoch: async () => fakeApi.records.createBackup()(),
    stop: async () => server.close(),
  };
}
