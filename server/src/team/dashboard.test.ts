import { describe, expect } from 'vitest';

import { teamDashboardSchema } from '@domain/team-dashboard';

import { test } from '../../test/server-fixtures';
import { buildQuizAttempt, buildSignOff } from '../../test/training-records';

const buildJuneTimestamp = (day) => ({
  takenAt: `2026-06-${String(day).padStart(2, '0')}T09:00:00.000Z`,
});

const dashboardTest = test.extend({
  /** Pushes `records` as the worker, and returns the worker's row of the dashboard. */
  pushAndSummarize: ({ worker, supervisor }, provide) =>
    provide(async (records) => {
      await worker.client.push(records);
      return teamDashboardSchema.parse(await supervisor.client.request('GET', '/team')).workers[0];
    }),
});

dashboardTest('counts a corrected assessment once', async ({ worker, pushAndSummarize }) => {
  const child = worker.buildChild();
  const original = worker.buildAssessment(child);
  const correction = worker.buildAssessment(child, { replacesId: original.id });

  const summary = await pushAndSummarize({ child: [child], assessment: [original, correction] });

  expect(summary).toMatchObject({ childCount: 1, monthAssessmentCount: 1, sessionCount: 1 });
});

dashboardTest('counts nothing of a deleted child', async ({ worker, pushAndSummarize }) => {
  const child = worker.buildChild({ deleted: true });
  const assessment = worker.buildAssessment(child, { muacMm: 110 });

  expect(await pushAndSummarize({ child: [child], assessment: [assessment] })).toMatchObject({
    childCount: 0,
    monthAssessmentCount: 0,
    unreferredChildren: [],
    finalDigitCounts: Array(10).fill(0),
  });
});

dashboardTest('counts final digits and camera readings', async ({ worker, pushAndSummarize }) => {
  const child = worker.buildChild();
  const assessment = [
    { muacMm: 130, muacSource: 'camera' },
    { muacMm: 140 },
    { muacMm: 137 },
    { muacMm: null, missingMuacReason: 'cannotMeasure' },
  ].map((overrides) => worker.buildAssessment(child, overrides));

  expect(await pushAndSummarize({ child: [child], assessment })).toMatchObject({
    finalDigitCounts: [2, 0, 0, 0, 0, 0, 0, 1, 0, 0],
    cameraReadingCount: 1,
  });
});

dashboardTest('shows the time of the last sync', async ({ pushAndSummarize, clock }) => {
  expect((await pushAndSummarize({})).lastSyncAt).toBe(clock.now().toISOString());
});

dashboardTest('shows the best score of a module', async ({ server, worker, pushAndSummarize }) => {
  const [module] = server.content.modules;
  const workerId = worker.id;
  const quizAttempt = [{}, { answers: [] }].map((overrides) =>
    buildQuizAttempt(module, { workerId, ...overrides }),
  );
  const progress = { id: `${workerId}:${module.id}`, workerId, moduleId: module.id };
  const moduleProgress = [
    { ...progress, lessonsDone: ['a', 'b'], updatedAt: buildJuneTimestamp(1).takenAt },
  ];

  expect((await pushAndSummarize({ moduleProgress, quizAttempt })).modules).toEqual([
    { moduleId: module.id, lessonsDoneCount: 2, bestScore: 100 },
  ]);
});

dashboardTest(
  'shows the latest sign-off of a skill',
  async ({ worker, supervisor, pushAndSummarize }) => {
    const signOff = ['2026-06-10', '2026-06-01'].map((date) =>
      buildSignOff({ workerId: worker.id, supervisorId: supervisor.id, date }),
    );
    await supervisor.client.push({ signOff });

    expect((await pushAndSummarize({})).signOffs).toEqual([signOff[0]]);
  },
);

describe('a referral made on 10 June', () => {
  const WASTED = { muacMm: 130, weightKg: 6, heightCm: 80, referralReasons: ['severeWasting'] };

  dashboardTest.for([
    ['is open until its due date', { referral: { dueBy: '2026-06-15' } }, ['open']],
    ['is missed after its due date', {}, ['missed']],
    ['is not listed once attended', { referral: { outcome: 'attended' } }, []],
    ['is not listed after a green result', { later: { muacMm: 130 } }, []],
    ['stays after a yellow result', { later: { muacMm: 120 } }, ['missed']],
    ['stays, if made on weight, after a MUAC alone', { origin: WASTED, later: {} }, ['missed']],
    ['is not listed for a child who left care', { child: { careExitReason: 'moved' } }, []],
  ])('%s', async ([, overrides, expectedStates], { worker, pushAndSummarize }) => {
    const child = worker.buildChild(overrides.child);
    const origin = worker.buildAssessment(child, {
      muacMm: 110,
      ...buildJuneTimestamp(10),
      ...overrides.origin,
    });
    const later = overrides.later && worker.buildAssessment(child, overrides.later);
    const referral = worker.buildReferral(origin, { dueBy: '2026-06-11', ...overrides.referral });

    const { unresolvedReferrals } = await pushAndSummarize({
      child: [child],
      assessment: later ? [origin, later] : [origin],
      referral: [referral],
    });

    expect(unresolvedReferrals.map(({ state }) => state)).toEqual(expectedStates);
  });
});

dashboardTest(
  'reopens a referral when its green result is corrected',
  async ({ worker, pushAndSummarize }) => {
    const child = worker.buildChild();
    const origin = worker.buildAssessment(child, { muacMm: 110, ...buildJuneTimestamp(10) });
    const green = worker.buildAssessment(child);
    const referral = worker.buildReferral(origin);
    await pushAndSummarize({ child: [child], assessment: [origin, green], referral: [referral] });

    const correction = worker.buildAssessment(child, { muacMm: 120, replacesId: green.id });

    expect((await pushAndSummarize({ assessment: [correction] })).unresolvedReferrals).toHaveLength(
      1,
    );
  },
);

dashboardTest(
  'drops a missed referral once a repeated one is attended',
  async ({ worker, pushAndSummarize }) => {
    const child = worker.buildChild();
    const origin = worker.buildAssessment(child, { muacMm: 110, ...buildJuneTimestamp(10) });
    const referral = [
      worker.buildReferral(origin, { createdAt: origin.takenAt, dueBy: '2026-06-11' }),
      worker.buildReferral(origin, { outcome: 'attended' }),
    ];

    const summary = await pushAndSummarize({ child: [child], assessment: [origin], referral });

    expect(summary.unresolvedReferrals).toEqual([]);
  },
);

describe('the list of unreferred children', () => {
  dashboardTest.for([
    ['has a red child', [{ muacMm: 110 }], 1],
    ['has a green child with a danger sign', [{ dangerSigns: ['convulsions'] }], 1],
    ['lacks a yellow child', [{ muacMm: 120 }], 0],
    ['lacks a child who has since recovered', [{ muacMm: 110, ...buildJuneTimestamp(1) }, {}], 0],
  ])('%s', async ([, findings, expectedCount], { worker, pushAndSummarize }) => {
    const child = worker.buildChild();
    const assessment = findings.map((overrides) => worker.buildAssessment(child, overrides));

    const { unreferredChildren } = await pushAndSummarize({ child: [child], assessment });

    expect(unreferredChildren).toHaveLength(expectedCount);
  });

  dashboardTest(
    'has a child who is red again after improving in treatment',
    async ({ worker, pushAndSummarize }) => {
      const child = worker.buildChild();
      const assessment = [110, 120, 112].map((muacMm, index) =>
        worker.buildAssessment(child, { muacMm, ...buildJuneTimestamp(1 + 7 * index) }),
      );
      const referral = [worker.buildReferral(assessment[0], { outcome: 'attended' })];

      const summary = await pushAndSummarize({ child: [child], assessment, referral });

      expect(summary.unreferredChildren).toMatchObject([{ assessment: { muacMm: 112 } }]);
    },
  );

  dashboardTest(
    'pairs each child with their whole assessment, the longest waiting first',
    async ({ worker, pushAndSummarize }) => {
      const cases = [1, 2, 3].map((day) => {
        const child = worker.buildChild();
        const assessment = worker.buildAssessment(child, {
          muacMm: 110,
          ...buildJuneTimestamp(day),
        });
        return { child, assessment };
      });

      const summary = await pushAndSummarize({
        child: cases.map(({ child }) => child),
        assessment: cases.map(({ assessment }) => assessment).reverse(),
      });

      expect(summary.unreferredChildren).toEqual(cases);
    },
  );

  dashboardTest('lacks a red child with a referral', async ({ worker, pushAndSummarize }) => {
    const child = worker.buildChild();
    const assessment = worker.buildAssessment(child, { muacMm: 110 });
    const referral = worker.buildReferral(assessment, { outcome: 'attended' });

    const summary = await pushAndSummarize({
      child: [child],
      assessment: [assessment],
      referral: [referral],
    });

    expect(summary.unreferredChildren).toEqual([]);
  });
});
