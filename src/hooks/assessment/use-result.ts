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
  const [child, assessments, referrals] = await Promise.all([
    database.children.get(childId),
    database.assessments.listByChild(childId),
    database.referrals.listByChild(childId),
  ]);
  const assessment = assessments.find(({ id }) => id === assessmentId);
  if (!assessment || !child || child.deleted) return null;

  const effectiveIds = getEffectiveAssessments(assessments).map(({ id }) => id);
  const standing = effectiveIds.includes(assessmentId) ? 'earlier' : 'replaced';
  return {
    assessment,
    child,
    standing: effectiveIds.at(-1) === assessmentId ? 'latest' : standing,
    referralId:
      referrals.filter((referral) => referral.assessmentId === assessmentId).at(-1)?.id ?? null,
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

/** Returns a function that queues the reads of `useResult` at once, and never rejects. */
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
