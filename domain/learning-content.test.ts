import { filterLibrary, findCaptionIndex, gradeQuiz } from './learning-content';
import { buildLibraryItem, buildModule, buildNarration } from '../test/factories/learning-content';

test.each([
  [[1, 1, 1, 1, 1], 100],
  [[1, 1, 1, 1, 0], 80],
  [[1, 1], 40],
  [[1, 1, 1, 0, 0, 1, 1], 60],
])('answers %j to five questions score %i', (answers, expected) => {
  expect(gradeQuiz(buildModule(), answers)).toBe(expected);
});

test('a score is rounded down', () => {
  expect(gradeQuiz({ quiz: buildModule().quiz.slice(0, 3) }, [1, 1, 0])).toBe(66);
});

test.each([
  [0, 0],
  [19.9, 0],
  [20, 1],
  [99, 2],
])('at %d seconds the caption index is %i', (positionSec, expected) => {
  expect(findCaptionIndex(buildNarration('a', 'A'), positionSec)).toBe(expected);
});

test.each([
  [8, 0],
  [9, 1],
])('a child of %i months is offered %i dishes meant from 9 months', (ageMonths, expected) => {
  const items = [buildLibraryItem({ minAgeMonths: 9 })];
  expect(filterLibrary(items, { season: 'bimodal-dry', ageMonths })).toHaveLength(expected);
});

test('cheaper dishes come first', () => {
  const items = [3, 1, 2].map((costLevel) => buildLibraryItem({ costLevel }));
  const costLevels = filterLibrary(items, { season: 'bimodal-dry' }).map((item) => item.costLevel);
  expect(costLevels).toEqual([1, 2, 3]);
});
