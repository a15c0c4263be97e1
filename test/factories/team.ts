import { type Certification, EMPTY_CERTIFICATION_EVIDENCE } from '../../domain/certification';
import type { UnresolvedReferral, WorkerSummary } from '../../domain/team-dashboard';
import { buildWorker } from './programme';
import { buildChild, buildReferral } from './records';

export function buildCertification(overrides: Partial<Certification> = {}): Certification {
  return {
    workerId: buildWorker().id,
    level: 'none',
    ...EMPTY_CERTIFICATION_EVIDENCE,
    ...overrides,
  };
}

/** A worker who has just synced and needs nothing. */
export function buildWorkerSummary(overrides: Partial<WorkerSummary> = {}): WorkerSummary {
  return {
    worker: buildWorker(),
    deactivatedAt: null,
    lastSyncAt: new Date().toISOString(),
    sessionCount: 1,
    childCount: 0,
    monthAssessmentCount: 0,
    unresolvedReferrals: [],
    unreferredChildren: [],
    modules: [],
    signOffs: [],
    certification: buildCertification(),
    finalDigitCounts: Array(10).fill(0),
    cameraReadingCount: 0,
    ...overrides,
  };
}

export function buildUnresolvedReferral(
  overrides: Partial<UnresolvedReferral> = {},
): UnresolvedReferral {
  return { child: buildChild(), referral: buildReferral(), state: 'open', ...overrides };
}
