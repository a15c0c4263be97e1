import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';

import { awards } from '../../server/src/database/schema/training';
import { workers } from '../../server/src/database/schema/teams';
import { seedVillage, seedWorker } from '../../server/test/seeds';
import { type Actor, createActor } from '../../server/test/server-fixtures';
import type { TestServer } from '../../server/test/test-server';
import { buildQuizAttempt } from '../../server/test/training-records';

const getTimestamp = (server: TestServer, dayOffset: number) =>
  addDays(server.clock.now(), dayOffset).toISOString();

export async function seedAward(server: TestServer, workerId: string, remainingDays: number) {
  await server.database.insert(awards).values({
    workerId,
    awardedAt: getTimestamp(server, remainingDays - 365),
    expiresAt: getTimestamp(server, remainingDays),
  });
}

/** Pushes one child with a green assessment for each MUAC value. */
export async function pushReadings(actor: Actor, muacValues: number[], cameraCount = 0) {
  const child = actor.buildChild({ name: 'Lamaro Faith' });
  const assessment = muacValues.map((muacMm, index) =>
    actor.buildAssessment(child, { muacMm, muacSource: index < cameraCount ? 'camera' : 'manual' }),
  );
  await actor.client.push({ child: [child], assessment });
}

export async function pushPassedModules(server: TestServer, actor: Actor, moduleCount = Infinity) {
  const modules = server.content.modules.filter(({ isCore }) => isCore).slice(0, moduleCount);
  await actor.client.push({
    quizAttempt: modules.map((module) => buildQuizAttempt(module, { workerId: actor.id })),
    moduleProgress: modules.map(({ id, lessons }) => ({
      id: `${actor.id}:${id}`,
      workerId: actor.id,
      moduleId: id,
      lessonsDone: lessons.map((lesson) => lesson.id),
      updatedAt: getTimestamp(server, 0),
    })),
  });
}

async function pushOpenCases(server: TestServer, actor: Actor, otherVillageId: string) {
  const cases = [
    { name: 'Apio Mercy', dayOffset: -2, muacMm: 109, referral: null },
    { name: 'Opio Daniel', dayOffset: -5, muacMm: 112, referral: { dueBy: '2026-06-11' } },
    {
      name: 'Aber Joy',
      dayOffset: -1,
      muacMm: 120,
      referral: { urgency: 'routine', dueBy: '2026-06-21' },
    },
  ] as const;
  for (const { name, dayOffset, muacMm, referral } of cases) {
    const child = actor.buildChild({ name, villageId: otherVillageId });
    const takenAt = getTimestamp(server, dayOffset);
    const assessment = actor.buildAssessment(child, { takenAt, muacMm });
    await actor.client.push({
      child: [child],
      assessment: [assessment],
      referral: referral
        ? [actor.buildReferral(assessment, { ...referral, createdAt: takenAt })]
        : [],
    });
  }
}

/** Adds a worker in each state that the dashboard can show to the team. */
export async function seedTeamScenario(server: TestServer, teamId: string) {
  const koro = await seedVillage(server.database, { teamId, name: 'Koro' });
  const bobi = await seedVillage(server.database, { teamId, name: 'Bobi' });
  async function addWorker(name: string) {
    const fields = { teamId, name, phone: '+256772000002', villageIds: [koro.id, bobi.id] };
    return createActor(server, await seedWorker(server.database, fields), koro.id);
  }
  const updateWorker = (id: string, fields: Partial<typeof workers.$inferInsert>) =>
    server.database.update(workers).set(fields).where(eq(workers.id, id));

  const needsHelp = await addWorker('Ocen Paul');
  await pushOpenCases(server, needsHelp, bobi.id);
  await pushReadings(
    needsHelp,
    Array.from({ length: 110 }, (_, index) =>
      index % 3 ? 130 + (index % 4) * 5 : 130 + (index % 17),
    ),
    30,
  );
  await pushPassedModules(server, needsHelp, 2);

  const certified = await addWorker('Adong Sarah');
  await pushReadings(
    certified,
    Array.from({ length: 104 }, (_, index) => 128 + (index % 21)),
    90,
  );
  await seedAward(server, certified.id, 300);

  const unsynced = await addWorker('Lamwaka Immaculate Christine Oyella-Komakech');
  await seedAward(server, unsynced.id, 12);
  await updateWorker(unsynced.id, { lastSyncAt: getTimestamp(server, -12) });

  const deactivated = await addWorker('Okot Moses');
  await pushReadings(deactivated, [140]);
  await updateWorker(deactivated.id, { deactivatedAt: getTimestamp(server, -3) });

  return { needsHelp, certified, unsynced, deactivated };
}
