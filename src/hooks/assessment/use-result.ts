import type { UseQueryResult } from '@tanstack/react-query';

import { findMuacDecline, getEffectiveAssessments } from '@domain/assessment-history';
import type { Assessment, Child } from '@domain/records';
import { findClosingAssessment } from '@domain/referral-state';
import { useLocalQuery } from '@/hooks/records/use-local-query';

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

/** The data is null when the assessment or its child does not exist. */
export function useResult(assessmentId: string): UseQueryResult<StoredResult | null> {
  return useLocalQuery(['result', assessmentId], async (database) => {
    const assessment = await database.assessments.get(assessmentId);
    if (!assessment) return null;
    const [child, assessments, referrals] = await Promise.all([
      database.children.get(assessment.childId),
      database.assessments.listByChild(assessment.childId),
      database.referrals.listByChild(assessment.childId),
    ]);
    if (!child || child.deleted) return null;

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
  });
}
