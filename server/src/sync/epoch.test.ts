import { expect } from 'vitest';

import { test } from '../../test/server-fixtures';
import { startSyncEpoch } from './epoch';

test('answers a cursor of the previous epoch with a reset and the first page', async ({
  server,
  worker,
  clock,
}) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child] });
  await worker.client.pull();
  await startSyncEpoch(server.database, clock.now());

  expect(await worker.client.pull()).toMatchObject({ reset: true, changes: { child: [child] } });
  expect((await worker.client.pull()).reset).toBeUndefined();
});

test("accepts a former owner's assessments from the phone of the new owner", async ({
  server,
  worker,
  teammate,
  clock,
}) => {
  await startSyncEpoch(server.database, clock.now());
  const child = worker.buildChild();
  const records = { child: [child], assessment: [teammate.buildAssessment(child)] };

  await worker.client.push(records);

  expect((await worker.client.pull()).changes).toEqual(records);
});

const restoreTest = test.extend({
  /** A child of `worker` that the backup held. */
  child: async ({ server, worker, clock }, provide) => {
    const child = worker.buildChild();
    await worker.client.push({ child: [child] });
    await startSyncEpoch(server.database, clock.now());
    await provide(child);
  },
});

restoreTest(
  'keeps the work for a child whose move the restore undid',
  async ({ worker, teammate, child }) => {
    const assessment = teammate.buildAssessment(child);

    await teammate.client.push({
      child: [{ ...child, workerId: teammate.id }],
      assessment: [assessment],
    });

    expect((await worker.client.pull()).changes).toEqual({
      child: [child],
      assessment: [assessment],
    });
    expect((await teammate.client.pull()).removedChildIds).toEqual([child.id]);
  },
);

restoreTest("refuses a teammate's upload after 30 days", async ({ teammate, child, clock }) => {
  clock.advance({ days: 30 });

  const results = await teammate.client.push({ assessment: [teammate.buildAssessment(child)] });

  expect(results).toMatchObject([{ reason: 'forbidden' }]);
});

restoreTest("refuses another team's upload", async ({ otherSupervisor, child }) => {
  const results = await otherSupervisor.client.push({
    assessment: [otherSupervisor.buildAssessment(child)],
  });

  expect(results).toMatchObject([{ reason: 'forbidden' }]);
});
