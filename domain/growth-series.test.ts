import { buildGrowthSeries, buildReferenceCurves } from './growth-series';
import { buildAssessment } from '../test/factories/records';

const child = { birthDate: '2025-06-15' };
const FLAT_TABLE = {
  firstKey: 0,
  l: Array(400).fill(1),
  m: Array(400).fill(10),
  s: Array(400).fill(0.1),
};

test('a point is placed at the age of its visit', () => {
  const assessments = [buildAssessment({ takenAt: '2026-06-30T09:00:00.000Z' })];
  const [point] = buildGrowthSeries({ child, assessments, referrals: [] }, 'muacMm');
  expect(point.ageMonths).toBeCloseTo(12.5, 1);
});

test('the MUAC series keeps a visit without a MUAC', () => {
  const assessments = [buildAssessment({ muacMm: null, missingMuacReason: 'tooThin' })];
  expect(buildGrowthSeries({ child, assessments, referrals: [] }, 'muacMm')).toMatchObject([
    { value: null },
  ]);
});

test('the weight series leaves out a visit without a weight', () => {
  const assessments = [buildAssessment(), buildAssessment({ weightKg: 8.5 })];
  expect(buildGrowthSeries({ child, assessments, referrals: [] }, 'weightKg')).toMatchObject([
    { value: 8.5 },
  ]);
});

test('a correction takes the point and the referral of the assessment that it replaces', () => {
  const original = buildAssessment({ muacMm: 112 });
  const assessments = [original, buildAssessment({ muacMm: 113, replacesId: original.id })];
  const referrals = [{ assessmentId: original.id }];
  expect(buildGrowthSeries({ child, assessments, referrals }, 'muacMm')).toMatchObject([
    { value: 113, isReferred: true },
  ]);
});

test('the reference curves are the median, −2 and −3', () => {
  const curves = buildReferenceCurves(FLAT_TABLE, { min: 0, max: 12 });
  expect(curves.map(({ points }) => points[0].value)).toEqual([10, 8, 7]);
});

test('there is no reference curve beyond the table', () => {
  expect(buildReferenceCurves(FLAT_TABLE, { min: 20, max: 24 })).toEqual([]);
});
