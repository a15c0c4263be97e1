import fc from 'fast-check';

import { addCalendarDays } from './calendar-date';
import { calculateAgeMonths, estimateBirthDate } from './child-age';
import { classifyNutritionStatus } from './nutrition-status';

describe('calculateAgeMonths', () => {
  test.each([
    ['2026-02-01', '2026-08-01', 6],
    ['2026-02-01', '2026-07-31', 5],
    ['2026-08-31', '2026-08-31', 0],
    ['2027-08-29', '2028-02-28', 5],
    ['2026-08-31', '2027-02-28', 6],
    ['2024-02-29', '2025-02-28', 12],
    ['2021-03-15', '2026-03-14', 59],
    ['2021-03-15', '2026-03-15', 60],
  ])('born %s, on %s, is %i months', (birthDate, referenceDate, expectedMonths) => {
    expect(calculateAgeMonths(birthDate, referenceDate)).toBe(expectedMonths);
  });

  test('is not negative when the clock precedes the birth date', () => {
    expect(calculateAgeMonths('2025-03-01', '1970-01-01')).toBe(0);
  });
});

describe('estimateBirthDate', () => {
  test('is the inverse of calculateAgeMonths on every date', () => {
    const dayOffsets = fc.integer({ min: 0, max: 1500 });
    fc.assert(
      fc.property(dayOffsets, fc.integer({ min: 0, max: 72 }), (dayOffset, ageMonths) => {
        const date = addCalendarDays('2026-01-01', dayOffset);
        expect(calculateAgeMonths(estimateBirthDate(ageMonths, date), date)).toBe(ageMonths);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('an estimate of 6 months on the last day of a month is in the screening range', () => {
    const ageMonths = calculateAgeMonths(estimateBirthDate(6, '2026-08-31'), '2026-08-31');
    expect(classifyNutritionStatus({ ageMonths, muacMm: 112, oedema: false })).toBe('red');
  });

  test('a child with an estimated age grows older', () => {
    expect(calculateAgeMonths(estimateBirthDate(6, '2026-08-31'), '2026-10-31')).toBe(8);
  });
});
