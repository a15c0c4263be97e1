import { summarizeModule } from './training-progress';
import { buildModule } from '../test/factories/learning-content';

const buildAttempt = (score, takenAt = '2026-03-01T09:00:00.000Z') => ({
  moduleId: 'arm',
  score,
  takenAt,
});
const summarizeRecords = (records) =>
  summarizeModule(buildModule(), { progress: [], attempts: [], renewalSince: null, ...records });

test('a worse retry keeps the best score and the pass', () => {
  const summary = summarizeRecords({ attempts: [buildAttempt(80), buildAttempt(40)] });
  expect(summary).toMatchObject({ bestScore: 80, isPassed: true });
});

test('79 percent is no pass', () => {
  expect(summarizeRecords({ attempts: [buildAttempt(79)] }).isPassed).toBe(false);
});

test('a lesson that a new version removed counts for nothing', () => {
  const summary = summarizeRecords({
    progress: [{ moduleId: 'arm', lessonsDone: ['old', 'arm-find'] }],
  });
  expect(summary).toMatchObject({ progress: 1 / 3, nextLesson: { id: 'arm-wrap' } });
});

test.each([
  ['2026-03-01T09:00:00.000Z', true],
  ['2027-03-01T09:00:00.000Z', false],
])('with a renewal due, a pass at %s has needsRetake %s', (takenAt, expected) => {
  const renewalSince = '2026-04-01T09:00:00.000Z';
  expect(
    summarizeRecords({ attempts: [buildAttempt(100, takenAt)], renewalSince }).needsRetake,
  ).toBe(expected);
});
