import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../../test/server-fixtures';
import { buildPushItem } from '../../test/test-server';

const EARLIER = '2026-06-15T10:00:00.000Z';
const LATER = '2026-06-15T11:00:00.000Z';
const FUTURE = '2035-01-01T00:00:00.000Z';

const listStatuses = (results) => results.map(({ status }) => status);

test('returns each pushed record unchanged in the next pull', async ({ worker, staff }) => {
  const child = worker.buildChild({ name: `Robert'); drop table children; -- "Ŋ" 👶` });
  const assessment = worker.buildAssessment(child, {
    muacMm: 112,
    weightKg: 7.55,
    heightCm: 72.3,
    ocrConfidence: 0.93,
    dangerSigns: ['convulsions'],
  });
  const referral = worker.buildReferral(assessment, { centreId: staff.centre.id });
  const records = { child: [child], assessment: [assessment], referral: [referral] };

  expect(listStatuses(await worker.client.push(records))).toEqual(Array(3).fill('applied'));
  expect((await worker.client.pull()).changes).toEqual(records);
});

test('changes nothing when a push is repeated', async ({ worker }) => {
  const child = worker.buildChild();
  const items = [
    buildPushItem('child', child),
    buildPushItem('assessment', worker.buildAssessment(child)),
  ];
  const firstResults = await worker.client.pushItems(items);
  await worker.client.pull();

  expect(await worker.client.pushItems(items)).toEqual(firstResults);
  expect((await worker.client.pull()).changes).toBeUndefined();
});

test('stores a record once when duplicate pushes race', async ({ worker }) => {
  const items = [buildPushItem('child', worker.buildChild())];
  const replies = await Promise.all([1, 2, 3, 4].map(() => worker.client.pushItems(items)));

  expect(listStatuses(replies.flat())).toEqual(Array(4).fill('applied'));
  expect((await worker.client.pull()).changes.child).toHaveLength(1);
});

test('gives a child to one worker when two push the same id at once', async ({
  worker,
  teammate,
}) => {
  const id = randomUUID();
  const replies = await Promise.all(
    [worker, teammate].map((actor) => actor.client.push({ child: [actor.buildChild({ id })] })),
  );

  expect(listStatuses(replies.flat()).sort()).toEqual(['applied', 'rejected']);
});

test('rejects an invalid item with its field and applies the others', async ({ worker }) => {
  const child = [worker.buildChild(), worker.buildChild({ name: 'A\0' }), worker.buildChild()];

  expect(await worker.client.push({ child })).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', reason: 'invalid', detail: expect.stringMatching(/^name: /) },
    { status: 'applied' },
  ]);
});

test('stores a name that ends in half an emoji', async ({ worker }) => {
  await worker.client.push({ child: [worker.buildChild({ name: 'Apio 👶'.slice(0, -1) })] });

  expect((await worker.client.pull()).changes.child[0].name).toBe('Apio \ufffd');
});

test('asks for a retry of an assessment whose child has not arrived', async ({ worker }) => {
  const assessment = worker.buildAssessment(worker.buildChild());

  expect(await worker.client.push({ assessment: [assessment] })).toMatchObject([
    { status: 'retry', reason: 'missingParent', detail: 'childId' },
  ]);
});

test('keeps the assessments of a deleted child', async ({ worker }) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child], assessment: [worker.buildAssessment(child)] });
  await worker.client.push({ child: [{ ...child, deleted: true, updatedAt: LATER }] });

  const { changes } = await worker.client.pull();
  expect(changes.child[0].deleted).toBe(true);
  expect(changes.assessment).toHaveLength(1);
});

describe('conflicts', () => {
  test('supersedes an older edit and sends the winning record again', async ({ worker }) => {
    const child = worker.buildChild({ name: 'Later', updatedAt: LATER });
    await worker.client.push({ child: [child] });
    await worker.client.pull();

    const olderEdit = { ...child, name: 'Earlier', updatedAt: EARLIER };
    expect(listStatuses(await worker.client.push({ child: [olderEdit] }))).toEqual(['superseded']);
    expect((await worker.client.pull()).changes.child).toEqual([child]);
  });

  test('applies two edits of one record in one batch', async ({ worker }) => {
    const child = worker.buildChild();
    const edit = { ...child, name: 'Edited', updatedAt: LATER };
    await worker.client.push({ child: [child, edit] });

    expect((await worker.client.pull()).changes.child).toEqual([edit]);
  });

  test('never changes a stored assessment', async ({ worker }) => {
    const child = worker.buildChild();
    const assessment = worker.buildAssessment(child, { muacMm: 112 });
    await worker.client.push({ child: [child], assessment: [assessment] });
    await worker.client.push({ assessment: [{ ...assessment, muacMm: 140, updatedAt: LATER }] });

    expect((await worker.client.pull()).changes.assessment).toEqual([assessment]);
  });

  test("takes a referral's outcome from the phone, but not its SMS state", async ({ worker }) => {
    const child = worker.buildChild();
    const assessment = worker.buildAssessment(child, { muacMm: 112 });
    const referral = worker.buildReferral(assessment);
    await worker.client.push({ child: [child], assessment: [assessment], referral: [referral] });
    await worker.client.push({
      referral: [{ ...referral, outcome: 'attended', smsState: 'delivered', updatedAt: LATER }],
    });

    expect((await worker.client.pull()).changes.referral).toMatchObject([
      { outcome: 'attended', smsState: 'queued' },
    ]);
  });

  test('merges the lessons done on two phones', async ({ worker }) => {
    const progress = { id: `${worker.id}:arm`, workerId: worker.id, moduleId: 'arm' };
    for (const edit of [
      { lessonsDone: ['first'], updatedAt: LATER },
      { lessonsDone: ['second'], updatedAt: EARLIER },
    ]) {
      await worker.client.push({ moduleProgress: [{ ...progress, ...edit }] });
    }

    const { changes } = await worker.client.pull();
    expect(changes.moduleProgress[0].lessonsDone).toEqual(['first', 'second']);
  });
});

describe('a phone clock at 2035', () => {
  async function editAfterFutureEdit({ worker, clock }) {
    const child = worker.buildChild({ name: 'From 2035', updatedAt: FUTURE });
    const futureItem = buildPushItem('child', child);
    await worker.client.pushItems([futureItem]);
    clock.advance({ minutes: 1 });
    const updatedAt = clock.now().toISOString();
    await worker.client.push({ child: [{ ...child, name: 'Later edit', updatedAt }] });
    return futureItem;
  }

  test('loses to a later edit', async ({ worker, clock }) => {
    await editAfterFutureEdit({ worker, clock });

    expect((await worker.client.pull()).changes.child[0].name).toBe('Later edit');
  });

  test('still loses when its push is repeated after a lost reply', async ({ worker, clock }) => {
    const futureItem = await editAfterFutureEdit({ worker, clock });
    clock.advance({ minutes: 1 });
    await worker.client.pushItems([futureItem]);

    expect((await worker.client.pull()).changes.child[0].name).toBe('Later edit');
  });

  test('does not get a measurement refused for its date', async ({ worker }) => {
    const child = worker.buildChild();
    const assessment = worker.buildAssessment(child, { takenAt: FUTURE });
    await worker.client.push({ child: [child], assessment: [assessment] });

    expect((await worker.client.pull()).changes.assessment[0].takenAt).toBe(FUTURE);
  });
});
