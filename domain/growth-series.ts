import { daysInYear, millisecondsInDay, monthsInYear } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import { getEffectiveAssessments } from './assessment-history';
import { calculateMeasurementAt, findLmsParameters, type LmsTable } from './growth-standards';
import type { Range } from './limits';
import type { Assessment, Child, Referral } from './records';

export const GROWTH_METRICS = ['muacMm', 'weightKg', 'heightCm'] as const;
export type GrowthMetric = (typeof GROWTH_METRICS)[number];

export const REFERENCE_Z_SCORES = [0, -2, -3] as const;

const DAYS_PER_MONTH = daysInYear / monthsInYear;
const CURVE_SEGMENT_COUNT = 40;

export interface GrowthPoint {
  assessment: Assessment;
  /** Fractional, so that two visits in one month are apart. */
  ageMonths: number;
  /** Null for a visit at which the arm was too thin or could not be measured. */
  value: number | null;
  isReferred: boolean;
}

export interface ReferenceCurve {
  zScore: (typeof REFERENCE_Z_SCORES)[number];
  points: { ageMonths: number; value: number }[];
}

export interface GrowthHistory {
  child: Pick<Child, 'birthDate'>;
  assessments: Assessment[];
  referrals: Pick<Referral, 'assessmentId'>[];
}

/** Oldest first. The MUAC series has every visit; the others only those with a value. */
export function buildGrowthSeries(
  { child, assessments, referrals }: GrowthHistory,
  metric: GrowthMetric,
): GrowthPoint[] {
  const birthTimeMs = parseISO(child.birthDate).getTime();
  // A correction keeps `takenAt`, so it inherits the referral of the assessment that it replaces.
  const referredIds = new Set(referrals.map(({ assessmentId }) => assessmentId));
  const referredTimes = new Set(
    assessments.filter(({ id }) => referredIds.has(id)).map(({ takenAt }) => takenAt),
  );

  return getEffectiveAssessments(assessments)
    .filter((assessment) => metric === 'muacMm' || assessment[metric] !== null)
    .map((assessment) => {
      const ageDays = (Date.parse(assessment.takenAt) - birthTimeMs) / millisecondsInDay;
      return {
        assessment,
        ageMonths: Math.max(0, ageDays / DAYS_PER_MONTH),
        value: assessment[metric],
        isReferred: referredTimes.has(assessment.takenAt),
      };
    });
}

/** Samples the median, −2 and −3 curves of an age table, where it covers `ageRangeMonths`. */
export function buildReferenceCurves(table: LmsTable, ageRangeMonths: Range): ReferenceCurve[] {
  const stepMonths = (ageRangeMonths.max - ageRangeMonths.min) / CURVE_SEGMENT_COUNT;
  const samples = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const ageMonths = ageRangeMonths.min + index * stepMonths;
    const parameters = findLmsParameters(table, ageMonths * DAYS_PER_MONTH);
    return parameters ? [{ ageMonths, parameters }] : [];
  }).flat();
  if (samples.length === 0) return [];

  return REFERENCE_Z_SCORES.map((zScore) => ({
    zScore,
    points: samples.map(({ ageMonths, parameters }) => ({
      ageMonths,
      value: calculateMeasurementAt(parameters, zScore),
    })),
  }));
}
