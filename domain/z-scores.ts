import {
  calculateMeasurementAt,
  findLmsParameters,
  type GrowthStandards,
  type LmsParameters,
} from './growth-standards';
import { isInRange, type Range } from './limits';
import type { Sex } from './records';

export type MeasuringPosition = 'lying' | 'standing';

export interface BodyMeasurements {
  sex: Sex;
  ageDays: number;
  weightKg: number | null;
  heightCm: number | null;
  /** Omitted when it is unknown, or is the one that `getMeasuringPosition` prescribes. */
  position?: MeasuringPosition;
  oedema: boolean;
}

export interface ZScore {
  /** Rounded to two decimals. */
  value: number;
  /** WHO's flag for a biologically implausible value. */
  isFlagged: boolean;
}

export interface ZScores {
  weightForAge: ZScore | null;
  heightForAge: ZScore | null;
  /** Weight-for-length before two years. */
  weightForHeight: ZScore | null;
}

export const STANDARDS_AGE_RANGE_DAYS: Range = { min: 0, max: 1826 };
const FIRST_STANDING_DAY = 731;
/** Before nine months a recorded position of `standing` is treated as unknown. */
const FIRST_PLAUSIBLE_STANDING_DAY = 274;
const LYING_MINUS_STANDING_CM = 0.7;

const PLAUSIBLE_RANGES: Record<keyof ZScores, Range> = {
  weightForAge: { min: -6, max: 5 },
  heightForAge: { min: -6, max: 6 },
  weightForHeight: { min: -5, max: 5 },
};

export function getMeasuringPosition(ageDays: number): MeasuringPosition {
  return ageDays < FIRST_STANDING_DAY ? 'lying' : 'standing';
}

function adjustHeightCm({ heightCm, ageDays, position }: BodyMeasurements): number | null {
  if (heightCm === null || !position || position === getMeasuringPosition(ageDays)) return heightCm;
  if (position === 'lying') return heightCm - LYING_MINUS_STANDING_CM;
  return ageDays < FIRST_PLAUSIBLE_STANDING_DAY ? heightCm : heightCm + LYING_MINUS_STANDING_CM;
}

function applyLms(measurement: number, { l, m, s }: LmsParameters): number {
  return ((measurement / m) ** l - 1) / (l * s);
}

/** Beyond ±3, WHO measures weight in units of the distance between the ±2 and ±3 curves. */
function applyRestrictedLms(measurement: number, parameters: LmsParameters): number {
  const zScore = applyLms(measurement, parameters);
  if (Math.abs(zScore) <= 3) return zScore;
  const sign = Math.sign(zScore);
  const outer = calculateMeasurementAt(parameters, 3 * sign);
  const inner = calculateMeasurementAt(parameters, 2 * sign);
  return 3 * sign + (measurement - outer) / Math.abs(outer - inner);
}

function createZScore(
  indicator: keyof ZScores,
  measurement: number | null,
  parameters: LmsParameters | null,
): ZScore | null {
  if (measurement === null || parameters === null) return null;
  const applyFormula = indicator === 'heightForAge' ? applyLms : applyRestrictedLms;
  const value = Number(applyFormula(measurement, parameters).toFixed(2));
  return { value, isFlagged: !isInRange(value, PLAUSIBLE_RANGES[indicator]) };
}

/** Follows the method of WHO's Child Growth Standards. A score that is undefined there is null. */
export function calculateZScores(body: BodyMeasurements, standards: GrowthStandards): ZScores {
  const { sex, ageDays } = body;
  if (!isInRange(ageDays, STANDARDS_AGE_RANGE_DAYS)) {
    return { weightForAge: null, heightForAge: null, weightForHeight: null };
  }
  // Oedema is fluid, so the weight says nothing about tissue.
  const weightKg = body.oedema ? null : body.weightKg;
  const heightCm = adjustHeightCm(body);
  const heightTables =
    getMeasuringPosition(ageDays) === 'lying'
      ? standards.weightForLength
      : standards.weightForHeight;
  // Rounding removes the floating-point error that would put 110.0 cm past the last row.
  const heightParameters =
    heightCm === null
      ? null
      : findLmsParameters(heightTables[sex], Math.round(heightCm * 10_000) / 1000);

  return {
    weightForAge: createZScore(
      'weightForAge',
      weightKg,
      findLmsParameters(standards.weightForAge[sex], ageDays),
    ),
    heightForAge: createZScore(
      'heightForAge',
      heightCm,
      findLmsParameters(standards.heightForAge[sex], ageDays),
    ),
    weightForHeight: createZScore('weightForHeight', weightKg, heightParameters),
  };
}

export function hasFlaggedScore(zScores: ZScores): boolean {
  return Object.values<ZScore | null>({ ...zScores }).some((score) => score?.isFlagged);
}
