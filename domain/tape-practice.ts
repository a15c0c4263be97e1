import type { Range } from './limits';
import { classifyMuac, MUAC_CUT_OFFS_MM } from './nutrition-status';
import { shuffleItems } from './shuffle';

export type PracticeGrade = 'correct' | 'close' | 'wrong' | 'wrongColour';

const { yellow, green } = MUAC_CUT_OFFS_MM;

/** Every colour, and a value beside each cut-off, where a misreading matters most. */
const PRACTICE_RANGES_MM: Range[] = [
  { min: 96, max: yellow - 3 },
  { min: yellow - 2, max: yellow + 1 },
  { min: yellow + 2, max: green - 3 },
  { min: green - 2, max: green + 1 },
  { min: green + 2, max: 159 },
];

export function createPracticeValuesMm(): number[] {
  return shuffleItems(PRACTICE_RANGES_MM).map(
    ({ min, max }) => min + Math.floor(Math.random() * (max - min + 1)),
  );
}

export function gradePracticeReading(actualMm: number, readingMm: number): PracticeGrade {
  if (readingMm === actualMm) return 'correct';
  if (classifyMuac(readingMm) !== classifyMuac(actualMm)) return 'wrongColour';
  return Math.abs(readingMm - actualMm) === 1 ? 'close' : 'wrong';
}
