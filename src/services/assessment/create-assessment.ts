import { createLatestTimestamp, toCalendarDate } from '@domain/calendar-date';
import type { Assessment } from '@domain/records';
import { evaluateVisit } from '@domain/visit-result';

import type { ValidAnswers } from './assessment-form';
import type { AssessmentSubject } from './assessment-subject';

/** A correction keeps the time of the assessment that it replaces. */
export function getTakenAt({ replaced, assessments }: AssessmentSubject, now: Date): string {
  const earlierTimestamps = assessments.map(({ takenAt }) => takenAt);
  return replaced?.takenAt ?? createLatestTimestamp(now, earlierTimestamps);
}

export function createAssessment(
  subject: AssessmentSubject,
  answers: ValidAnswers,
  workerId: string,
  now: Date,
): Omit<Assessment, 'updatedAt'> {
  const measurements = { ...answers, takenAt: getTakenAt(subject, now) };
  return {
    id: subject.draft.id,
    childId: subject.child.id,
    workerId,
    replacesId: subject.replaced?.id ?? null,
    muacSource: answers.ocrConfidence === null ? 'manual' : 'camera',
    ...measurements,
    ...evaluateVisit(subject, measurements, toCalendarDate(now)),
  };
}
