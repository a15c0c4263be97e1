import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useToday } from '@/hooks/records/use-today';
import type { WorkerDatabase } from '@/services/database/worker-database';
import { getEffectiveAssessments } from '@domain/assessment-history';
import type { CalendarDate } from '@domain/calendar-date';
import type { Assessment, Child, Referral } from '@domain/records';
import { deriveReferralState, type ReferralState } from '@domain/referral-state';
import type { HealthCentre } from '@domain/team';
import { createVisitPlanner } from '@domain/visits';

export interface ReferralEntry {
  referral: Referral;
  state: ReferralState;
  centre: HealthCentre | undefined;
}

interface ReferralHistory {
  /** Newest first. */
  entries: ReferralEntry[];
  assessments: Assessment[];
  /** The latest assessment's id, if it needs a referral and has none. */
  unreferredAssessmentId: string | null;
}

export interface ReferralDetails extends ReferralEntry {
  child: Child;
  /** The assessment that caused the referral, or its correction. */
  assessment: Assessment;
  isLatest: boolean;
  /** What a repeated referral is based on. */
  latestAssessmentId: string;
}

async function readHistory(
  database: WorkerDatabase,
  childId: string,
  today: CalendarDate,
): Promise<ReferralHistory> {
  const referrals = await database.referrals.listByChild(childId);
  const assessments = await database.assessments.listByChild(childId);
  const content = await database.content.get();
  const visit = createVisitPlanner(today)({ assessments, referrals });
  return {
    assessments,
    entries: [...referrals].reverse().map((referral) => ({
      referral,
      state: deriveReferralState(referral, assessments, today),
      centre: content?.centres.find(({ id }) => id === referral.centreId),
    })),
    unreferredAssessmentId: visit?.group === 'needsReferral' ? visit.assessmentId : null,
  };
}

export function useReferralHistory(childId: string): UseQueryResult<ReferralHistory> {
  const today = useToday();
  return useLocalQuery(['referralHistory', childId, today], (database) =>
    readHistory(database, childId, today),
  );
}

/** The data is null for an unknown referral or child. */
export function useReferralDetails(referralId: string): UseQueryResult<ReferralDetails | null> {
  const today = useToday();
  return useLocalQuery(['referralDetails', referralId, today], async (database) => {
    const referral = await database.referrals.get(referralId);
    const child = referral && (await database.children.get(referral.childId));
    if (!referral || !child) return null;
    const { entries, assessments } = await readHistory(database, child.id, today);
    const entry = entries.find((candidate) => candidate.referral.id === referralId);
    const assessment = findCurrentVersion(referral.assessmentId, assessments);
    if (!entry || !assessment) return null;
    const latestAssessmentId = (getEffectiveAssessments(assessments).pop() ?? assessment).id;
    return { ...entry, child, assessment, isLatest: entry === entries[0], latestAssessmentId };
  });
}

function findCurrentVersion(id: string, assessments: Assessment[]): Assessment | undefined {
  const takenAt = assessments.find((assessment) => assessment.id === id)?.takenAt;
  // A correction keeps the original's `takenAt`.
  return getEffectiveAssessments(assessments)
    .filter((entry) => entry.takenAt === takenAt)
    .pop();
}
