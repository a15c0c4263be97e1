import { MUAC_CUT_OFFS_MM } from './nutrition-status';

export const MINIMUM_CONFIDENCE = 0.8;
const CUT_OFF_MARGIN_MM = 3;

/** `value` is one tap on the number, `colour` one tap on the colour at the mark. */
export type ConfirmationKind = 'value' | 'colour';

/** Returns null when the reading is too uncertain to offer, so the worker retakes or types it. */
export function getConfirmationKind(reading: {
  muacMm: number;
  confidence: number;
}): ConfirmationKind | null {
  if (reading.confidence < MINIMUM_CONFIDENCE) return null;
  const isNearCutOff = Object.values(MUAC_CUT_OFFS_MM).some(
    (cutOffMm) =>
      reading.muacMm >= cutOffMm - CUT_OFF_MARGIN_MM &&
      reading.muacMm < cutOffMm + CUT_OFF_MARGIN_MM,
  );
  return isNearCutOff ? 'colour' : 'value';
}
