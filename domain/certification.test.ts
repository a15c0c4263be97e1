import {
  EMPTY_CERTIFICATION_EVIDENCE,
  evaluateCertification,
  isPassingScore,
} from './certification';

const MODULES = [
  { id: 'arm', isCore: true },
  { id: 'oedema', isCore: true },
  { id: 'hygiene', isCore: false },
];

const evaluateEvidence = (evidence, now = '2026-06-15T12:00:00.000Z') =>
  evaluateCertification({ ...EMPTY_CERTIFICATION_EVIDENCE, ...evidence }, MODULES, new Date(now));

test.each([
  [79, false],
  [80, true],
])('a core module at %i percent passes: %s, even with a lower pass mark', (score, expected) => {
  expect(isPassingScore({ isCore: true, passMark: 70 }, score)).toBe(expected);
});

test('lists what a trainee still needs, without optional modules', () => {
  const evidence = { passedModuleIds: ['arm'], signedOffSkills: ['referral'], assessmentCount: 9 };

  expect(evaluateEvidence(evidence)).toEqual({
    level: 'trainee',
    awardState: 'none',
    remainingModuleIds: ['oedema'],
    remainingSkills: ['muacTechnique', 'oedemaCheck'],
    remainingAssessmentCount: 1,
    isAwardDue: false,
  });
});

test.each([
  ['2027-05-15T12:00:00.000Z', 'certified', 'valid'],
  ['2027-05-17T12:00:00.000Z', 'certified', 'expiring'],
  ['2027-06-15T11:59:59.999Z', 'certified', 'expiring'],
  ['2027-06-15T12:00:00.000Z', 'trainee', 'expired'],
])('at %s, an award until 15 June 2027 gives level %s and state %s', (now, level, awardState) => {
  expect(evaluateEvidence({ expiresAt: '2027-06-15T12:00:00.000Z' }, now)).toMatchObject({
    level,
    awardState,
  });
});
