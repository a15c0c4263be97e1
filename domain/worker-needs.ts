import { differenceInDays } from 'date-fns/differenceInDays';

import { evaluateCertification, isRenewalDue } from './certification';
import { calculateDigitPreference } from './digit-preference';
import { countUrgentReferrals, type WorkerSummary } from './team-dashboard';

/** In descending order of priority. */
const WORKER_NEEDS = [
  'unreferredChildren',
  'urgentReferrals',
  'childrenToMove',
  'syncOverdue',
  'missedReferrals',
  'renewal',
  'roundedReadings',
] as const;

export type WorkerNeed = (typeof WORKER_NEEDS)[number];

/** The size of each need, such as a number of children; 0 when the worker does not have it. */
export type WorkerNeeds = Record<WorkerNeed, number>;

const SYNC_OVERDUE_DAYS = 7;

/** `now` is when the server made `summary`, so that an old copy blames no worker for its own age. */
export function measureWorkerNeeds(summary: WorkerSummary, now: Date): WorkerNeeds {
  const isActive = summary.deactivatedAt === null;
  const unsyncedDays = differenceInDays(now, summary.lastSyncAt ?? summary.worker.createdAt);
  const { awardState } = evaluateCertification(summary.certification, [], now);
  const digitRating = calculateDigitPreference(summary.finalDigitCounts)?.rating;
  return {
    unreferredChildren: summary.unreferredChildren.length,
    urgentReferrals: countUrgentReferrals(summary),
    childrenToMove: isActive ? 0 : summary.childCount,
    syncOverdue: isActive && unsyncedDays >= SYNC_OVERDUE_DAYS ? unsyncedDays : 0,
    missedReferrals: summary.unresolvedReferrals.filter(
      ({ state, referral }) => state === 'missed' && referral.urgency === 'routine',
    ).length,
    renewal: Number(isActive && isRenewalDue(awardState)),
    roundedReadings: Number(isActive && digitRating === 'poor'),
  };
}

export function listWorkerNeeds(needs: WorkerNeeds): WorkerNeed[] {
  return WORKER_NEEDS.filter((need) => needs[need] > 0);
}

export interface RankedWorker {
  summary: WorkerSummary;
  needs: WorkerNeeds;
}

function compareWorkers(first: RankedWorker, second: RankedWorker): number {
  const need = WORKER_NEEDS.find((name) => first.needs[name] !== second.needs[name]);
  if (need) return second.needs[need] - first.needs[need];
  return (
    Number(first.summary.deactivatedAt !== null) - Number(second.summary.deactivatedAt !== null)
  );
}

/** Orders by who needs help. Among equals, deactivated workers come last and the order is kept. */
export function rankWorkers(summaries: WorkerSummary[], now: Date): RankedWorker[] {
  return summaries
    .map((summary) => ({ summary, needs: measureWorkerNeeds(summary, now) }))
    .sort(compareWorkers);
}
