import { classifyMuac } from './nutrition-status';
import { createPracticeValuesMm, gradePracticeReading } from './tape-practice';

test('every session has all three colours', () => {
  for (let sessionIndex = 0; sessionIndex < 100; sessionIndex += 1) {
    const colours = new Set(createPracticeValuesMm().map(classifyMuac));
    expect(colours).toEqual(new Set(['red', 'yellow', 'green']));
  }
});

test.each([
  [118, 118, 'correct'],
  [118, 119, 'close'],
  [118, 121, 'wrong'],
  [114, 115, 'wrongColour'],
])('a tape at %i read as %i is %s', (actualMm, readingMm, expected) => {
  expect(gradePracticeReading(actualMm, readingMm)).toBe(expected);
});
