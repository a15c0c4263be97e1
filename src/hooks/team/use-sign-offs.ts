import type { UseMutationResult } from '@tanstack/react-query';

import { useWorkerSession } from '@/providers/worker-session-provider';
import { type CalendarDate, toCalendarDate } from '@domain/calendar-date';
import { PRACTICAL_SKILLS, type PracticalSignOff, type PracticalSkill } from '@domain/records';
import type { WorkerSummary } from '@domain/team-dashboard';

import { useLocalMutation } from '../records/use-local-mutation';
import { useLocalQuery } from '../records/use-local-query';

export interface SkillStatus {
  skill: PracticalSkill;
  /** `open` until a sign-off that counts towards the next award is recorded. */
  state: 'open' | 'queued' | 'done';
  /** The date of the latest sign-off. */
  date: CalendarDate | undefined;
}

/** Joins the server's sign-offs with those recorded on this phone since its copy was made. */
export function useSkillStatuses({
  worker,
  certification,
  signOffs,
}: WorkerSummary): SkillStatus[] {
  // One query, so that a new sign-off is never shown as sent before its sync item is read.
  const { data } = useLocalQuery(['signOffStates'], async (database) => ({
    localSignOffs: await database.signOffs.list(),
    unsyncedItems: await database.syncItems.list(),
  }));
  const { localSignOffs = [], unsyncedItems = [] } = data ?? {};
  const awardDate = certification.awardedAt ? toCalendarDate(certification.awardedAt) : '';

  return PRACTICAL_SKILLS.map((skill) => {
    const latest = [...localSignOffs, ...signOffs]
      .filter((signOff) => signOff.workerId === worker.id && signOff.skill === skill)
      .sort((first, second) => first.date.localeCompare(second.date))
      .pop();
    const isQueued = unsyncedItems.some(({ record }) => record.id === latest?.id);
    const isDone =
      certification.signedOffSkills.includes(skill) || (latest?.date ?? '') > awardDate;
    return { skill, date: latest?.date, state: isQueued ? 'queued' : isDone ? 'done' : 'open' };
  });
}

type NewSignOff = Pick<PracticalSignOff, 'id' | 'workerId' | 'skill'>;

/** Saves on this phone; the sync engine sends it like any other record. */
export function useRecordSignOff(): UseMutationResult<PracticalSignOff, unknown, NewSignOff> {
  const supervisorId = useWorkerSession().worker.id;
  return useLocalMutation((database, signOff: NewSignOff) =>
    database.signOffs.append({ ...signOff, supervisorId, date: database.clock.getToday() }),
  );
}
