import { sql } from 'drizzle-orm';

import { getEffectiveAssessments } from '@domain/assessment-history';
import { getRequiredUrgency } from '@domain/assessment-result';
import type { CalendarDate } from '@domain/calendar-date';
import type { Assessment, Child, Referral } from '@domain/records';
import { deriveReferralState } from '@domain/referral-state';
import type { UnreferredChild, UnresolvedReferral } from '@domain/team-dashboard';
import { createVisitPlanner } from '@domain/visits';

import type { Database } from '../database/database';
import { assessments, caseCandidates } from '../database/schema/screening';
import { groupBy } from '../group-by';
import { aggregateRecords } from '../sync/record-tables';

export interface OpenCases {
  unresolvedReferrals: UnresolvedReferral[];
  unreferredChildren: UnreferredChild[];
}

type Histories = {
  childList: Child[] | null;
  assessmentList: Assessment[] | null;
  referralList: Referral[] | null;
};

async function loadCandidateHistories(database: Database, teamId: string): Promise<Histories> {
  const childIds = sql`array(select child_id from candidate)`;
  const assessmentIds = sql`array(select id from history)`;
  const isChildInCare = sql`id = any(${childIds}) and not deleted and care_exit_reason is null`;
  const isReferralInHistory = sql`child_id = any(${childIds})
    and assessment_id in (select id from history)`;
  const { rows } = await database.execute<Histories>(sql`
    with candidate as (select child_id, since from ${caseCandidates} where team_id = ${teamId}),
    history as (
      -- As a join, PostgreSQL may scan every assessment.
      select unnest(array(
        select id from ${assessments} where child_id = candidate.child_id and taken_at >= since
      )) as id from candidate
    )
    select
      ${aggregateRecords('child', isChildInCare)} as "childList",
      ${aggregateRecords('assessment', sql`id = any(${assessmentIds})`)} as "assessmentList",
      ${aggregateRecords('referral', isReferralInHistory)} as "referralList"
  `);
  return rows[0]!;
}

function hasAttendedLaterReferral({ createdAt }: Referral, childReferrals: Referral[]): boolean {
  return childReferrals.some(
    (later) => later.createdAt > createdAt && later.outcome === 'attended',
  );
}

function getSortKey({ referral }: UnresolvedReferral): string {
  return `${referral.urgency === 'urgent' ? 0 : 1}${referral.createdAt}`;
}

/** Lists the open and missed referrals, and the urgent children with none, of children in care. */
export async function listOpenCases(
  database: Database,
  teamId: string,
  today: CalendarDate,
): Promise<OpenCases> {
  const { childList, assessmentList, referralList } = await loadCandidateHistories(
    database,
    teamId,
  );
  const assessmentsByChildId = groupBy(assessmentList ?? [], ({ childId }) => childId);
  const referralsByChildId = groupBy(referralList ?? [], ({ childId }) => childId);
  const planVisit = createVisitPlanner(today);

  const unresolvedReferrals: UnresolvedReferral[] = [];
  const unreferredChildren: UnreferredChild[] = [];
  for (const child of childList ?? []) {
    const history = {
      assessments: assessmentsByChildId.get(child.id) ?? [],
      referrals: referralsByChildId.get(child.id) ?? [],
    };
    for (const referral of history.referrals) {
      if (hasAttendedLaterReferral(referral, history.referrals)) continue;
      const state = deriveReferralState(referral, history.assessments, today);
      if (state !== 'open' && state !== 'missed') continue;
      const { id, urgency, createdAt } = referral;
      unresolvedReferrals.push({ child, referral: { id, urgency, createdAt }, state });
    }
    const assessment = getEffectiveAssessments(history.assessments).pop();
    const isUrgent = assessment && getRequiredUrgency(assessment.referralReasons) === 'urgent';
    if (isUrgent && planVisit(history)?.group === 'needsReferral') {
      unreferredChildren.push({ child, assessment });
    }
  }
  unresolvedReferrals.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
  unreferredChildren.sort((first, second) =>
    first.assessment.takenAt.localeCompare(second.assessment.takenAt),
  );
  return { unresolvedReferrals, unreferredChildren };
}
