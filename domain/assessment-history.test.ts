import {
  findConflictingMuac,
  findMuacDecline,
  getEffectiveAssessments,
} from './assessment-history';
import { buildAssessment } from '../test/factories/records';

const buildAssessmentOn = (date, muacMm, overrides = {}) =>
  buildAssessment({ takenAt: new Date(`${date}T12:00`).toISOString(), muacMm, ...overrides });

describe('getEffectiveAssessments', () => {
  test('orders assessments oldest first', () => {
    const [first, second] = [
      buildAssessmentOn('2026-05-01', 130),
      buildAssessmentOn('2026-06-01', 131),
    ];
    expect(getEffectiveAssessments([second, first])).toEqual([first, second]);
  });

  test('keeps only the last of a chain of corrections', () => {
    const original = buildAssessmentOn('2026-06-01', 112);
    const first = buildAssessmentOn('2026-06-01', 121, { replacesId: original.id });
    const second = buildAssessmentOn('2026-06-01', 132, { replacesId: first.id });
    expect(getEffectiveAssessments([original, first, second])).toEqual([second]);
  });
});

describe('findConflictingMuac', () => {
  const previous = buildAssessmentOn('2026-06-01', 140);

  test.each([
    [119, '2026-06-15', 140],
    [161, '2026-06-15', 140],
    [120, '2026-06-15', null],
    [119, '2026-06-16', null],
  ])('%i mm on %s after 140 mm on 2026-06-01 returns %s', (muacMm, date, expectedMm) => {
    expect(findConflictingMuac(muacMm, date, [previous])).toBe(expectedMm);
  });

  test('ignores the assessment being corrected', () => {
    expect(findConflictingMuac(110, '2026-06-01', [previous], previous.id)).toBeNull();
  });
});

describe('findMuacDecline', () => {
  const previous = buildAssessmentOn('2026-03-01', 145);

  test.each([
    [135, '2026-05-30', 10],
    [136, '2026-05-30', null],
    [135, '2026-05-31', null],
    [120, '2026-04-01', null],
  ])('%i mm on %s after 145 mm on 2026-03-01 returns %s', (muacMm, date, expectedMm) => {
    const current = buildAssessmentOn(date, muacMm);
    expect(findMuacDecline(current, [previous, current])).toBe(expectedMm);
  });

  test('adds up a decline over several visits', () => {
    const current = buildAssessmentOn('2026-05-01', 134);
    expect(
      findMuacDecline(current, [previous, buildAssessmentOn('2026-04-01', 139), current]),
    ).toBe(11);
  });

  test('ignores a replaced assessment', () => {
    const correction = buildAssessmentOn('2026-03-01', 135, { replacesId: previous.id });
    const current = buildAssessmentOn('2026-04-01', 134);
    expect(findMuacDecline(current, [previous, correction, current])).toBeNull();
  });
});
