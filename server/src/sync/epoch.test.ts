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

test('keeps the work for a child whose reassignment the restore undid', async ({
  server,
  worker,
  teammate,
  clock,
}) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child] });
  await startSyncEpoch(server.database, clock.now());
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
});

test("refuses a teammate's upload 30 days after the restore", async ({
  server,
  worker,
  teammate,
  clock,
}) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child] });
  await startSyncEpoch(server.database, clock.now());
  clock.advance({ days: 30 });

  const results = await teammate.client.push({ assessment: [teammate.buildAssessment(child)] });

  expect(results).toMatchObject([{ reason: 'forbidden' }]);
});

test("refuses another team's upload during recovery", async ({
  server,
  worker,
  otherSupervisor: outsider,
  clock,
}) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child] });
  await startSyncEpoch(server.database, clock.now());

  const results = await outsider.client.push({ assessment: [outsider.buildAssessment(child)] });

  expect(results).toMatchObject([{ reason: 'forbidden' }]);
});
