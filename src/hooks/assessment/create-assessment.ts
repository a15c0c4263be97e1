import { evaluateAssessment } from '@domain/assessment-result';
import { countDaysBetween, toCalendarDate } from '@domain/calendar-date';
import { calculateAgeMonths } from '@domain/child-age';
import type { Assessment } from '@domain/records';
import { calculateZScores, type ZScores } from '@domain/z-scores';

import type { ValidAnswers } from './assessment-form';
import type { Visit } from './use-visit';

/** A correction keeps the time of the assessment that it replaces. */
export function getTakenAt(visit: Visit, now: Date): string {
  return visit.replaced?.takenAt ?? now.toISOString();
}

export function calculateAgeDays(visit: Visit, takenAt: string): number {
  return countDaysBetween(visit.child.birthDate, toCalendarDate(takenAt));
}

/** Returns null when the programme has no growth standards. */
export function calculateVisitZScores(
  visit: Visit,
  answers: ValidAnswers,
  takenAt: string,
): ZScores | null {
  const body = { ...answers, sex: visit.child.sex, ageDays: calculateAgeDays(visit, takenAt) };
  return visit.growthStandards && calculateZScores(body, visit.growthStandards);
}

export function createAssessment(
  visit: Visit,
  answers: ValidAnswers,
  { workerId, takenAt }: Pick<Assessment, 'workerId' | 'takenAt'>,
): Omit<Assessment, 'updatedAt'> {
  const date = toCalendarDate(takenAt);
  const findings = { ...answers, ageMonths: calculateAgeMonths(visit.child.birthDate, date) };
  return {
    id: visit.draft.id,
    childId: visit.child.id,
    workerId,
    replacesId: visit.replaced?.id ?? null,
    takenAt,
    muacSource: answers.ocrConfidence === null ? 'manual' : 'camera',
    ...findings,
    ...evaluateAssessment(findings, date, calculateVisitZScores(visit, answers, takenAt)),
  };
}
