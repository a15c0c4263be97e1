import { calculateZScores, hasFlaggedScore } from './z-scores';

/** With l = 1, z = (measurement / m − 1) / s. */
function buildTables(firstKey, medians, { l = 1, s = 0.1 } = {}) {
  const table = { firstKey, l: medians.map(() => l), m: medians, s: medians.map(() => s) };
  return { F: table, M: { ...table, m: medians.map((median) => median * 2) } };
}

const fillAges = (median) => Array(1900).fill(median);

const STANDARDS = {
  weightForAge: buildTables(0, fillAges(10)),
  heightForAge: buildTables(0, fillAges(80), { s: 0.0125 }),
  weightForLength: buildTables(799, [8, 10, 12]),
  weightForHeight: buildTables(799, [12.5, 12.5, 12.5]),
};

const BODY = { sex: 'F', ageDays: 730, weightKg: 10, heightCm: 80, oedema: false };

const calculateScores = (overrides, standards = STANDARDS) =>
  calculateZScores({ ...BODY, ...overrides }, standards);

test('the tables of the child’s sex apply', () => {
  expect(calculateScores({ sex: 'M', weightKg: 22 }).weightForAge.value).toBe(1);
});

test.each([
  [730, 0],
  [731, -2],
])(
  'on day %i weight-for-height is %d, as the table changes on day 731',
  (ageDays, expectedValue) => {
    expect(calculateScores({ ageDays }).weightForHeight.value).toBe(expectedValue);
  },
);

test.each([
  ['standing', 730, 0.7],
  ['lying', 730, 0],
  ['lying', 731, -0.7],
  ['standing', 731, 0],
  ['standing', 274, 0.7],
  ['standing', 273, 0],
  [undefined, 731, 0],
])('position %s on day %i adjusts the height by %d cm', (position, ageDays, expectedCm) => {
  expect(calculateScores({ position, ageDays }).heightForAge.value).toBe(expectedCm);
});

test('parameters are interpolated between height rows', () => {
  expect(calculateScores({ heightCm: 80.05, weightKg: 11 }).weightForHeight.value).toBe(0);
});

test.each([
  [79.89, false],
  [79.9, true],
  [80.1, true],
  [80.11, false],
])('at %d cm, in a table of 79.9 to 80.1 cm, a score exists: %s', (heightCm, isExpected) => {
  expect(calculateScores({ heightCm }).weightForHeight !== null).toBe(isExpected);
});

test.each([
  [1826, true],
  [1827, false],
  [-1, false],
])('on day %i scores exist: %s', (ageDays, isExpected) => {
  expect(Object.values(calculateScores({ ageDays })).map(Boolean)).toEqual(
    Array(3).fill(isExpected),
  );
});

describe('with a skewed distribution', () => {
  // With l = −1 and s = 0.1 the curve of z is m / (1 − z / 10).
  const skewedTables = buildTables(0, fillAges(56), { l: -1 });
  const standards = { ...STANDARDS, weightForAge: skewedTables, heightForAge: skewedTables };

  test('weight above +3 is measured in units of the distance from +2 to +3', () => {
    expect(calculateScores({ weightKg: 90 }, standards).weightForAge.value).toBe(4);
  });

  test('weight below −3 is measured in units of the distance from −3 to −2', () => {
    const weightKg = 2 * (56 / 1.3) - 56 / 1.2;
    expect(calculateScores({ weightKg }, standards).weightForAge.value).toBe(-4);
  });

  test('height-for-age has no restricted tail', () => {
    expect(calculateScores({ heightCm: 112 }, standards).heightForAge.value).toBe(5);
  });
});

test('oedema leaves only height-for-age', () => {
  expect(calculateScores({ oedema: true })).toEqual({
    weightForAge: null,
    heightForAge: { value: 0, isFlagged: false },
    weightForHeight: null,
  });
});

test.each([
  [{ weightKg: 15, heightCm: null }, false],
  [{ weightKg: 15.1, heightCm: null }, true],
  [{ weightKg: 4, heightCm: null }, false],
  [{ weightKg: 3.9, heightCm: null }, true],
  [{ weightKg: 4.9 }, true],
  [{ weightKg: null, heightCm: 86.1 }, true],
])('measurements %j are flagged: %s', (measurements, isExpected) => {
  expect(hasFlaggedScore(calculateScores(measurements))).toBe(isExpected);
});
