import { getEffectiveAssessments } from './assessment-history';
import { countDaysBetween, toCalendarDate } from './calendar-date';
import type { Assessment, ReferralReason } from './records';

type BodyMeasurements = Pick<Assessment, 'weightKg' | 'heightCm'>;

export const WEIGHT_REASONS: ReferralReason[] = [
  'severeWasting',
  'moderateWasting',
  'severeUnderweight',
];

/** About one course of treatment. Without a limit, a child who is never weighed again stays flagged. */
const WEIGHT_REASON_LIFETIME_DAYS = 60;

function canCheckReason(reason: ReferralReason, { weightKg, heightCm }: BodyMeasurements): boolean {
  return weightKg !== null && (reason === 'severeUnderweight' || heightCm !== null);
}

/** Returns those of `reasons` that need a weight or height which `measurements` lacks. */
export function listUncheckedReasons(
  reasons: ReferralReason[],
  measurements: BodyMeasurements,
): ReferralReason[] {
  return reasons.filter(
    (reason) => WEIGHT_REASONS.includes(reason) && !canCheckReason(reason, measurements),
  );
}

/**
 * Returns the reasons of the last weighing before `visit` that `visit` does not check again.
 * A MUAC alone does not disprove them: most children wasted by weight are green by MUAC.
 */
export function listCarriedReasons(
  visit: BodyMeasurements & Pick<Assessment, 'takenAt'>,
  assessments: Assessment[],
): ReferralReason[] {
  const visitDate = toCalendarDate(visit.takenAt);
  const recentVisits = getEffectiveAssessments(assessments).filter(
    ({ takenAt }) =>
      takenAt < visit.takenAt &&
      countDaysBetween(toCalendarDate(takenAt), visitDate) <= WEIGHT_REASON_LIFETIME_DAYS,
  );
  return listUncheckedReasons(WEIGHT_REASONS, visit).filter((reason) =>
    recentVisits
      .filter((earlierVisit) => canCheckReason(reason, earlierVisit))
      .pop()
      ?.referralReasons.includes(reason),
  );
}
