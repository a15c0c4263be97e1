import { evaluateAssessment } from '@domain/assessment-result';
import { countDaysBetween, toCalendarDate } from '@domain/calendar-date';
import { calculateAgeMonths } from '@domain/child-age';
import type { Assessment } from '@domain/records';
import { calculateZScores, type ZScores } from '@domain/z-scores';

import type { ValidAnswers } from './assessment-form';
import type { AssessmentSubject } from './assessment-subject';

/** A correction keeps the time of the assessment that it replaces. */
export function getTakenAt(subject: AssessmentSubject, now: Date): string {
  return subject.replaced?.takenAt ?? now.toISOString();
}

export function calculateAgeDays(subject: AssessmentSubject, takenAt: string): number {
  return countDaysBetween(subject.child.birthDate, toCalendarDate(takenAt));
}

/** Returns null when the programme has no growth standards. */
export function calculateSubjectZScores(
  subject: AssessmentSubject,
  answers: ValidAnswers,
  takenAt: string,
): ZScores | null {
  const body = { ...answers, sex: subject.child.sex, ageDays: calculateAgeDays(subject, takenAt) };
  return subject.growthStandards && calculateZScores(body, subject.growthStandards);
}

export function createAssessment(
  subject: AssessmentSubject,
  answers: ValidAnswers,
  { workerId, takenAt }: Pick<Assessment, 'workerId' | 'takenAt'>,
): Omit<Assessment, 'updatedAt'> {
  const date = toCalendarDate(takenAt);
  const findings = { ...answers, ageMonths: calculateAgeMonths(subject.child.birthDate, date) };
  return {
    id: subject.draft.id,
    childId: subject.child.id,
    workerId,
    replacesId: subject.replaced?.id ?? null,
    takenAt,
    muacSource: answers.ocrConfidence === null ? 'manual' : 'camera',
    ...findings,
    ...evaluateAssessment(findings, date, calculateSubjectZScores(subject, answers, takenAt)),
  };
}
