import { getEffectiveAssessments } from './assessment-history';
import { getDisplayStatus } from './assessment-result';
import { addCalendarDays, type CalendarDate } from './calendar-date';
import type { Assessment, Referral, Urgency } from './records';
import { listUncheckedReasons } from './weight-reasons';

export type ReferralState = 'open' | 'attended' | 'missed' | 'closed';

/** The fields of an assessment that decide whether it closes a referral. */
export type ReferralEvidence = Pick<
  Assessment,
  | 'id'
  | 'replacesId'
  | 'takenAt'
  | 'updatedAt'
  | 'status'
  | 'referralReasons'
  | 'weightKg'
  | 'heightCm'
>;

const DUE_DAYS: Record<Urgency, number> = { urgent: 1, routine: 7 };

export function calculateDueBy(urgency: Urgency, referralDate: CalendarDate): CalendarDate {
  return addCalendarDays(referralDate, DUE_DAYS[urgency]);
}

/**
 * Returns the first green assessment after the one that caused `referral`, or a green correction
 * of it. `assessments` is all of the child's, replaced ones included.
 */
export function findClosingAssessment<Evidence extends ReferralEvidence>(
  referral: Pick<Referral, 'assessmentId'>,
  assessments: Evidence[],
): Evidence | undefined {
  const origin = assessments.find(({ id }) => id === referral.assessmentId);
  if (!origin) return undefined;
  return getEffectiveAssessments(assessments).find(
    (candidate) =>
      candidate.id !== origin.id &&
      candidate.takenAt >= origin.takenAt &&
      getDisplayStatus(candidate) === 'green' &&
      (candidate.takenAt === origin.takenAt ||
        listUncheckedReasons(origin.referralReasons, candidate).length === 0),
  );
}

/** The precedence is closed, attended, missed, open. */
export function deriveReferralState(
  referral: Pick<Referral, 'assessmentId' | 'outcome' | 'dueBy'>,
  assessments: ReferralEvidence[],
  today: CalendarDate,
): ReferralState {
  if (findClosingAssessment(referral, assessments)) return 'closed';
  if (referral.outcome !== null) return referral.outcome;
  return today > referral.dueBy ? 'missed' : 'open';
}
