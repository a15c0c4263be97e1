export interface Point {
  x: number;
  y: number;
}

/** One word from text recognition, in pixels of the photo. */
export interface RecognizedWord {
  text: string;
  centerX: number;
  centerY: number;
  heightPx: number;
}

export interface TapeReading {
  /** Whole millimetres, within the MUAC input limits. */
  muacMm: number;
  /** From 0 to 1, derived from the geometry of the fit. */
  confidence: number;
}

export function getWordCenter(word: RecognizedWord): Point {
  return { x: word.centerX, y: word.centerY };
}

/** Returns the value of a word that consists of digits only, otherwise NaN. */
export function parseNumeral(word: RecognizedWord): number {
  return /^[1-9]\d{0,2}$/.test(word.text) ? Number(word.text) : NaN;
}
