import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createApiClient } from '@/services/api/api-client';
import type { Services } from '@/services/services';
import { createSessionStore } from '@/stores/session-store';

import { FakeContentFileStore } from '../../dev/fakes/fake-content-file-store';
import { createFakeNetwork } from '../../dev/fakes/fake-network';
import { createFakeSecureStore } from '../../dev/fakes/fake-secure-store';
import { FakeSqliteDriver } from '../../dev/fakes/fake-sqlite-driver';
import { nodeCrypto } from '../../dev/fakes/node-crypto';
import { startSyncEpoch } from '../../server/src/sync/epoch';
import type { Actor } from '../../server/test/server-fixtures';
import type { TestServer } from '../../server/test/test-server';
import { buildAssessment, buildChild, buildReferral } from '../factories/records';
import { createBackup, restoreBackup } from '../simulation/database-backup';

/** Returns a function that restores the backup and starts a new epoch, an hour later. */
export async function backUpServer({ database, clock }: TestServer) {
  const backup = await createBackup(database.$client);
  clock.advance({ hours: 1 });
  return async () => {
    clock.advance({ hours: 1 });
    await restoreBackup(database.$client, backup);
    await startSyncEpoch(database, clock.now());
  };
}

export async function issueCode({ client }: Actor, workerId: string): Promise<string> {
  return (await client.request('POST', `/team/workers/${workerId}/sign-in-codes`)).code;
}

/** Adds a worker as the supervisor's app does, and returns their id and sign-in code. */
export async function enrolWorker(supervisor: Actor, fields = {}) {
  const { id } = await supervisor.client.request('POST', '/team/workers', {
    id: randomUUID(),
    name: 'Apio Grace',
    phone: '+256700000001',
    language: 'en',
    villageIds: [],
    ...fields,
  });
  return { id, code: await issueCode(supervisor, id) };
}

/** The app's session store, databases and sync engine, connected to `server` over HTTP. */
export function createPhone({ url, clock }: TestServer) {
  const services = {
    clock,
    createApiClient: (token) => createApiClient({ baseUrl: url, token }),
    contentFileStore: new FakeContentFileStore(() => Promise.reject(new Error('No content'))),
    crypto: nodeCrypto,
    network: createFakeNetwork(),
    secureStore: createFakeSecureStore(),
    sqlite: new FakeSqliteDriver(),
  } as Partial<Services> as Services;
  const { getState } = createSessionStore(services, { getLanguage: () => 'en' });
  const getSession = () => getState().session;
  const sync = () => getSession().syncEngine.syncNow();
  onTestFinished(() => getSession()?.syncEngine.stop());

  return {
    getState,
    getSession,
    sync,
    async signIn(code: string) {
      await getState().signIn(code);
      if (getState().phase === 'needsPin') await getState().setPin('1234');
      await sync();
    },
    /** Saves a referred child and a lesson, syncs, and returns the ids of the records. */
    async saveWork() {
      const { database, worker } = getSession();
      const { villages, centres } = await database.content.get();
      const workerId = worker.id;
      const child = await database.children.save(
        buildChild({ workerId, villageId: villages[0].id }),
      );
      const fields = { workerId, childId: child.id };
      const assessment = await database.assessments.append(buildAssessment(fields));
      const referral = await database.referrals.create(
        buildReferral({ ...fields, assessmentId: assessment.id, centreId: centres[0].id }),
      );
      const progress = await database.moduleProgress.markLessonDone(workerId, 'module', 'lesson');
      await sync();
      return [child, assessment, referral, progress].map(({ id }) => id);
    },
    listChildIds: async () => (await getSession().database.children.list()).map(({ id }) => id),
  };
}

/** Reads the tables directly, in the order of `saveWork`. */
export async function listOwnedIds({ database }: TestServer, ownerId: string): Promise<string[]> {
  const ids = [];
  for (const table of ['children', 'assessments', 'referrals', 'module_progress']) {
    const query = `select id from ${table} where owner_id = $1`;
    ids.push(...(await database.$client.query(query, [ownerId])).rows.map(({ id }) => id));
  }
  return ids;
}
