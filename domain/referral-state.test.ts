import { buildAssessment, buildReferral } from '../test/factories/records';
import { calculateDueBy, deriveReferralState } from './referral-state';

const LATER = '2026-06-29T09:00:00.000Z';
const origin = buildAssessment({ muacMm: 112 });
const referral = buildReferral({ assessmentId: origin.id, dueBy: '2026-06-16' });

it.each([
  ['urgent', '2027-01-01'],
  ['routine', '2027-01-07'],
])('an %s referral made on 31 December is due by %s', (urgency, expectedDate) => {
  expect(calculateDueBy(urgency, '2026-12-31')).toBe(expectedDate);
});

it.each([
  [null, '2026-06-16', 'open'],
  [null, '2026-06-17', 'missed'],
  ['missed', '2026-06-15', 'missed'],
  ['attended', '2026-06-30', 'attended'],
])('a referral due by 16 June with outcome %s is, on %s, %s', (outcome, today, expectedState) => {
  expect(deriveReferralState({ ...referral, outcome }, [origin], today)).toBe(expectedState);
});

describe('closing', () => {
  const isClosedBy = (...assessments) =>
    deriveReferralState(referral, [origin, ...assessments], '2026-06-30') === 'closed';

  it('takes precedence over the outcome', () => {
    const assessments = [origin, buildAssessment({ takenAt: LATER })];
    const attended = { ...referral, outcome: 'attended' };
    expect(deriveReferralState(attended, assessments, '2026-06-30')).toBe('closed');
  });

  it('follows a green correction of the original assessment', () => {
    expect(isClosedBy(buildAssessment({ replacesId: origin.id }))).toBe(true);
  });

  it.each([
    ['an earlier green', { takenAt: '2026-05-15T09:00:00.000Z' }],
    ['a later yellow', { takenAt: LATER, muacMm: 120 }],
    ['a later green with a danger sign', { takenAt: LATER, dangerSigns: ['convulsions'] }],
  ])('does not follow %s', (_description, overrides) => {
    expect(isClosedBy(buildAssessment(overrides))).toBe(false);
  });

  it('is undone when the green assessment is corrected to red', () => {
    const green = buildAssessment({ takenAt: LATER });
    const correction = buildAssessment({ takenAt: LATER, muacMm: 110, replacesId: green.id });
    expect(isClosedBy(green, correction)).toBe(false);
  });

  it.each([
    ['severeWasting', {}, 'missed'],
    ['severeWasting', { weightKg: 10 }, 'missed'],
    ['severeWasting', { weightKg: 10, heightCm: 80 }, 'closed'],
    ['severeUnderweight', {}, 'missed'],
    ['severeUnderweight', { weightKg: 10 }, 'closed'],
  ])('of a referral for %s by a green with %j leaves it %s', (reason, measurements, expected) => {
    const assessments = [
      { ...origin, status: 'green', referralReasons: [reason] },
      buildAssessment({ takenAt: LATER, ...measurements }),
    ];
    expect(deriveReferralState(referral, assessments, '2026-06-30')).toBe(expected);
  });
});
