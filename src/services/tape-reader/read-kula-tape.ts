import { createReading } from './reading-confidence';
import {
  findLargestGroup,
  fitTapeFrame,
  listPairs,
  measureDistance,
  type PointMatch,
  type TapeFrame,
} from './tape-frame';
import { getNumeralY, isKulaNumeral, KULA_TAPE } from './tape-geometry';
import { getWordCenter, parseNumeral, type RecognizedWord, type TapeReading } from './tape-reading';
import { fitWrappedTape, type TailLandmark } from './wrapped-tape-fit';

const FIDUCIAL_TOLERANCE_MM = 4;
const NUMERAL_REACH_MM = { along: 12.5, across: 7 };
const VOTE_TOLERANCE_MM = 3;
const WEIGHT_BY_FIDUCIAL_COUNT: Record<number, number> = { 2: 0.85, 3: 0.97 };

function countWrongCharacters(text: string, expectedText: string): number {
  if (text.length !== expectedText.length) return Infinity;
  return [...expectedText].filter((character, index) => character !== text[index]).length;
}

/**
 * Matches words to the fiducials, allowing one wrong character. Stray text can match too, so each
 * pair of candidates proposes a frame and the pair that most fiducials agree with wins.
 */
function matchFiducials(words: RecognizedWord[]): PointMatch[] {
  const candidatesByFiducial = KULA_TAPE.fiducials.map(({ text, x, y }) =>
    words
      .filter((word) => countWrongCharacters(word.text.toUpperCase(), text) <= 1)
      .map((word) => ({ photo: getWordCenter(word), printed: { x: x - KULA_TAPE.mark.x, y } })),
  );
  return findLargestGroup(
    listPairs(candidatesByFiducial.flat()).map((pair) => {
      const frame = fitTapeFrame(pair);
      const measureError = ({ photo, printed }: PointMatch): number =>
        measureDistance(frame(photo), printed);
      return candidatesByFiducial.flatMap((candidates) =>
        candidates
          .filter((candidate) => measureError(candidate) <= FIDUCIAL_TOLERANCE_MM)
          .sort((first, second) => measureError(first) - measureError(second))
          .slice(0, 1),
      );
    }),
  );
}

/** The reading that a numeral implies on a flat tape. */
function calculateVote(numeral: TailLandmark): number {
  return numeral.valueMm - numeral.observed.x;
}

/** Returns the largest group of numerals in the window whose votes agree. */
function findWindowNumerals(words: RecognizedWord[], frame: TapeFrame): TailLandmark[] {
  const numerals = words
    .map((word) => {
      const valueMm = parseNumeral(word);
      return { valueMm, observed: frame(getWordCenter(word)), printedY: getNumeralY(valueMm) };
    })
    .filter(
      ({ valueMm, observed }) =>
        isKulaNumeral(valueMm) &&
        Math.abs(observed.x) <= NUMERAL_REACH_MM.along &&
        Math.abs(observed.y) <= NUMERAL_REACH_MM.across,
    );
  return findLargestGroup(
    numerals.map((voter) =>
      numerals.filter(
        (numeral) => Math.abs(calculateVote(numeral) - calculateVote(voter)) <= VOTE_TOLERANCE_MM,
      ),
    ),
  );
}

/** Reads a Kula tape from the words of one photo. Returns null when the words give no reading. */
export function readKulaTape(recognizedWords: RecognizedWord[]): TapeReading | null {
  const fiducials = matchFiducials(recognizedWords);
  if (fiducials.length < 2) return null;

  const frame = fitTapeFrame(fiducials);
  const numerals = findWindowNumerals(recognizedWords, frame);
  if (!numerals[0]) return null;

  const fit = fitWrappedTape({
    headLandmarks: fiducials.map(({ photo, printed }) => ({ observed: frame(photo), printed })),
    tailLandmarks: numerals,
    initialMuacMm: calculateVote(numerals[0]),
    tailExitOffset: Infinity,
    headNoiseMm: 0.25,
    slipMm: 0.4,
  });
  return createReading(fit, {
    toleranceMm: 1,
    headWeight: WEIGHT_BY_FIDUCIAL_COUNT[fiducials.length],
  });
}
