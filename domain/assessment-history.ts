import { getDisplayStatus } from './assessment-result';
import { type CalendarDate, countDaysBetween, toCalendarDate } from './calendar-date';
import type { Assessment } from './records';

const REMEASURE = { changeMm: 20, windowDays: 14 } as const;
const MUAC_DECLINE = { changeMm: 10, windowDays: 90 } as const;

type HistoryEntry = Pick<Assessment, 'id' | 'replacesId' | 'takenAt' | 'updatedAt'>;

function getSortKey({ takenAt, updatedAt, id }: HistoryEntry): string {
  return `${takenAt}${updatedAt}${id}`;
}

/** Drops the assessments that a correction replaces, and orders the rest oldest first. */
export function getEffectiveAssessments<Entry extends HistoryEntry>(assessments: Entry[]): Entry[] {
  const replacedIds = new Set(assessments.map((assessment) => assessment.replacesId));
  return assessments
    .filter((assessment) => !replacedIds.has(assessment.id))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Returns the MUAC values of the `windowDays` days up to `endDate`, in the order given. */
function listRecentMuacValues(
  assessments: Assessment[],
  endDate: CalendarDate,
  windowDays: number,
): number[] {
  return assessments.flatMap(({ takenAt, muacMm }) => {
    const elapsedDays = countDaysBetween(toCalendarDate(takenAt), endDate);
    return muacMm !== null && elapsedDays >= 0 && elapsedDays <= windowDays ? [muacMm] : [];
  });
}

/**
 * Returns the last MUAC of the past 14 days if `muacMm` differs from it by more than 20 mm,
 * which prompts a re-measure, and null otherwise. `replacesId` names an assessment being corrected.
 */
export function findConflictingMuac(
  muacMm: number,
  assessmentDate: CalendarDate,
  assessments: Assessment[],
  replacesId: string | null = null,
): number | null {
  const history = getEffectiveAssessments(assessments).filter(({ id }) => id !== replacesId);
  const previousMm = listRecentMuacValues(history, assessmentDate, REMEASURE.windowDays).pop();
  if (previousMm === undefined) return null;
  return Math.abs(muacMm - previousMm) > REMEASURE.changeMm ? previousMm : null;
}

/**
 * Returns the decline in mm from the highest MUAC of the preceding 90 days, if `assessment` is
 * green and the decline is at least 10 mm, and null otherwise.
 */
export function findMuacDecline(assessment: Assessment, assessments: Assessment[]): number | null {
  if (assessment.muacMm === null || getDisplayStatus(assessment) !== 'green') return null;
  const history = getEffectiveAssessments(assessments).filter(
    ({ takenAt }) => takenAt < assessment.takenAt,
  );
  const endDate = toCalendarDate(assessment.takenAt);
  const highestMm = Math.max(...listRecentMuacValues(history, endDate, MUAC_DECLINE.windowDays));
  const declineMm = highestMm - assessment.muacMm;
  return declineMm >= MUAC_DECLINE.changeMm ? declineMm : null;
}
