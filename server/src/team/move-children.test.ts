import { expect } from 'vitest';

import { seedVillage, seedWorker } from '../../test/seeds';
import { test } from '../../test/server-fixtures';

const moveTest = test.extend({
  child: async ({ worker }, provide) => {
    const child = worker.buildChild();
    await worker.client.push({ child: [child] });
    await provide(child);
  },
  moveChildren: ({ supervisor }, provide) =>
    provide((from, to, childIds) =>
      supervisor.client.send('POST', `/team/workers/${from.id}/move-children`, {
        toWorkerId: to.id,
        childIds,
      }),
    ),
});

moveTest(
  'gives the new worker the whole history',
  async ({ worker, teammate, child, moveChildren }) => {
    const assessment = worker.buildAssessment(child, { muacMm: 112 });
    const history = { assessment: [assessment], referral: [worker.buildReferral(assessment)] };
    await worker.client.push(history);
    await teammate.client.pull();

    await moveChildren(worker, teammate);

    expect((await teammate.client.pull()).changes).toEqual({
      child: [{ ...child, workerId: teammate.id }],
      ...history,
    });
  },
);

moveTest('moves only the selected children', async ({ worker, teammate, child, moveChildren }) => {
  const otherChild = worker.buildChild();
  await worker.client.push({ child: [otherChild] });

  expect((await moveChildren(worker, teammate, [child.id])).body).toEqual({ childCount: 1 });
  expect(await worker.client.pull()).toMatchObject({
    changes: { child: [otherChild] },
    removedChildIds: [child.id],
  });
});

moveTest(
  "keeps an assessment made offline after the move, and takes the child off that worker's list",
  async ({ worker, teammate, child, moveChildren }) => {
    await worker.client.pull();
    await moveChildren(worker, teammate);
    await teammate.client.pull();
    const assessment = worker.buildAssessment(child);

    await worker.client.push({ assessment: [assessment] });

    expect((await teammate.client.pull()).changes).toEqual({ assessment: [assessment] });
    const { changes, removedChildIds } = await worker.client.pull();
    expect({ changes, removedChildIds }).toEqual({ removedChildIds: [child.id] });
  },
);

moveTest(
  'applies a late edit and keeps the new owner',
  async ({ worker, teammate, child, moveChildren }) => {
    await moveChildren(worker, teammate);
    const edit = { ...child, name: 'Edited', updatedAt: '2026-06-15T11:00:00.000Z' };

    await worker.client.push({ child: [edit] });

    expect((await teammate.client.pull()).changes.child).toEqual([
      { ...edit, workerId: teammate.id },
    ]);
  },
);

moveTest(
  'does not remove a child who moved back',
  async ({ worker, teammate, child, moveChildren }) => {
    await moveChildren(worker, teammate);
    await moveChildren(teammate, worker);

    const { changes, removedChildIds } = await worker.client.pull();
    expect({ changes, removedChildIds }).toEqual({ changes: { child: [child] } });
  },
);

moveTest(
  'loses no assessment pushed during moves',
  async ({ worker, teammate, child, moveChildren }) => {
    const assessments = Array.from({ length: 12 }, () => worker.buildAssessment(child));

    await Promise.all([
      ...assessments.map((assessment) => worker.client.push({ assessment: [assessment] })),
      moveChildren(worker, teammate)
        .then(() => moveChildren(teammate, worker))
        .then(() => moveChildren(worker, teammate)),
    ]);

    expect((await teammate.client.pull()).changes.assessment).toHaveLength(12);
  },
);

moveTest(
  "adds the child's village to the new worker's",
  async ({ server, worker, child, moveChildren }) => {
    const { teamId } = worker;
    const village = await seedVillage(server.database, { teamId });
    const recipient = await seedWorker(server.database, { teamId, villageIds: [village.id] });

    await moveChildren(worker, recipient);

    const content = await (await server.connect(recipient)).request('GET', '/content');
    expect(content.worker.villageIds).toEqual([village.id, child.villageId].sort());
  },
);

moveTest(
  'refuses a recipient in another team',
  async ({ worker, otherSupervisor, moveChildren }) => {
    expect((await moveChildren(worker, otherSupervisor)).status).toBe(403);
  },
);

moveTest(
  'refuses a deactivated recipient',
  async ({ worker, teammate, supervisor, moveChildren }) => {
    await supervisor.client.request('POST', `/team/workers/${teammate.id}/deactivate`);

    expect((await moveChildren(worker, teammate)).status).toBe(409);
  },
);
