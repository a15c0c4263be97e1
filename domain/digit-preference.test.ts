import { calculateDigitPreference } from './digit-preference';

test('rates nobody below 100 readings', () => {
  expect(calculateDigitPreference([99, 0, 0, 0, 0, 0, 0, 0, 0, 0])).toBeNull();
});

test.each([
  [[10, 10, 10, 10, 10, 10, 10, 10, 10, 10], 0, 'excellent'],
  [[18, 8, 8, 8, 8, 14, 9, 9, 9, 9], 10.5, 'good'],
  [[20, 8, 7, 8, 7, 20, 8, 7, 8, 7], 16.7, 'acceptable'],
  [[20, 0, 20, 0, 20, 0, 20, 0, 20, 0], 33.3, 'poor'],
  [[100, 0, 0, 0, 0, 0, 0, 0, 0, 0], 100, 'poor'],
])('digit counts %j score %d, which is %s', (counts, score, rating) => {
  expect(calculateDigitPreference(counts)).toEqual({ score: expect.closeTo(score, 1), rating });
});
