import { buildAssessment, buildChild, buildReferral } from '../test/factories/records';
import {
  buildCertification,
  buildUnresolvedReferral,
  buildWorkerSummary,
} from '../test/factories/team';
import { listWorkerNeeds, measureWorkerNeeds, rankWorkers } from './worker-needs';

const NOW = new Date('2026-06-15T12:00:00.000Z');
const buildSummary = (overrides = {}) =>
  buildWorkerSummary({ lastSyncAt: NOW.toISOString(), ...overrides });

const unreferredChildren = [{ child: buildChild(), assessment: buildAssessment({ muacMm: 110 }) }];
const missedRoutineReferral = buildUnresolvedReferral({
  referral: buildReferral({ urgency: 'routine' }),
  state: 'missed',
});
const deactivatedAt = '2026-06-01T00:00:00.000Z';

describe('measureWorkerNeeds', () => {
  it.each([
    ['an unreferred urgent child', { unreferredChildren }, ['unreferredChildren']],
    [
      'a missed urgent referral',
      { unresolvedReferrals: [buildUnresolvedReferral({ state: 'missed' })] },
      ['urgentReferrals'],
    ],
    [
      'a missed routine referral',
      { unresolvedReferrals: [missedRoutineReferral] },
      ['missedReferrals'],
    ],
    ['a sync 6 days ago', { lastSyncAt: '2026-06-09T12:00:00.000Z' }, []],
    ['a sync 7 days ago', { lastSyncAt: '2026-06-08T12:00:00.000Z' }, ['syncOverdue']],
    ['no sync since enrolment months ago', { lastSyncAt: null }, ['syncOverdue']],
    [
      'a deactivation and children',
      { deactivatedAt, childCount: 2, lastSyncAt: null },
      ['childrenToMove'],
    ],
    [
      'an expiring award',
      { certification: buildCertification({ expiresAt: '2026-07-01T00:00:00.000Z' }) },
      ['renewal'],
    ],
    [
      '100 rounded readings',
      { finalDigitCounts: [50, 0, 0, 0, 0, 50, 0, 0, 0, 0] },
      ['roundedReadings'],
    ],
    ['99 rounded readings', { finalDigitCounts: [50, 0, 0, 0, 0, 49, 0, 0, 0, 0] }, []],
  ])('finds the needs of a worker with %s', (_condition, overrides, expectedNeeds) => {
    expect(listWorkerNeeds(measureWorkerNeeds(buildSummary(overrides), NOW))).toEqual(
      expectedNeeds,
    );
  });
});

describe('rankWorkers', () => {
  it('puts children at risk first and deactivated workers last', () => {
    const expectedOrder = [
      buildSummary({ unreferredChildren }),
      buildSummary({ unresolvedReferrals: [buildUnresolvedReferral(), buildUnresolvedReferral()] }),
      buildSummary({ unresolvedReferrals: [buildUnresolvedReferral()] }),
      buildSummary({ lastSyncAt: null }),
      buildSummary(),
      buildSummary({ deactivatedAt }),
    ];

    const ranking = rankWorkers([...expectedOrder].reverse(), NOW);

    expect(ranking.map(({ summary }) => summary)).toEqual(expectedOrder);
  });
});
