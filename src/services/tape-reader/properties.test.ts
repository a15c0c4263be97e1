import fc from 'fast-check';

import { hasStandardNumerals, readKulaTape, readStandardTape } from './index';
import { KULA_SCENES, readScene, STANDARD_SCENES } from '../../../test/tape/tape-scenes';

fc.configureGlobal({ seed: 115, numRuns: 300 });

const createNumber = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const createDigits = (max) => fc.integer({ min: 0, max }).map(String);

function transformScene(scene, { degrees = 0, scale = 1 }) {
  const cosine = scale * Math.cos((degrees * Math.PI) / 180);
  const sine = scale * Math.sin((degrees * Math.PI) / 180);
  const transformPoint = (x, y) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
  return {
    ...scene,
    markPoint: scene.markPoint && transformPoint(scene.markPoint.x, scene.markPoint.y),
    recognizedWords: scene.recognizedWords.map((word) => {
      const { x, y } = transformPoint(word.centerX, word.centerY);
      return { text: word.text, centerX: x, centerY: y, heightPx: word.heightPx * scale };
    }),
  };
}

/** Returns the error of a reading that the app would offer for confirmation, and otherwise 0. */
function measureAcceptedError(scene, recognizedWords) {
  const reading = readScene({ ...scene, recognizedWords });
  return reading?.confidence >= 0.8 ? Math.abs(reading.muacMm - scene.expectedMm) : 0;
}

describe.each([
  { tape: 'Kula', scenes: KULA_SCENES, toleranceMm: 2 },
  { tape: 'standard', scenes: STANDARD_SCENES, toleranceMm: 4 },
])('a reading of the $tape tape', ({ scenes, toleranceMm }) => {
  const anyScene = fc.constantFrom(...scenes);
  const readableScene = fc.constantFrom(...scenes.filter((scene) => scene.expectedMm !== null));

  it.each([90, 180, 270])('is unchanged in every scene by a rotation of %d degrees', (degrees) => {
    const rotatedScenes = scenes.map((scene) => transformScene(scene, { degrees }));

    expect(rotatedScenes.map(readScene)).toEqual(scenes.map(readScene));
  });

  it('is unchanged by any rotation and resolution', () => {
    const transform = fc.record({ degrees: createNumber(0, 360), scale: createNumber(0.25, 8) });
    fc.assert(
      fc.property(anyScene, transform, (scene, options) => {
        expect(readScene(transformScene(scene, options))).toEqual(readScene(scene));
      }),
    );
  });

  it('is accurate or refused when words are dropped', () => {
    fc.assert(
      fc.property(readableScene, fc.gen(), (scene, generate) => {
        const words = generate(fc.shuffledSubarray, scene.recognizedWords);

        expect(measureAcceptedError(scene, words)).toBeLessThanOrEqual(toleranceMm);
      }),
    );
  });

  it('is accurate or refused when one digit of up to three numerals is misread', () => {
    const misreadings = fc.array(fc.tuple(fc.nat(), fc.nat(), createDigits(9)), { maxLength: 3 });
    fc.assert(
      fc.property(readableScene, misreadings, (scene, changes) => {
        const words = scene.recognizedWords.map((word) => ({ ...word }));
        const numerals = words.filter((word) => /^\d+$/.test(word.text));
        fc.pre(numerals.length > 0);
        for (const [wordIndex, digitIndex, digit] of changes) {
          const word = numerals[wordIndex % numerals.length];
          word.text = [...word.text].with(digitIndex % word.text.length, digit).join('');
        }

        expect(measureAcceptedError(scene, words)).toBeLessThanOrEqual(toleranceMm);
      }),
    );
  });

  it('is accurate or refused amid stray text', () => {
    const strayWord = fc.record({
      text: fc.oneof(
        fc.string(),
        createDigits(30),
        createDigits(250),
        fc.constantFrom('ARM', 'PEN', 'CAP'),
      ),
      centerX: createNumber(0, 960),
      centerY: createNumber(0, 720),
      heightPx: createNumber(10, 80),
    });
    fc.assert(
      fc.property(readableScene, fc.array(strayWord, { maxLength: 12 }), (scene, strayWords) => {
        const words = [...strayWords, ...scene.recognizedWords];

        expect(measureAcceptedError(scene, words)).toBeLessThanOrEqual(toleranceMm);
      }),
    );
  });

  it('is null or within 70 to 250 mm whatever values the words hold', () => {
    const anyNumber = fc.oneof(fc.double(), fc.constantFrom(0, 400, NaN, Infinity));
    const corruption = fc.record(
      { text: createDigits(300), centerX: anyNumber, centerY: anyNumber, heightPx: anyNumber },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(anyScene, fc.array(corruption, { maxLength: 20 }), (scene, corruptions) => {
        const recognizedWords = scene.recognizedWords.map((word, index) => ({
          ...word,
          ...corruptions[index],
        }));

        const reading = readScene({ ...scene, recognizedWords });

        expect(reading === null || (reading.muacMm >= 70 && reading.muacMm <= 250)).toBe(true);
      }),
    );
  });
});

describe('a tap on a standard tape', () => {
  const [scene] = STANDARD_SCENES;
  // The photo has 13 px to the millimetre, and its tape is rolled by 13 degrees.
  const moveTapAcrossTape = (distanceMm) => ({
    x: scene.markPoint.x + distanceMm * 13 * Math.sin(0.23),
    y: scene.markPoint.y + distanceMm * 13 * Math.cos(0.23),
  });

  it.each([-10, 10])('gives the reading from an arrow %d mm off the centre line', (distanceMm) => {
    const reading = readStandardTape(scene.recognizedWords, moveTapAcrossTape(distanceMm));

    expect(Math.abs(reading.muacMm - scene.expectedMm)).toBeLessThanOrEqual(1.5);
  });

  it('gives no reading away from the tape', () => {
    expect(readStandardTape(scene.recognizedWords, moveTapAcrossTape(25))).toBeNull();
  });
});

describe('telling the tapes apart', () => {
  it('reads no standard tape as a Kula tape', () => {
    expect(STANDARD_SCENES.filter((scene) => readKulaTape(scene.recognizedWords))).toEqual([]);
  });

  it('finds centimetre numerals in every standard scene that can be read', () => {
    const scenes = STANDARD_SCENES.filter(readScene);

    expect(scenes.filter((scene) => !hasStandardNumerals(scene.recognizedWords))).toEqual([]);
  });

  it('reads no Kula tape with confidence as a standard tape', () => {
    const readings = KULA_SCENES.map((scene) =>
      readStandardTape(scene.recognizedWords, { x: 480, y: 360 }),
    );

    expect(readings.filter((reading) => reading?.confidence >= 0.8)).toEqual([]);
  });
});
