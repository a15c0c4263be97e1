import { addCalendarDays, type CalendarDate } from './calendar-date';
import { isInRange, SCREENING_AGE_RANGE_MONTHS } from './limits';
import { classifyMuac, classifyNutritionStatus } from './nutrition-status';
import {
  type Assessment,
  type NutritionStatus,
  REFERRAL_REASONS,
  type ReferralReason,
  type Urgency,
} from './records';
import type { ZScore, ZScores } from './z-scores';

export type Findings = Pick<
  Assessment,
  'ageMonths' | 'muacMm' | 'missingMuacReason' | 'oedema' | 'dangerSigns'
>;

export type AssessmentResult = Pick<Assessment, 'status' | 'referralReasons' | 'nextVisit'>;

/** `refer` is shown as the referral symbol, with no colour. */
export type DisplayStatus = NutritionStatus | 'refer';

export const URGENT_REASONS: ReferralReason[] = [
  'dangerSign',
  'oedema',
  'tooThin',
  'severeMuac',
  'severeWasting',
];

const NEXT_VISIT_DAYS = { urgent: 2, routine: 14, none: 30 } as const;

/** Returns null when there is no reason to refer. */
export function getRequiredUrgency(referralReasons: ReferralReason[]): Urgency | null {
  if (referralReasons.length === 0) return null;
  return referralReasons.some((reason) => URGENT_REASONS.includes(reason)) ? 'urgent' : 'routine';
}

function isBelow(score: ZScore | null | undefined, threshold: number): boolean {
  return score ? score.value < threshold : false;
}

function findReferralReasons(findings: Findings, zScores: ZScores | null): ReferralReason[] {
  const isInAgeRange = isInRange(findings.ageMonths, SCREENING_AGE_RANGE_MONTHS);
  const muacColor = isInAgeRange && findings.muacMm !== null ? classifyMuac(findings.muacMm) : null;
  const isSeverelyWasted = isBelow(zScores?.weightForHeight, -3);

  const conditions: Record<ReferralReason, boolean> = {
    dangerSign: findings.dangerSigns.length > 0,
    oedema: findings.oedema,
    tooThin: findings.missingMuacReason === 'tooThin',
    severeMuac: muacColor === 'red',
    severeWasting: isSeverelyWasted,
    moderateMuac: muacColor === 'yellow',
    moderateWasting: !isSeverelyWasted && isBelow(zScores?.weightForHeight, -2),
    severeUnderweight: isBelow(zScores?.weightForAge, -3),
    outsideAgeRange: !isInAgeRange,
    cannotMeasure: findings.missingMuacReason === 'cannotMeasure',
  };
  return REFERRAL_REASONS.filter((reason) => conditions[reason]);
}

/**
 * Applies every clinical rule to one visit. `referralReasons` is ordered most severe first.
 * `zScores` is null when the programme has no growth standards. `carriedReasons` stand from an
 * earlier visit.
 */
export function evaluateAssessment(
  findings: Findings,
  assessmentDate: CalendarDate,
  zScores: ZScores | null = null,
  carriedReasons: ReferralReason[] = [],
): AssessmentResult {
  // An arm that is too thin for the tape is below every cut-off.
  const muacMm = findings.missingMuacReason === 'tooThin' ? 0 : findings.muacMm;
  const reasons = [...findReferralReasons(findings, zScores), ...carriedReasons];
  const referralReasons = REFERRAL_REASONS.filter((reason) => reasons.includes(reason));
  const dayCount = NEXT_VISIT_DAYS[getRequiredUrgency(referralReasons) ?? 'none'];
  return {
    status: classifyNutritionStatus({ ...findings, muacMm }),
    referralReasons,
    nextVisit: addCalendarDays(assessmentDate, dayCount),
  };
}

/**
 * Returns what lists and results show. A colour is never shown when it would understate the
 * referral: green with any reason to refer, or yellow with an urgent one.
 */
export function getDisplayStatus({
  status,
  referralReasons,
}: Pick<Assessment, 'status' | 'referralReasons'>): DisplayStatus {
  const urgency = getRequiredUrgency(referralReasons);
  if (status === 'red') return 'red';
  if (status === 'yellow' && urgency !== 'urgent') return 'yellow';
  if (status === 'green' && urgency === null) return 'green';
  return 'refer';
}
