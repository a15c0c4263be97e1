import { buildAssessment, buildChild, buildReferral } from '../test/factories/records';
import { compareVisits, countVisits, createVisitPlanner, isInCare } from './visits';

const buildAssessmentOn = (date, findings = {}) =>
  buildAssessment({ takenAt: `${date}T12:00:00.000Z`, ...findings });
const buildReferralFor = (assessment, overrides = {}) =>
  buildReferral({ assessmentId: assessment.id, createdAt: assessment.takenAt, ...overrides });
const planVisit = (today, assessments, referrals = []) =>
  createVisitPlanner(today)({ assessments, referrals });

const green = buildAssessmentOn('2026-06-15');
const red = buildAssessmentOn('2026-06-15', { muacMm: 112 });
const yellow = buildAssessmentOn('2026-06-15', { muacMm: 120 });
const routineReferral = buildReferralFor(yellow, { urgency: 'routine', dueBy: '2026-06-22' });

describe('a follow-up due on 15 July', () => {
  it.each([
    ['2026-07-07', undefined],
    ['2026-07-08', 'thisWeek'],
    ['2026-07-15', 'today'],
    ['2026-07-16', 'overdue'],
  ])('on %s is in the group %s', (today, expectedGroup) => {
    expect(planVisit(today, [green])?.group).toBe(expectedGroup);
  });
});

it('lists a child who was never assessed under this week', () => {
  expect(planVisit('2026-06-15', [])).toMatchObject({
    group: 'thisWeek',
    reason: 'firstAssessment',
  });
});

describe('a child with a reason to refer', () => {
  it.each([
    ['red', red],
    ['yellow', yellow],
    ['green with a danger sign', buildAssessmentOn('2026-06-15', { dangerSigns: ['convulsions'] })],
    ['older than 59 months', buildAssessmentOn('2026-06-15', { ageMonths: 60 })],
  ])('needs a referral when %s and not referred', (_description, assessment) => {
    expect(planVisit('2026-09-01', [assessment])).toMatchObject({
      group: 'needsReferral',
      assessmentId: assessment.id,
    });
  });

  it('needs none once the assessment is corrected to green', () => {
    expect(
      planVisit('2026-06-15', [red, buildAssessmentOn('2026-06-15', { replacesId: red.id })]),
    ).toBeNull();
  });

  it('needs a new referral when a referred yellow is corrected to red', () => {
    const correction = buildAssessmentOn('2026-06-15', { muacMm: 110, replacesId: yellow.id });
    expect(planVisit('2026-06-15', [yellow, correction], [routineReferral]).group).toBe(
      'needsReferral',
    );
  });

  it('needs no new referral while in treatment for the same reason', () => {
    const assessments = [red, buildAssessmentOn('2026-06-17', { muacMm: 113 })];
    const referral = buildReferralFor(red, { outcome: 'attended' });
    expect(planVisit('2026-06-19', assessments, [referral]).group).toBe('today');
  });

  it.each([
    ['oedema', { oedema: true }],
    ['a danger sign', { dangerSigns: ['cannotFeed'] }],
  ])('needs a new referral when %s appears during treatment', (_description, findings) => {
    const assessments = [red, buildAssessmentOn('2026-06-17', { muacMm: 113, ...findings })];
    const referral = buildReferralFor(red, { outcome: 'attended' });
    expect(planVisit('2026-06-17', assessments, [referral]).group).toBe('needsReferral');
  });

  it('needs a new referral when still red after a missed one', () => {
    const assessments = [red, buildAssessmentOn('2026-06-18', { muacMm: 112 })];
    expect(planVisit('2026-06-18', assessments, [buildReferralFor(red)]).group).toBe(
      'needsReferral',
    );
  });

  it('needs a new referral when red again after improving to yellow', () => {
    const improved = buildAssessmentOn('2026-07-15', { muacMm: 121 });
    const assessments = [red, improved, buildAssessmentOn('2026-08-15', { muacMm: 112 })];
    const referral = buildReferralFor(red, { outcome: 'attended' });
    expect(planVisit('2026-08-15', assessments, [referral]).group).toBe('needsReferral');
  });

  it('needs no new referral after improving to yellow in treatment', () => {
    const assessments = [red, buildAssessmentOn('2026-07-15', { muacMm: 121 })];
    expect(
      planVisit('2026-07-15', assessments, [buildReferralFor(red, { outcome: 'attended' })]),
    ).toBeNull();
  });

  it('needs a new referral when yellow after attending as an infant', () => {
    const infant = buildAssessmentOn('2026-06-15', { ageMonths: 4 });
    const assessments = [infant, buildAssessmentOn('2026-08-15', { ageMonths: 6, muacMm: 118 })];
    const referral = buildReferralFor(infant, { urgency: 'routine', outcome: 'attended' });
    expect(planVisit('2026-08-15', assessments, [referral]).group).toBe('needsReferral');
  });

  it('needs a new referral after a relapse', () => {
    const assessments = [
      red,
      buildAssessmentOn('2026-07-15'),
      buildAssessmentOn('2026-08-15', { muacMm: 112 }),
    ];
    const referral = buildReferralFor(red, { outcome: 'attended' });
    expect(planVisit('2026-08-15', assessments, [referral]).group).toBe('needsReferral');
  });
});

describe('an urgent referral', () => {
  it.each([
    ['2026-06-15', 'referralOpen'],
    ['2026-08-01', 'referralMissed'],
  ])('is urgent on %s with the reason %s', (today, reason) => {
    expect(planVisit(today, [red], [buildReferralFor(red)])).toMatchObject({
      group: 'urgent',
      reason,
    });
  });

  it('is superseded by a newer referral', () => {
    const newer = buildReferralFor(red, {
      createdAt: '2026-06-16T12:00:00.000Z',
      outcome: 'attended',
    });
    expect(planVisit('2026-06-17', [red], [newer, buildReferralFor(red)]).reason).toBe('followUp');
  });
});

describe('a routine referral', () => {
  it('adds no visit while it is open', () => {
    expect(planVisit('2026-06-16', [yellow], [routineReferral])).toBeNull();
  });

  it('brings the visit forward to the day after dueBy once missed', () => {
    expect(planVisit('2026-06-23', [yellow], [routineReferral])).toMatchObject({
      group: 'today',
      reason: 'referralMissed',
    });
  });

  it('returns to the follow-up date once the worker records the outcome', () => {
    const referral = { ...routineReferral, outcome: 'missed' };
    expect(planVisit('2026-06-23', [yellow], [referral]).dueDate).toBe('2026-06-29');
  });

  it('asks for a visit today when its SMS failed', () => {
    const referral = { ...routineReferral, smsState: 'failed' };
    expect(planVisit('2026-06-16', [yellow], [referral])).toMatchObject({
      group: 'today',
      reason: 'smsFailed',
    });
  });
});

describe('a list of visits', () => {
  const today = '2026-07-15';
  const visits = [
    planVisit(today, []),
    planVisit(today, [buildAssessmentOn('2026-06-17')]),
    planVisit(today, [green]),
    planVisit(today, [buildAssessmentOn('2026-06-01')]),
    planVisit(today, [red], [buildReferralFor(red)]),
    planVisit(today, [buildAssessmentOn(today, { muacMm: 112 })]),
  ];

  it('is ordered by group and then by date', () => {
    expect([...visits].sort(compareVisits)).toEqual([...visits].reverse());
  });

  it('counts a late urgent visit as overdue too', () => {
    expect(countVisits(visits, today)).toEqual({
      byGroup: { needsReferral: 1, urgent: 1, overdue: 1, today: 1, thisWeek: 2 },
      dueCount: 4,
      overdueCount: 2,
    });
  });
});

it.each([
  [{}, true],
  [{ deleted: true }, false],
  [{ careExitReason: 'died' }, false],
])('isInCare of a child with %j is %s', (overrides, expected) => {
  expect(isInCare(buildChild(overrides))).toBe(expected);
});
