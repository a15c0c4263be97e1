/** Below this count, random digits often score as a preference. */
export const MIN_RATED_READING_COUNT = 100;

export type DigitPreferenceRating = 'excellent' | 'good' | 'acceptable' | 'poor';

export interface DigitPreference {
  /** From 0, when all final digits are equally common, to 100, when only one occurs. */
  score: number;
  rating: DigitPreferenceRating;
}

function rateScore(score: number): DigitPreferenceRating {
  if (score < 8) return 'excellent';
  if (score < 12) return 'good';
  return score < 20 ? 'acceptable' : 'poor';
}

/**
 * Measures rounding of MUAC readings. `finalDigitCounts[d]` is the number of readings that end in
 * the digit `d`. Returns null for fewer than 100 readings.
 */
export function calculateDigitPreference(finalDigitCounts: number[]): DigitPreference | null {
  const readingCount = finalDigitCounts.reduce((sum, count) => sum + count, 0);
  if (readingCount < MIN_RATED_READING_COUNT) return null;
  const expectedCount = readingCount / 10;
  const chiSquared = finalDigitCounts.reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  const score = 100 * Math.sqrt(chiSquared / (9 * readingCount));
  return { score, rating: rateScore(score) };
}
