import { classifyNutritionStatus } from './nutrition-status';

test.each([
  [70, 'red'],
  [114, 'red'],
  [115, 'yellow'],
  [124, 'yellow'],
  [125, 'green'],
  [250, 'green'],
])('MUAC %i mm is %s', (muacMm, expectedStatus) => {
  expect(classifyNutritionStatus({ ageMonths: 20, muacMm, oedema: false })).toBe(expectedStatus);
});

test.each([130, null])('oedema is red with MUAC %s', (muacMm) => {
  expect(classifyNutritionStatus({ ageMonths: 20, muacMm, oedema: true })).toBe('red');
});

test.each([
  [5, null],
  [6, 'red'],
  [59, 'red'],
  [60, null],
])('at %i months, MUAC 110 mm has status %s', (ageMonths, expectedStatus) => {
  expect(classifyNutritionStatus({ ageMonths, muacMm: 110, oedema: false })).toBe(expectedStatus);
});

test.each([null, NaN, 300])('MUAC %s has no colour', (muacMm) => {
  expect(classifyNutritionStatus({ ageMonths: 20, muacMm, oedema: false })).toBeNull();
});
