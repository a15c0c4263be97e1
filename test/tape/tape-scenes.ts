import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  type Point,
  readKulaTape,
  readStandardTape,
  type RecognizedWord,
  type TapeReading,
} from '@/services/tape-reader';

/** The words that Tesseract recognised in one synthetic 960 × 720 photo. */
export interface TapeScene {
  id: string;
  difficulty: 'normal' | 'hard';
  /** Null when the reader must refuse the scene. */
  expectedMm: number | null;
  recognizedWords: RecognizedWord[];
  /** The worker's tap. Only scenes of a standard tape have one. */
  markPoint?: Point;
}

function loadScenes(fileName: string): TapeScene[] {
  const lines = readFileSync(join(__dirname, fileName), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as TapeScene);
}

export const KULA_SCENES = loadScenes('scenes-kula-tape.jsonl');
export const STANDARD_SCENES = loadScenes('scenes-standard-tape.jsonl');

export function readScene({ recognizedWords, markPoint }: TapeScene): TapeReading | null {
  return markPoint ? readStandardTape(recognizedWords, markPoint) : readKulaTape(recognizedWords);
}
