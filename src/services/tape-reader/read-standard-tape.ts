import { createReading } from './reading-confidence';
import {
  findLargestGroup,
  fitTapeFrame,
  listPairs,
  measureDistance,
  type PointMatch,
} from './tape-frame';
import { STANDARD_TAPE } from './tape-geometry';
import {
  getWordCenter,
  parseNumeral,
  type Point,
  type RecognizedWord,
  type TapeReading,
} from './tape-reading';
import { fitWrappedTape } from './wrapped-tape-fit';

/** `printed.x` is the numeral's value in mm. */
interface Numeral extends PointMatch {
  heightPx: number;
}

/** Bounds on the spacing of two numerals, relative to what their values and heights predict. */
const SPACING_RATIO = { minimum: 0.55, maximum: 1.4 };
const RUN_TOLERANCE_MM = 3;
/** Numerals of one run differ in height by at most this share. */
const HEIGHT_TOLERANCE = 0.25;
/** The free end of the tail bends, so numerals further than this from the mark are ignored. */
const NUMERAL_REACH_MM = 45;
/** The tail is only roughly straight, so the error grows with the gap to the nearest numeral. */
const ERROR_PER_GAP_MM = 0.06;
/** The arrows are beside the tail; a tap further from its centre line is not on the mark. */
const TAP_REACH_MM = 15;

function listNumerals(words: RecognizedWord[]): Numeral[] {
  const { minimumCm, maximumCm } = STANDARD_TAPE.numerals;
  return words.flatMap((word) => {
    const valueCm = parseNumeral(word);
    return valueCm >= minimumCm && valueCm <= maximumCm
      ? { photo: getWordCenter(word), printed: { x: valueCm * 10, y: 0 }, heightPx: word.heightPx }
      : [];
  });
}

function calculateSpacingRatio([first, second]: [Numeral, Numeral]): number {
  const pixelsPerMm = (first.heightPx + second.heightPx) / 2 / STANDARD_TAPE.numerals.height;
  const expectedSpacingPx = measureDistance(first.printed, second.printed) * pixelsPerMm;
  return measureDistance(first.photo, second.photo) / expectedSpacingPx;
}

function hasPlausibleSpacing(pair: [Numeral, Numeral]): boolean {
  const ratio = calculateSpacingRatio(pair);
  return ratio >= SPACING_RATIO.minimum && ratio <= SPACING_RATIO.maximum;
}

/** Returns the longest run of numerals whose spacing agrees with their values. */
function findNumeralRun(numerals: Numeral[]): Numeral[] {
  return findLargestGroup(
    listPairs(numerals)
      .filter(hasPlausibleSpacing)
      .map((pair) => {
        const frame = fitTapeFrame(pair);
        return numerals.filter(
          ({ photo, printed, heightPx }) =>
            measureDistance(frame(photo), printed) <= RUN_TOLERANCE_MM &&
            Math.abs(heightPx / pair[0].heightPx - 1) <= HEIGHT_TOLERANCE,
        );
      }),
  );
}

/** Whether the words include two centimetre numerals, so that a tap on the mark can give a reading. */
export function hasStandardNumerals(recognizedWords: RecognizedWord[]): boolean {
  return listPairs(listNumerals(recognizedWords)).some(hasPlausibleSpacing);
}

/**
 * Reads a standard tape from the words of one photo and the point, in the same pixels, at which
 * the worker tapped its mark. Returns null when they give no reading.
 */
export function readStandardTape(
  recognizedWords: RecognizedWord[],
  markPoint: Point,
): TapeReading | null {
  const fullRun = findNumeralRun(listNumerals(recognizedWords));
  const roughMuacMm = fitTapeFrame(fullRun)(markPoint).x;
  const run = fullRun.filter(
    ({ printed }) => Math.abs(printed.x - roughMuacMm) <= NUMERAL_REACH_MM,
  );
  // The fit would explain one misread numeral at the end of a run by a steeper view.
  if (listPairs(run).some((pair) => calculateSpacingRatio(pair) > SPACING_RATIO.maximum))
    return null;

  const frame = fitTapeFrame(run);
  const mark = frame(markPoint);
  if (!(Math.abs(mark.y) <= TAP_REACH_MM)) return null;

  const fit = fitWrappedTape({
    headLandmarks: [{ observed: { x: 0, y: mark.y }, printed: { x: 0, y: 0 } }],
    tailLandmarks: run.map(({ photo, printed }) => {
      const { x, y } = frame(photo);
      return { observed: { x: x - mark.x, y }, valueMm: printed.x, printedY: 0 };
    }),
    initialMuacMm: mark.x,
    tailExitOffset: STANDARD_TAPE.tailExitOffset,
    headNoiseMm: 0.5,
    // The tap can be anywhere between the two arrows.
    slipMm: 6,
  });
  if (!fit) return null;

  const standardErrorMm = Math.hypot(fit.standardErrorMm, ERROR_PER_GAP_MM * fit.nearestNumeralMm);
  return createReading({ ...fit, standardErrorMm }, { toleranceMm: 1.5 });
}
