import { seedStaffedTeam, seedVillage } from './seeds';
import { buildAssessment, buildChild, buildReferral } from '../../test/factories/records';
import { assessments, children, referrals } from '../src/database/schema/screening';

/**
 * Seeds the records that the report tests count. Times are UTC; Kampala is 3 hours ahead and
 * New York is 4 hours behind. The comments give each child's place in the report for July 2026.
 */
export async function seedReportFixture(database) {
  const gulu = await seedStaffedTeam(database, { name: 'Gulu' });
  const west = await seedStaffedTeam(database, { name: 'West', timeZone: 'America/New_York' });
  const koro = await seedVillage(database, { teamId: gulu.team.id, name: 'Koro' });
  const bobi = await seedVillage(database, { teamId: gulu.team.id, name: '=Bobi' });
  const ownership = { workerId: gulu.worker.id, ownerId: gulu.worker.id, revision: 1 };

  async function insertRecord(table, record) {
    await database.insert(table).values({ ...record, ...ownership });
    return record;
  }
  const addChild = (village, sex, fields = {}) =>
    insertRecord(children, buildChild({ villageId: village.id, sex, ...fields }));
  const addAssessment = (child, time, fields = {}) =>
    insertRecord(
      assessments,
      buildAssessment({ childId: child.id, takenAt: `${time}Z`, ...fields }),
    );
  const addReferral = ({ id, childId, takenAt }, fields) =>
    insertRecord(
      referrals,
      buildReferral({ childId, assessmentId: id, createdAt: takenAt, ...fields }),
    );

  // Koro, F, 6-23: red. Three assessments, the last after her second birthday. Attended.
  const recovered = await addChild(koro, 'F');
  const red = await addAssessment(recovered, '2026-07-02T09:00', { ageMonths: 23, muacMm: 110 });
  await addReferral(red, { outcome: 'attended', smsState: 'delivered' });
  await addAssessment(recovered, '2026-07-10T09:00', { ageMonths: 23, muacMm: 120 });
  await addAssessment(recovered, '2026-07-28T09:00', { ageMonths: 24, muacMm: 130 });

  // Koro, F, 6-23: green, after two corrections of a red. The referral was still made.
  const corrected = await addChild(koro, 'F');
  const mistake = await addAssessment(corrected, '2026-07-05T09:00', { muacMm: 104, oedema: true });
  await addReferral(mistake, { smsState: 'sent' });
  const second = await addAssessment(corrected, '2026-07-05T09:00', {
    muacMm: 114,
    replacesId: mistake.id,
  });
  await addAssessment(corrected, '2026-07-05T09:00', { muacMm: 141, replacesId: second.id });

  // Nowhere: deleted.
  const deleted = await addChild(koro, 'F', { deleted: true });
  await addReferral(await addAssessment(deleted, '2026-07-06T09:00', { muacMm: 100 }), {
    smsState: 'sent',
  });

  // Koro, M, 24-59: red by oedema, at the first instant of July. He has since left care.
  const firstOfMonth = await addChild(koro, 'M', { careExitReason: 'died' });
  const swollen = await addAssessment(firstOfMonth, '2026-06-30T21:00', {
    ageMonths: 24,
    oedema: true,
  });
  await addReferral(swollen, { outcome: 'missed', smsState: 'noPhone' });

  // Koro, M, 24-59: yellow in the last minute of July. His visits in June and August are left out.
  const lastOfMonth = await addChild(koro, 'M');
  await addAssessment(lastOfMonth, '2026-06-30T20:59', { ageMonths: 58, muacMm: 100 });
  await addAssessment(lastOfMonth, '2026-07-31T20:59', { ageMonths: 59, muacMm: 124 });
  await addAssessment(lastOfMonth, '2026-07-31T21:00', { ageMonths: 59, muacMm: 100 });

  // Bobi, M, 0-5: no colour, so refer_other.
  const infant = await addAssessment(await addChild(bobi, 'M'), '2026-07-07T09:00', {
    ageMonths: 5,
  });
  await addReferral(infant, { smsState: 'failed' });

  // Bobi, F, 6-23: green by MUAC with a danger sign, so refer_other.
  const fields = { ageMonths: 6, dangerSigns: ['convulsions'] };
  await addAssessment(await addChild(bobi, 'F'), '2026-07-08T09:00', fields);

  // Bobi, F, 60+: screened in June and referred in July.
  const older = await addAssessment(await addChild(bobi, 'F'), '2026-06-29T09:00', {
    ageMonths: 60,
  });
  await addReferral(older, { createdAt: '2026-07-01T09:00Z', smsState: 'queued' });

  // West, F, 6-23: green late on 31 July. Her first visit was on 30 June in New York.
  const western = await addChild(west.village, 'F');
  await addAssessment(western, '2026-07-01T01:00', { muacMm: 100 });
  await addAssessment(western, '2026-08-01T01:00');
}
