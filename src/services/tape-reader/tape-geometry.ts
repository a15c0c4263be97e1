/**
 * Layout of the printable Kula tape, shared by the PDF script and the reader.
 * Lengths are in mm. `x` runs from the tip of the head; `y` runs downward from the centre line.
 */
export const KULA_TAPE = {
  length: 277,
  head: { width: 30, endX: 52 },
  tail: { width: 16, startX: 64 },
  mark: { x: 26, width: 2.6, tipY: 7.5, baseY: 9.8 },
  window: { startX: 12, endX: 40, halfHeight: 7.5 },
  slits: { positionsX: [8, 44], length: 17 },
  fiducials: [
    { text: 'ARM', x: 19.5, y: -12 },
    { text: 'HEN', x: 32.5, y: -12 },
    { text: 'YAK', x: 19.5, y: 12 },
    { text: 'CUP', x: 32.5, y: 12 },
  ],
  scale: { minimum: 55, maximum: 235, bandInnerY: 4.9, bandOuterY: 8 },
  numerals: { minimum: 60, maximum: 230, step: 5, height: 2.6, rowY: 2.3 },
} as const;

/** Thickness in mm of each stock that the tape is printed on. */
const STOCK_THICKNESS_MM = { paper: 0.1, laminated: 0.3 } as const;

export type TapeStock = keyof typeof STOCK_THICKNESS_MM;

/** The UNICEF tape S0145620: one row of whole centimetres. Lengths are in mm. */
export const STANDARD_TAPE = {
  numerals: { minimumCm: 6, maximumCm: 26, height: 3.8 },
  /** Distance after the mark at which the tail leaves the arm. */
  tailExitOffset: 10.7,
} as const;

/** The tape lies outside the arm, so its loop is 2π × the stock's thickness longer than the MUAC. */
export function calculateScaleX(valueMm: number, stock: TapeStock): number {
  return KULA_TAPE.mark.x + valueMm + 2 * Math.PI * STOCK_THICKNESS_MM[stock];
}

export function isKulaNumeral(valueMm: number): boolean {
  const { minimum, maximum, step } = KULA_TAPE.numerals;
  return valueMm >= minimum && valueMm <= maximum && valueMm % step === 0;
}

/** Tens are printed above the centre line and fives below it. */
export function getNumeralY(valueMm: number): number {
  return valueMm % 10 === 0 ? -KULA_TAPE.numerals.rowY : KULA_TAPE.numerals.rowY;
}
