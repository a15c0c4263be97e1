import { describe, expect } from 'vitest';

import { PRACTICAL_SKILLS } from '@domain/records';

import { test } from '../../test/server-fixtures';
import { buildPushItem } from '../../test/test-server';
import { buildQuizAttempt, buildSignOff } from '../../test/training-records';

const AWARD = { awardedAt: '2026-06-15T12:00:00.000Z', expiresAt: '2027-06-15T12:00:00.000Z' };

const evidenceTest = test.extend({
  /** Builds complete evidence dated `takenAt`, lets `edit` change it, and pushes it. */
  pushEvidence: ({ server, worker, supervisor, clock }, provide) =>
    provide(async ({ edit = () => {}, takenAt = clock.now().toISOString() } = {}) => {
      const workerId = worker.id;
      const child = worker.buildChild();
      const evidence = {
        child: [child],
        assessment: Array.from({ length: 10 }, () => worker.buildAssessment(child, { takenAt })),
        quizAttempt: server.content.modules
          .filter(({ isCore }) => isCore)
          .map((module) => buildQuizAttempt(module, { workerId, takenAt })),
        signOff: PRACTICAL_SKILLS.map((skill) =>
          buildSignOff({ workerId, supervisorId: supervisor.id, skill, updatedAt: takenAt }),
        ),
      };
      edit(evidence);
      const { signOff, ...ownRecords } = evidence;
      await worker.client.push(ownRecords);
      const items = signOff.map((record) => buildPushItem('signOff', record));
      await supervisor.client.request('POST', '/signoffs', { items });
      return (await worker.client.pull()).certification;
    }),
});

test('a new worker has level none', async ({ worker }) => {
  expect((await worker.client.pull()).certification.level).toBe('none');
});

test('passing one module makes a trainee', async ({ server, worker }) => {
  const attempt = buildQuizAttempt(server.content.modules.at(-1), { workerId: worker.id });
  await worker.client.push({ quizAttempt: [attempt] });

  expect((await worker.client.pull()).certification.level).toBe('trainee');
});

test("replaces the phone's score with the grade of its answers", async ({ server, worker }) => {
  const attempt = buildQuizAttempt(server.content.modules[0], { workerId: worker.id, answers: [] });
  await worker.client.push({ quizAttempt: [attempt] });

  expect(await worker.client.pull()).toMatchObject({
    changes: { quizAttempt: [{ score: 0 }] },
    certification: { level: 'none' },
  });
});

evidenceTest('complete evidence certifies for 12 months', async ({ pushEvidence }) => {
  expect(await pushEvidence()).toMatchObject({ level: 'certified', ...AWARD });
});

describe('certification is withheld', () => {
  evidenceTest.for([
    ['a failed core module', ({ quizAttempt }) => quizAttempt[0].answers.splice(-2)],
    ['two sign-offs', ({ signOff }) => signOff.pop()],
    ['one skill signed off twice', ({ signOff }) => (signOff[0].skill = signOff[1].skill)],
    ['nine assessments', ({ assessment }) => assessment.pop()],
    ['nine and a correction', ({ assessment }) => (assessment[9].replacesId = assessment[0].id)],
    ['assessments of a deleted child', ({ child }) => (child[0].deleted = true)],
  ])('for %s', async ([, edit], { pushEvidence }) => {
    expect(await pushEvidence({ edit })).toMatchObject({ level: 'trainee', awardedAt: null });
  });
});

describe('after an award', () => {
  const keepOneAssessment = (evidence) =>
    Object.assign(evidence, { quizAttempt: [], signOff: [], assessment: [evidence.assessment[0]] });

  evidenceTest('more work does not move the expiry', async ({ pushEvidence, clock }) => {
    await pushEvidence();
    clock.advance({ months: 6 });

    expect(await pushEvidence({ edit: keepOneAssessment })).toMatchObject(AWARD);
  });

  evidenceTest('the level falls after 12 months', async ({ pushEvidence, clock }) => {
    await pushEvidence();
    clock.set(AWARD.expiresAt);

    expect((await pushEvidence({ edit: keepOneAssessment })).level).toBe('trainee');
  });

  evidenceTest('old evidence uploaded late does not renew it', async ({ pushEvidence, clock }) => {
    await pushEvidence();
    clock.advance({ months: 13 });

    expect(await pushEvidence({ takenAt: '2026-06-01T09:00:00.000Z' })).toMatchObject(AWARD);
  });

  evidenceTest('evidence dated in the future does not count twice', async ({ pushEvidence }) => {
    expect(await pushEvidence({ takenAt: '2035-01-01T09:00:00.000Z' })).toMatchObject({
      ...AWARD,
      passedModuleIds: [],
      signedOffSkills: [],
      assessmentCount: 0,
    });
  });

  evidenceTest('complete new evidence renews it', async ({ pushEvidence, clock }) => {
    await pushEvidence();
    clock.set('2027-07-01T12:00:00.000Z');

    expect(await pushEvidence()).toMatchObject({
      level: 'certified',
      expiresAt: '2028-07-01T12:00:00.000Z',
    });
  });
});
