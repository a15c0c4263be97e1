export interface Range {
  min: number;
  max: number;
}

export const MUAC_RANGE_MM: Range = { min: 70, max: 250 };
export const WEIGHT_RANGE_KG: Range = { min: 0.5, max: 50 };
export const HEIGHT_RANGE_CM: Range = { min: 30, max: 150 };

/** The ages, in completed months, for which the MUAC cut-offs are defined. */
export const SCREENING_AGE_RANGE_MONTHS: Range = { min: 6, max: 59 };

export const MAX_NAME_LENGTH = 100;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
