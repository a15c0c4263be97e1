import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { findMuacDecline, getEffectiveAssessments } from '@domain/assessment-history';
import type { Assessment, Child } from '@domain/records';
import { findClosingAssessment } from '@domain/referral-state';
import { getLocalQueryKey, useLocalQuery } from '@/hooks/records/use-local-query';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { WorkerDatabase } from '@/services/database/worker-database';

export interface StoredResult {
  assessment: Assessment;
  child: Child;
  /** The assessment's position in the child's history. */
  standing: 'latest' | 'earlier' | 'replaced';
  /** The referral that was made on this assessment. */
  referralId: string | null;
  muacDeclineMm: number | null;
  closesReferral: boolean;
}

type ResultIds = Pick<Assessment, 'id' | 'childId'>;

/** Long enough for the result screen to mount, and too short to serve a later visit to it. */
const PREFETCH_CACHE_TIME_MS = 1000;

const getResultKey = (assessmentId: string): string[] => ['result', assessmentId];

async function readResult(
  database: WorkerDatabase,
  { id: assessmentId, childId }: ResultIds,
): Promise<StoredResult | null> {
  const childRecords = await database.children.getRecords(childId);
  const assessment = childRecords?.assessments.find(({ id }) => id === assessmentId);
  if (!childRecords || !assessment) return null;

  const { child, assessments, referrals } = childRecords;
  const ownReferrals = referrals
    .filter((referral) => referral.assessmentId === assessmentId)
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
  const effectiveIds = getEffectiveAssessments(assessments).map(({ id }) => id);
  const standing = effectiveIds.includes(assessmentId) ? 'earlier' : 'replaced';
  return {
    assessment,
    child,
    standing: effectiveIds.at(-1) === assessmentId ? 'latest' : standing,
    referralId: ownReferrals.at(-1)?.id ?? null,
    muacDeclineMm: findMuacDecline(assessment, assessments),
    closesReferral: referrals.some(
      (referral) => findClosingAssessment(referral, assessments)?.id === assessmentId,
    ),
  };
}

/** The data is null when the assessment or its child does not exist. */
export function useResult(assessmentId: string): UseQueryResult<StoredResult | null> {
  return useLocalQuery(getResultKey(assessmentId), async (database) => {
    const assessment = await database.assessments.get(assessmentId);
    return assessment && readResult(database, assessment);
  });
}

/** Returns a function that queues the read of `useResult` at once, and never rejects. */
export function usePrefetchResult(): (ids: ResultIds) => Promise<void> {
  const { worker, database } = useWorkerSession();
  const queryClient = useQueryClient();
  return (ids) =>
    queryClient.prefetchQuery({
      queryKey: getLocalQueryKey(worker.id, getResultKey(ids.id)),
      queryFn: () => readResult(database, ids),
      gcTime: PREFETCH_CACHE_TIME_MS,
    });
}
