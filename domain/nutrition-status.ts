import { isInRange, MUAC_RANGE_MM, SCREENING_AGE_RANGE_MONTHS } from './limits';
import type { NutritionStatus } from './records';

/** The lowest MUAC of each band. Below `yellow` is red. */
export const MUAC_CUT_OFFS_MM = { yellow: 115, green: 125 } as const;

export interface NutritionStatusInput {
  ageMonths: number;
  muacMm: number | null;
  oedema: boolean;
}

/** Returns the tape's colour at `muacMm`, or null for NaN and values beyond the tape. */
export function classifyMuac(muacMm: number): NutritionStatus | null {
  if (muacMm < MUAC_CUT_OFFS_MM.yellow) return 'red';
  if (muacMm < MUAC_CUT_OFFS_MM.green) return 'yellow';
  return muacMm <= MUAC_RANGE_MM.max ? 'green' : null;
}

/** Returns null outside 6–59 months, and when there is neither oedema nor a MUAC. */
export function classifyNutritionStatus({
  ageMonths,
  muacMm,
  oedema,
}: NutritionStatusInput): NutritionStatus | null {
  if (!isInRange(ageMonths, SCREENING_AGE_RANGE_MONTHS)) return null;
  if (oedema) return 'red';
  return muacMm === null ? null : classifyMuac(muacMm);
}
