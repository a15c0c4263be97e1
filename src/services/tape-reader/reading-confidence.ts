import { isInRange, MUAC_RANGE_MM } from '@domain/limits';

import type { TapeReading } from './tape-reading';
import type { WrappedTapeFit } from './wrapped-tape-fit';

/** Few numerals can agree by chance. Counts that are not listed have weight 1. */
const WEIGHT_BY_NUMERAL_COUNT: Record<number, number> = { 2: 0.7, 3: 0.95 };
const WEIGHT_PER_DROPPED_NUMERAL = 0.9;

/** P(|error| < toleranceMm) for a normal error; tanh approximates the error function to 0.02. */
function calculateProbabilityWithin(toleranceMm: number, standardErrorMm: number): number {
  return Math.tanh((0.85 * toleranceMm) / standardErrorMm);
}

/**
 * Rounds a fit to a reading, or returns null when it lies outside the MUAC input limits.
 * The confidence is the probability of an error under `toleranceMm`, reduced for scarce evidence.
 */
export function createReading(
  fit: WrappedTapeFit | null,
  { toleranceMm, headWeight = 1 }: { toleranceMm: number; headWeight?: number },
): TapeReading | null {
  if (!fit) return null;
  const muacMm = Math.round(fit.muacMm);
  const confidence =
    calculateProbabilityWithin(toleranceMm, fit.standardErrorMm) *
    (WEIGHT_BY_NUMERAL_COUNT[fit.numeralCount] ?? 1) *
    WEIGHT_PER_DROPPED_NUMERAL ** fit.droppedCount *
    headWeight;
  const isValid = isInRange(muacMm, MUAC_RANGE_MM) && confidence > 0;
  return isValid ? { muacMm, confidence: Math.round(confidence * 100) / 100 } : null;
}
