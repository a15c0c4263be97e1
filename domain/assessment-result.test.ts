import { evaluateAssessment, getDisplayStatus, getRequiredUrgency } from './assessment-result';

const HEALTHY = {
  ageMonths: 20,
  muacMm: 140,
  missingMuacReason: null,
  oedema: false,
  dangerSigns: [],
};
const TOO_THIN = { muacMm: null, missingMuacReason: 'tooThin' };
const NOT_MEASURED = { muacMm: null, missingMuacReason: 'cannotMeasure' };
const DANGER_SIGN = { dangerSigns: ['convulsions'] };
const NEXT_VISITS = { urgent: '2026-06-03', routine: '2026-06-15', none: '2026-07-01' };

function buildZScores({ weightForHeight = 0, weightForAge = 0, heightForAge = 0 }) {
  return {
    weightForHeight: { value: weightForHeight, isFlagged: false },
    weightForAge: { value: weightForAge, isFlagged: false },
    heightForAge: { value: heightForAge, isFlagged: false },
  };
}

function summarizeResult(findings, zScores = null) {
  const result = evaluateAssessment({ ...HEALTHY, ...findings }, '2026-06-01', zScores);
  return [
    getDisplayStatus(result),
    getRequiredUrgency(result.referralReasons) ?? 'none',
    result.nextVisit,
  ];
}

test.each([
  ['MUAC 140', 'green', 'none', {}],
  ['MUAC 120', 'yellow', 'routine', { muacMm: 120 }],
  ['MUAC 112', 'red', 'urgent', { muacMm: 112 }],
  ['oedema', 'red', 'urgent', { oedema: true }],
  ['an arm too thin for the tape', 'red', 'urgent', TOO_THIN],
  ['no measurement', 'refer', 'routine', NOT_MEASURED],
  ['no measurement with oedema', 'red', 'urgent', { ...NOT_MEASURED, oedema: true }],
  ['no measurement with a danger sign', 'refer', 'urgent', { ...NOT_MEASURED, ...DANGER_SIGN }],
  ['a danger sign with a green MUAC', 'refer', 'urgent', DANGER_SIGN],
  ['a danger sign with a yellow MUAC', 'refer', 'urgent', { ...DANGER_SIGN, muacMm: 120 }],
  ['a danger sign with a red MUAC', 'red', 'urgent', { ...DANGER_SIGN, muacMm: 110 }],
  ['age 4 months', 'refer', 'routine', { ageMonths: 4 }],
  ['age 60 months', 'refer', 'routine', { ageMonths: 60 }],
  ['oedema at 4 months', 'refer', 'urgent', { ageMonths: 4, oedema: true }],
  ['an arm too thin at 4 months', 'refer', 'urgent', { ...TOO_THIN, ageMonths: 4 }],
])('%s shows %s with urgency %s', (_title, displayStatus, urgency, findings) => {
  expect(summarizeResult(findings)).toEqual([displayStatus, urgency, NEXT_VISITS[urgency]]);
});

test.each([
  [{ weightForHeight: -3.01 }, 'refer', 'urgent'],
  [{ weightForHeight: -3 }, 'refer', 'routine'],
  [{ weightForHeight: -2.01 }, 'refer', 'routine'],
  [{ weightForHeight: -2 }, 'green', 'none'],
  [{ weightForAge: -3.01 }, 'refer', 'routine'],
  [{ weightForAge: -3 }, 'green', 'none'],
  [{ heightForAge: -4 }, 'green', 'none'],
])('a green MUAC with z-scores %j shows %s with urgency %s', (scores, displayStatus, urgency) => {
  expect(summarizeResult({}, buildZScores(scores))).toEqual([
    displayStatus,
    urgency,
    NEXT_VISITS[urgency],
  ]);
});

test.each([112, 120])('normal z-scores do not change the result of MUAC %i', (muacMm) => {
  expect(summarizeResult({ muacMm }, buildZScores({}))).toEqual(summarizeResult({ muacMm }));
});

test('the record keeps the MUAC colour when a danger sign hides it', () => {
  expect(evaluateAssessment({ ...HEALTHY, ...DANGER_SIGN }, '2026-06-01').status).toBe('green');
});

test('reasons are ordered most severe first', () => {
  const findings = { ...HEALTHY, ...DANGER_SIGN, muacMm: 120, oedema: true };
  expect(evaluateAssessment(findings, '2026-06-01').referralReasons).toEqual([
    'dangerSign',
    'oedema',
    'moderateMuac',
  ]);
});
