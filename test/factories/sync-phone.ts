import { FakeApi } from '../../dev/fake-api/fake-api';
import { createFakeTransport } from '../../dev/fake-api/fake-transport';
import { createFakeNetwork } from '../../dev/fakes/fake-network';
import type { Child } from '../../domain/records';
import { createApiClient } from '../../src/services/api/api-client';
import type { FollowUpStep } from '../../src/services/sync/sync-context';
import { createSyncEngine } from '../../src/services/sync/sync-engine';
import { buildProgrammeContent, buildWorker, TEST_VILLAGE } from './programme';
import { buildAssessment, buildChild, buildReferral } from './records';
import { openTestDatabase } from './worker-database';

export function createFakeServer() {
  return new FakeApi({ now: () => new Date() }, buildProgrammeContent());
}

/** A phone that has synced once with `server`. Its engine is not started. */
export async function createSyncedPhone(
  server = createFakeServer(),
  worker = buildWorker(),
  followUpSteps: FollowUpStep[] = [],
) {
  const settings = { clockErrorMs: 0, language: 'en' };
  const clock = { now: () => new Date(Date.now() + settings.clockErrorMs) };
  const network = createFakeNetwork();
  const transport = createFakeTransport(server.app.fetch);
  const database = await openTestDatabase({ workerId: worker.id, clock });

  function signIn() {
    const token = server.createSession(worker);
    const api = createApiClient({ baseUrl: 'http://api.test', token, adapter: transport.adapter });
    const getLanguage = () => settings.language;
    return createSyncEngine({ database, api, clock, network, getLanguage, followUpSteps });
  }

  const addChild = (overrides: Partial<Child> = {}) =>
    database.children.save(
      buildChild({ workerId: worker.id, villageId: TEST_VILLAGE.id, ...overrides }),
    );
  const addAssessment = (childId: string) =>
    database.assessments.append(buildAssessment({ workerId: worker.id, childId, muacMm: 112 }));
  async function addReferral() {
    const { id: childId } = await addChild();
    const { id: assessmentId } = await addAssessment(childId);
    return database.referrals.create(buildReferral({ workerId: worker.id, childId, assessmentId }));
  }

  const engine = signIn();
  await engine.syncNow();
  await engine.waitUntilIdle();
  transport.requestLog.length = 0;
  return {
    ...{ server, worker, settings, network, transport, database, engine },
    ...{ signIn, addChild, addAssessment, addReferral },
  };
}
