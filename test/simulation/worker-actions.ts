import { addCalendarDays } from '../../domain/calendar-date';
import { REFERRAL_OUTCOMES } from '../../domain/records';
import { buildAssessment, buildChild, buildReferral } from '../factories/records';
import type { HeldRecord } from './ledger';
import type { SeededRandom } from './seeded-random';
import type { SimulatedPhone } from './simulated-phone';
import type { SimulatedServer } from './simulated-server';

export const WORKER_ACTION_WEIGHTS = {
  addChild: 4,
  editChild: 8,
  deleteChild: 1,
  assess: 4,
  refer: 3,
  editReferral: 2,
  finishLesson: 1,
};

export type WorkerAction = keyof typeof WORKER_ACTION_WEIGHTS;

interface ActionContext {
  phone: SimulatedPhone;
  server: SimulatedServer;
  random: SeededRandom;
  /** Unique within a run. Each edit writes it into the record, to tell the versions apart. */
  saveIndex: number;
}

/** Saves one record, as a screen would. Returns null if the phone has nothing to apply `action` to. */
export async function performWorkerAction(
  action: WorkerAction,
  { phone, server, random, saveIndex }: ActionContext,
): Promise<{ entry: HeldRecord; base?: HeldRecord } | null> {
  const { children, assessments, referrals, moduleProgress, syncItems, clock } = phone.database;
  const workerId = phone.worker.id;
  const id = random.createUuid();
  const name = `Child ${saveIndex}`;
  const unsyncedIds = (await syncItems.list()).map(({ record }) => record.id);

  /** Prefers a record that is waiting or being pushed, as a second edit of it can race the first. */
  function pickRecord<Fields extends { id: string }>(records: Fields[]): Fields | undefined {
    const unsynced = records.filter((record) => unsyncedIds.includes(record.id));
    const candidates = unsynced.length > 0 && random.getBoolean(0.7) ? unsynced : records;
    return random.pickItem(candidates.sort((first, second) => (first.id < second.id ? -1 : 1)));
  }

  if (action === 'finishLesson') {
    const record = await moduleProgress.markLessonDone(workerId, 'module', `lesson-${saveIndex}`);
    return { entry: { entity: 'moduleProgress', record } };
  }
  if (action === 'editReferral') {
    const referral = pickRecord(await referrals.list());
    if (!referral) return null;
    const record = await referrals.update(referral.id, {
      outcome: random.pickItem(REFERRAL_OUTCOMES),
      dueBy: addCalendarDays('2026-07-01', saveIndex),
    });
    return {
      entry: { entity: 'referral', record },
      base: { entity: 'referral', record: referral },
    };
  }

  const child = pickRecord(await children.list());
  if (action === 'addChild' || !child) {
    const villageId = server.fixture.village.id;
    const caregiverPhone = random.getBoolean(0.8) ? '+256700000001' : null;
    const fields = { id, workerId, villageId, householdId: id, name, caregiverPhone };
    return { entry: { entity: 'child', record: await children.save(buildChild(fields)) } };
  }
  if (action === 'editChild' || action === 'deleteChild') {
    const record = await children.update(child.id, { name, deleted: action === 'deleteChild' });
    return { entry: { entity: 'child', record }, base: { entity: 'child', record: child } };
  }

  const earlier = pickRecord(await assessments.listByChild(child.id));
  const fields = { id, workerId, childId: child.id };
  const now = clock.now().toISOString();
  if (action === 'assess' || !earlier) {
    const replacesId = earlier && random.getBoolean(0.2) ? earlier.id : null;
    const muacMm = random.getInteger(100, 124);
    const assessment = buildAssessment({ ...fields, replacesId, muacMm, takenAt: now });
    return { entry: { entity: 'assessment', record: await assessments.append(assessment) } };
  }
  const referral = buildReferral({
    ...fields,
    assessmentId: earlier.id,
    centreId: server.fixture.centre.id,
    createdAt: now,
    dueBy: addCalendarDays(clock.getToday(), 1),
  });
  return { entry: { entity: 'referral', record: await referrals.create(referral) } };
}
