import { findMuacDecline, getEffectiveAssessments } from '@domain/assessment-history';
import type { Assessment, Child } from '@domain/records';
import { findClosingAssessment } from '@domain/referral-state';

import type { ChildRecords } from '../database/child-repository';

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

/** `childRecords` may have been read before `assessment` was saved. */
export function buildStoredResult(
  assessment: Assessment,
  childRecords: ChildRecords,
): StoredResult {
  const { child, referrals } = childRecords;
  const assessments = [
    ...childRecords.assessments.filter(({ id }) => id !== assessment.id),
    assessment,
  ];
  const ownReferrals = referrals
    .filter((referral) => referral.assessmentId === assessment.id)
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
  const effectiveIds = getEffectiveAssessments(assessments).map(({ id }) => id);
  const standing = effectiveIds.includes(assessment.id) ? 'earlier' : 'replaced';
  return {
    assessment,
    child,
    standing: effectiveIds.at(-1) === assessment.id ? 'latest' : standing,
    referralId: ownReferrals.at(-1)?.id ?? null,
    muacDeclineMm: findMuacDecline(assessment, assessments),
    closesReferral: referrals.some(
      (referral) => findClosingAssessment(referral, assessments)?.id === assessment.id,
    ),
  };
}
