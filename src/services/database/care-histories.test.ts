import fc from 'fast-check';

import { addCalendarDays } from '@domain/calendar-date';
import { createVisitPlanner } from '@domain/visits';

import { buildAssessment, buildChild, buildReferral } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';

const visitArbitrary = fc.record({
  muacMm: fc.constantFrom(110, 120, 140),
  correctedMuacMm: fc.option(fc.constantFrom(110, 140), { freq: 2 }),
  outcome: fc.constantFrom(undefined, null, 'attended', 'missed'),
});

/** Saves one visit every 5 days. An undefined `outcome` stands for a visit with no referral. */
async function saveHistory(database, visits) {
  const { id: childId } = await database.children.save(buildChild());
  for (const [index, { muacMm, correctedMuacMm, outcome }] of visits.entries()) {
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
      buildReferral({ childId, assessmentId: id, outcome, createdAt: takenAt, dueBy: date }),
    );
  }
  return childId;
}

it("plans the same visit as the child's whole history does", async () => {
  const database = await openTestDatabase();
  const planVisit = createVisitPlanner('2026-06-25');

  await fc.assert(
    fc.asyncProperty(fc.array(visitArbitrary, { maxLength: 5 }), async (visits) => {
      const childId = await saveHistory(database, visits);
      const history = (await database.listCareHistories()).find((row) => row.childId === childId);
      expect(planVisit(history)).toEqual(
        planVisit({
          assessments: await database.assessments.listByChild(childId),
          referrals: await database.referrals.listByChild(childId),
        }),
      );
    }),
  );
});

it('leaves out children who were deleted or left care', async () => {
  const database = await openTestDatabase();
  await database.children.saveAll([
    buildChild({ deleted: true }),
    buildChild({ careExitReason: 'moved' }),
  ]);
  expect(await database.listCareHistories()).toEqual([]);
});
