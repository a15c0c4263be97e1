import { getEffectiveAssessments } from '@domain/assessment-history';
import { getRequiredUrgency } from '@domain/assessment-result';
import type { CalendarDate } from '@domain/calendar-date';
import type { Child } from '@domain/records';
import { deriveReferralState } from '@domain/referral-state';
import type { UnreferredChild, UnresolvedReferral } from '@domain/team-dashboard';
import { createVisitPlanner, type VisitReferral } from '@domain/visits';

import { equalsAny } from '../database/conditions';
import type { Database } from '../database/database';
import { assessments } from '../database/schema/screening';
import { listRecords } from '../sync/record-tables';
import { type CandidateHistory, listCandidateHistories } from './candidate-histories';

export interface OpenCases {
  unresolvedReferrals: UnresolvedReferral[];
  unreferredChildren: UnreferredChild[];
}

function hasAttendedLaterReferral(
  { createdAt }: VisitReferral,
  childReferrals: VisitReferral[],
): boolean {
  return childReferrals.some(
    (later) => later.createdAt > createdAt && later.outcome === 'attended',
  );
}

function getSortKey({ referral }: UnresolvedReferral): string {
  return `${referral.urgency === 'urgent' ? 0 : 1}${referral.createdAt}`;
}

function listUnresolvedReferrals(
  histories: CandidateHistory[],
  today: CalendarDate,
): UnresolvedReferral[] {
  const unresolvedReferrals: UnresolvedReferral[] = [];
  for (const history of histories) {
    for (const referral of history.referrals) {
      if (hasAttendedLaterReferral(referral, history.referrals)) continue;
      const state = deriveReferralState(referral, history.assessments, today);
      if (state !== 'open' && state !== 'missed') continue;
      const { id, urgency, createdAt } = referral;
      unresolvedReferrals.push({
        child: history.child,
        referral: { id, urgency, createdAt },
        state,
      });
    }
  }
  return unresolvedReferrals.sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

async function listUnreferredChildren(
  database: Database,
  histories: CandidateHistory[],
  today: CalendarDate,
): Promise<UnreferredChild[]> {
  const planVisit = createVisitPlanner(today);
  const childByAssessmentId = new Map<string, Child>();
  for (const history of histories) {
    const latest = getEffectiveAssessments(history.assessments).pop();
    const isUrgent = latest && getRequiredUrgency(latest.referralReasons) === 'urgent';
    if (isUrgent && planVisit(history)?.group === 'needsReferral') {
      childByAssessmentId.set(latest.id, history.child);
    }
  }
  // Assessments are append-only, so this later snapshot holds the same ones.
  const isListed = equalsAny(assessments.id, [...childByAssessmentId.keys()]);
  return (await listRecords(database, 'assessment', isListed))
    .sort((first, second) => first.takenAt.localeCompare(second.takenAt))
    .map((assessment) => ({ child: childByAssessmentId.get(assessment.id)!, assessment }));
}

/** Lists the open and missed referrals, and the urgent children with none, of children in care. */
export async function listOpenCases(
  database: Database,
  teamId: string,
  today: CalendarDate,
): Promise<OpenCases> {
  const histories = await listCandidateHistories(database, teamId);
  return {
    unresolvedReferrals: listUnresolvedReferrals(histories, today),
    unreferredChildren: await listUnreferredChildren(database, histories, today),
  };
}
