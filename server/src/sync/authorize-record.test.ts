import { expect } from 'vitest';

import { seedCentre } from '../../test/seeds';
import { test } from '../../test/server-fixtures';
import { buildSignOff } from '../../test/training-records';

const buildForbiddenResults = (detail) => [{ status: 'rejected', reason: 'forbidden', detail }];

async function pushScreenedChild(actor) {
  const child = actor.buildChild();
  const assessment = actor.buildAssessment(child);
  await actor.client.push({ child: [child], assessment: [assessment] });
  return { child, assessment };
}

test("rejects a new child in another worker's name", async ({ worker, teammate }) => {
  const results = await worker.client.push({ child: [teammate.buildChild()] });

  expect(results).toMatchObject(buildForbiddenResults('workerId'));
});

test("rejects an edit that claims another worker's child", async ({ worker, teammate }) => {
  const { child } = await pushScreenedChild(teammate);
  const results = await worker.client.push({ child: [worker.buildChild({ id: child.id })] });

  expect(results).toMatchObject(buildForbiddenResults('id'));
});

test("rejects a child in another team's village", async ({ worker, otherSupervisor }) => {
  const child = otherSupervisor.buildChild({ workerId: worker.id });

  expect(await worker.client.push({ child: [child] })).toMatchObject(
    buildForbiddenResults('villageId'),
  );
});

test("rejects an assessment of another worker's child", async ({ worker, teammate }) => {
  const { child } = await pushScreenedChild(teammate);
  const results = await worker.client.push({ assessment: [worker.buildAssessment(child)] });

  expect(results).toMatchObject(buildForbiddenResults('childId'));
});

test("rejects an assessment in another worker's name", async ({ worker, teammate }) => {
  const { child } = await pushScreenedChild(worker);
  const results = await worker.client.push({ assessment: [teammate.buildAssessment(child)] });

  expect(results).toMatchObject(buildForbiddenResults('workerId'));
});

test("rejects an assessment that reuses the id of another child's", async ({
  worker,
  teammate,
}) => {
  const { id } = (await pushScreenedChild(teammate)).assessment;
  const { child } = await pushScreenedChild(worker);
  const results = await worker.client.push({ assessment: [worker.buildAssessment(child, { id })] });

  expect(results).toMatchObject(buildForbiddenResults('id'));
});

test("rejects a correction of another child's assessment", async ({ worker, teammate }) => {
  const replacesId = (await pushScreenedChild(teammate)).assessment.id;
  const { child } = await pushScreenedChild(worker);
  const correction = worker.buildAssessment(child, { replacesId });

  expect(await worker.client.push({ assessment: [correction] })).toMatchObject(
    buildForbiddenResults('replacesId'),
  );
});

test("rejects a referral to another team's centre", async ({ server, worker, otherSupervisor }) => {
  const centre = await seedCentre(server.database, { teamId: otherSupervisor.teamId });
  const { assessment } = await pushScreenedChild(worker);
  const referral = worker.buildReferral(assessment, { centreId: centre.id });

  expect(await worker.client.push({ referral: [referral] })).toMatchObject(
    buildForbiddenResults('centreId'),
  );
});

test("rejects progress under another worker's record id", async ({ worker, teammate, clock }) => {
  const progress = {
    id: `${teammate.id}:arm`,
    workerId: worker.id,
    moduleId: 'arm',
    lessonsDone: [],
    updatedAt: clock.now().toISOString(),
  };

  expect(await worker.client.push({ moduleProgress: [progress] })).toMatchObject(
    buildForbiddenResults('id'),
  );
});

test("rejects a sign-off that a worker writes in the supervisor's name", async ({
  worker,
  supervisor,
}) => {
  const signOff = buildSignOff({ workerId: worker.id, supervisorId: supervisor.id });

  expect(await worker.client.push({ signOff: [signOff] })).toMatchObject(
    buildForbiddenResults('supervisorId'),
  );
});

test("rejects a supervisor's sign-off of their own skill", async ({ supervisor }) => {
  const signOff = buildSignOff({ workerId: supervisor.id, supervisorId: supervisor.id });

  expect(await supervisor.client.push({ signOff: [signOff] })).toMatchObject(
    buildForbiddenResults('workerId'),
  );
});

test("rejects a sign-off by another team's supervisor", async ({ worker, otherSupervisor }) => {
  const signOff = buildSignOff({ workerId: worker.id, supervisorId: otherSupervisor.id });
  const results = await otherSupervisor.client.push({ signOff: [signOff] });

  expect(results).toMatchObject(buildForbiddenResults('workerId'));
});
