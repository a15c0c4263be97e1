import { buildAssessment, buildChild } from '../test/factories/records';
import { getDisplayStatus } from './assessment-result';
import { evaluateVisit, findRaisedAssessment } from './visit-result';

const buildAssessmentOn = (date, fields = {}) =>
  buildAssessment({ takenAt: `${date}T12:00:00.000Z`, ...fields });
const buildContext = (assessments, child = {}) => ({
  child: buildChild(child),
  assessments,
  growthStandards: null,
});

describe('a green MUAC after a weighing that found severe wasting', () => {
  const wasted = buildAssessmentOn('2026-06-15', {
    weightKg: 7,
    heightCm: 82,
    referralReasons: ['severeWasting'],
  });
  const evaluateVisitOn = (date, fields = {}, assessments = [wasted]) =>
    evaluateVisit(buildContext(assessments), buildAssessmentOn(date, fields), date);

  it.each([
    ['no weight', {}],
    ['a weight but no height', { weightKg: 7.2 }],
  ])('stays urgent with %s', (_description, fields) => {
    expect(evaluateVisitOn('2026-06-17', fields)).toMatchObject({
      referralReasons: ['severeWasting'],
      nextVisit: '2026-06-19',
    });
  });

  it('is green with a new weight and height', () => {
    expect(getDisplayStatus(evaluateVisitOn('2026-07-15', { weightKg: 10, heightCm: 82 }))).toBe(
      'green',
    );
  });

  it('is green when a later weighing was normal', () => {
    const recovered = buildAssessmentOn('2026-07-01', { weightKg: 10, heightCm: 82 });
    expect(getDisplayStatus(evaluateVisitOn('2026-07-15', {}, [wasted, recovered]))).toBe('green');
  });

  it('is green 61 days after the weighing, whatever the visits between carried', () => {
    const carried = buildAssessmentOn('2026-08-14', { referralReasons: ['severeWasting'] });
    expect(getDisplayStatus(evaluateVisitOn('2026-08-15', {}, [wasted, carried]))).toBe('green');
  });

  it('is green as a correction that removes the weight', () => {
    expect(getDisplayStatus(evaluateVisitOn('2026-06-15', { replacesId: wasted.id }))).toBe(
      'green',
    );
  });
});

describe('an edited birth date', () => {
  const findRaised = (fields, birthDate) =>
    findRaisedAssessment(
      buildContext([buildAssessmentOn('2026-06-15', fields)], { birthDate }),
      '2026-06-16',
    );

  it('turns an uncoloured 110 mm red when the child is 16 months, not 4', () => {
    expect(findRaised({ ageMonths: 4, muacMm: 110 }, '2025-02-01')).toMatchObject({
      ageMonths: 16,
      status: 'red',
      nextVisit: '2026-06-17',
    });
  });

  it('refers a green child who is 4 months, not 20', () => {
    expect(findRaised({}, '2026-02-01').referralReasons).toEqual(['outsideAgeRange']);
  });

  it('does not lower a red result', () => {
    expect(findRaised({ muacMm: 110 }, '2026-02-01')).toBeNull();
  });
});
