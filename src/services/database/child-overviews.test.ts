import fc from 'fast-check';

import { getEffectiveAssessments } from '@domain/assessment-history';

import { buildAssessment, buildChild } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';

test('an empty database has no overviews', async () => {
  expect(await (await openTestDatabase()).children.listOverviews()).toEqual([]);
});

test('an edit of the child updates the overview and keeps the result', async () => {
  const { children, assessments } = await openTestDatabase();
  const { id } = await children.save(buildChild());
  await assessments.append(buildAssessment({ childId: id, muacMm: 112 }));
  await children.update(id, { name: 'Ng’ang’a "Joy"' });
  expect(await children.listOverviews()).toMatchObject([
    {
      child: { name: 'Ng’ang’a "Joy"' },
      latestResult: { status: 'red', referralReasons: ['severeMuac'] },
    },
  ]);
});

test('a deleted child has no overview', async () => {
  const { children } = await openTestDatabase();
  await children.delete((await children.save(buildChild())).id);
  expect(await children.listOverviews()).toEqual([]);
});

test('a reassigned child with an unsent edit has no overview', async () => {
  const { children, pullStore } = await openTestDatabase();
  const { id } = await children.save(buildChild());
  await pullStore.applyPage({ cursor: 'next', removedChildIds: [id] });
  expect(await children.listOverviews()).toEqual([]);
});

test('the result is that of the domain rule, in whichever order the records arrive', async () => {
  const visits = fc.array(
    fc.record({
      day: fc.integer({ min: 10, max: 13 }),
      muacMm: fc.constantFrom(110, 120, 130),
      correctsPrevious: fc.boolean(),
      arrivalOrder: fc.nat(),
    }),
    { maxLength: 5 },
  );
  const hasDomainResult = fc.asyncProperty(visits, fc.nat(), async (entries, childArrivalOrder) => {
    const { children, pullStore } = await openTestDatabase();
    const child = buildChild();
    const history = [];
    const pages = [{ arrivalOrder: childArrivalOrder, changes: { child: [child] } }];
    for (const { day, muacMm, correctsPrevious, arrivalOrder } of entries) {
      const replacesId = (correctsPrevious && history.at(-1)?.id) || null;
      const takenAt = `2026-06-${day}T09:00:00.000Z`;
      history.push(buildAssessment({ childId: child.id, takenAt, muacMm, replacesId }));
      pages.push({ arrivalOrder, changes: { assessment: history.slice(-1) } });
    }
    pages.sort((first, second) => first.arrivalOrder - second.arrivalOrder);
    for (const { changes } of pages) await pullStore.applyPage({ cursor: 'next', changes });

    const [{ latestResult }] = await children.listOverviews();
    expect(latestResult?.status).toBe(getEffectiveAssessments(history).at(-1)?.status);
  });
  await fc.assert(hasDomainResult, { numRuns: 50 });
});
