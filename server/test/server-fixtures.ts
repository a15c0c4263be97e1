import { test as baseTest } from 'vitest';

import type { Assessment, Child, Referral } from '@domain/records';
import type { Worker } from '@domain/team';

import { buildAssessment, buildChild, buildReferral } from '../../test/factories/records';
import { FakeClock } from './fake-clock';
import { seedStaffedTeam, seedWorker, type StaffedTeam } from './seeds';
import { startTestServer, type TestClient, type TestServer } from './test-server';

/** A signed-in worker, with builders of records that are valid for them. */
export interface Actor extends Worker {
  client: TestClient;
  buildChild(overrides?: Partial<Child>): Child;
  buildAssessment(child: Child, overrides?: Partial<Assessment>): Assessment;
  buildReferral(assessment: Assessment, overrides?: Partial<Referral>): Referral;
}

export async function createActor(
  server: TestServer,
  worker: Worker,
  villageId: string,
): Promise<Actor> {
  const workerId = worker.id;
  return {
    ...worker,
    client: await server.connect(worker),
    buildChild: (overrides) => buildChild({ workerId, villageId, ...overrides }),
    buildAssessment: (child, overrides) =>
      buildAssessment({ workerId, childId: child.id, ...overrides }),
    buildReferral: ({ id, childId }, overrides) =>
      buildReferral({ workerId, childId, assessmentId: id, ...overrides }),
  };
}

interface Fixtures {
  /** The server's variables. A file sets them with `test.override`. */
  environment: Record<string, string>;
  server: TestServer;
  /** Reset to 2026-06-15 12:00 UTC. */
  clock: FakeClock;
  staff: StaffedTeam;
  worker: Actor;
  teammate: Actor;
  supervisor: Actor;
  otherSupervisor: Actor;
}

/** Gives each file one server, and each test a team of its own. */
export const test = baseTest.extend<Fixtures>({
  environment: [{}, { scope: 'file' }],
  server: [
    async ({ environment }, provide) => {
      const server = await startTestServer(environment);
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  clock: [
    ({ server }, provide) => {
      server.clock.set(new FakeClock().now().toISOString());
      return provide(server.clock);
    },
    { auto: true },
  ],
  staff: async ({ server }, provide) => provide(await seedStaffedTeam(server.database)),
  worker: async ({ server, staff }, provide) =>
    provide(await createActor(server, staff.worker, staff.village.id)),
  teammate: async ({ server, staff }, provide) => {
    const worker = await seedWorker(server.database, { teamId: staff.team.id, name: 'Opio Sam' });
    await provide(await createActor(server, worker, staff.village.id));
  },
  supervisor: async ({ server, staff }, provide) =>
    provide(await createActor(server, staff.supervisor, staff.village.id)),
  otherSupervisor: async ({ server }, provide) => {
    const { supervisor, village } = await seedStaffedTeam(server.database);
    await provide(await createActor(server, supervisor, village.id));
  },
});
