/** Positions on the A4 landscape sheet, in mm from its top left corner. */
export const SHEET = {
  width: 297,
  height: 210,
  margin: 10,
  tapeCentresY: [41, 75, 109],
  ruler: { x: 10, y: 130, length: 200 },
  /** ISO/IEC 7810 ID-1, the size of bank cards and most identity cards. */
  card: { x: 10, y: 146, width: 85.6, height: 54 },
  steps: { x: 100, y: 146, width: 44.5, gap: 3, pictureHeight: 31 },
} as const;

export const INK = {
  black: '#000000',
  white: '#FFFFFF',
  muted: '#4D483F',
  brand: '#303A8C',
  brandTint: '#E0E3F8',
  skin: '#8D5A3B',
  // Lighter than the app's red, so that the black ticks stay visible on it.
  red: '#E0312B',
  yellow: '#FFD21F',
  green: '#22B07D',
} as const;

export const POINTS_PER_MM = 72 / 25.4;
