import fc from 'fast-check';

import { addCalendarDays } from '@domain/calendar-date';
import { calculateDueBy } from '@domain/referral-state';
import { createVisitPlanner } from '@domain/visits';

import { FakeSqliteDriver } from '../../../dev/fakes/fake-sqlite-driver';
import { buildAssessment, buildChild, buildReferral } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';

const visitArbitrary = fc.record({
  muacMm: fc.constantFrom(110, 120, 140),
  correctedMuacMm: fc.option(fc.constantFrom(110, 140), { freq: 2 }),
  outcome: fc.constantFrom(undefined, null, 'attended', 'missed'),
  urgency: fc.constantFrom('urgent', 'routine'),
  smsState: fc.constantFrom('sent', 'failed'),
});

/** Saves one visit every 5 days. An undefined `outcome` stands for a visit with no referral. */
async function saveHistory(database, visits) {
  const { id: childId } = await database.children.save(buildChild());
  for (const [index, { muacMm, correctedMuacMm, outcome, urgency, smsState }] of visits.entries()) {
    const date = addCalendarDays('2026-06-01', index * 5);
    const takenAt = `${date}T09:00:00.000Z`;
    const { id } = await database.assessments.append(buildAssessment({ childId, takenAt, muacMm }));
    if (correctedMuacMm !== null) {
      await database.assessments.append(
        buildAssessment({ childId, takenAt, muacMm: correctedMuacMm, replacesId: id }),
      );
    }
    if (outcome === undefined) continue;
    await database.referrals.create(
      buildReferral({
        childId,
        assessmentId: id,
        outcome,
        urgency,
        smsState,
        createdAt: takenAt,
        dueBy: calculateDueBy(urgency, date),
      }),
    );
  }
  return childId;
}

it("lists the visit that the child's whole history gives, for dates in any order", async () => {
  const dates = fc.array(
    fc.integer({ min: 0, max: 60 }).map((dayCount) => addCalendarDays('2026-06-01', dayCount)),
    { minLength: 1 },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(visitArbitrary, { maxLength: 5 }), dates, async (visits, todays) => {
      const database = await openTestDatabase();
      const childId = await saveHistory(database, visits);
      const history = {
        assessments: await database.assessments.listByChild(childId),
        referrals: await database.referrals.listByChild(childId),
      };
      for (const today of todays) {
        const visit = createVisitPlanner(today)(history);
        expect(await database.listVisits(today)).toEqual(visit ? [{ ...visit, childId }] : []);
      }
    }),
  );
});

describe('a cached visit', () => {
  const TODAY = '2026-06-15';

  async function openListedChild(options) {
    const database = await openTestDatabase(options);
    const child = await database.children.save(buildChild());
    expect(await database.listVisits(TODAY)).toHaveLength(1);
    return { database, childId: child.id };
  }

  it('is replaced after a new assessment', async () => {
    const { database, childId } = await openListedChild();
    await database.assessments.append(buildAssessment({ childId, muacMm: 110 }));
    expect(await database.listVisits(TODAY)).toMatchObject([{ group: 'needsReferral' }]);
  });

  it.each([{ deleted: true }, { careExitReason: 'moved' }])(
    'is dropped after %j',
    async (changes) => {
      const { database, childId } = await openListedChild();
      await database.children.update(childId, changes);
      expect(await database.listVisits(TODAY)).toEqual([]);
    },
  );

  it('is dropped when the child is reassigned', async () => {
    const { database, childId } = await openListedChild();
    await database.pullStore.applyPage({ cursor: 'next', removedChildIds: [childId] });
    expect(await database.listVisits(TODAY)).toEqual([]);
  });

  it('is still replaced when the storage is full', async () => {
    const sqlite = new FakeSqliteDriver();
    const { database, childId } = await openListedChild({ sqlite });
    await database.assessments.append(buildAssessment({ childId, muacMm: 110 }));

    sqlite.isStorageFull = true;

    expect(await database.listVisits(TODAY)).toMatchObject([{ group: 'needsReferral' }]);
  });
});
