import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { getRequiredUrgency } from '@domain/assessment-result';
import type { CalendarDate } from '@domain/calendar-date';
import { deriveReferralState } from '@domain/referral-state';
import type { UnreferredChild, UnresolvedReferral } from '@domain/team-dashboard';
import { createVisitPlanner } from '@domain/visits';

import { equalsAny, isEffectiveAssessment } from '../database/conditions';
import type { Database } from '../database/database';
import { assessments, children, isUrgent, referrals } from '../database/schema/screening';
import { groupBy } from '../group-by';
import { listRecords } from '../sync/record-tables';

export interface OpenCases {
  unresolvedReferrals: UnresolvedReferral[];
  unreferredChildren: UnreferredChild[];
}

/**
 * Returns a superset of the children with an open case. The rules in `domain/` decide; this query
 * only leaves out the children who have plainly recovered, who are most of a team's history.
 */
async function listCandidateChildIds(database: Database, ownerIds: string[]): Promise<string[]> {
  const later = alias(assessments, 'later');
  const selectLater = sql`select from ${assessments} as later
    where later.child_id = ${assessments.childId} and later.taken_at > ${assessments.takenAt}
      and ${isEffectiveAssessment(later.id)}`;
  const { rows } = await database.execute<{ child_id: string }>(sql`
    select ${referrals.childId} from ${referrals}
    join ${assessments} on ${assessments.id} = ${referrals.assessmentId}
    where ${equalsAny(referrals.ownerId, ownerIds)}
      and ${referrals.outcome} is distinct from 'attended'
      and not exists (
        ${selectLater} and later.status = 'green' and later.referral_reasons = '{}'
          and (${assessments.weightKg} is null or later.weight_kg + later.height_cm is not null)
      )
    union
    select child_id from ${assessments}
    where ${equalsAny(assessments.ownerId, ownerIds)} and ${isUrgent(assessments.referralReasons)}
      and not exists (${selectLater})
  `);
  return rows.map((row) => row.child_id);
}

function getSortKey({ referral }: UnresolvedReferral): string {
  return `${referral.urgency === 'urgent' ? 0 : 1}${referral.createdAt}`;
}

/** Lists the open and missed referrals, and the urgent children with none, of children in care. */
export async function listOpenCases(
  database: Database,
  ownerIds: string[],
  today: CalendarDate,
): Promise<OpenCases> {
  const childIds = await listCandidateChildIds(database, ownerIds);
  const isInCare = and(eq(children.deleted, false), isNull(children.careExitReason));
  const [childList, assessmentList, referralList] = await Promise.all([
    listRecords(database, 'child', sql`${equalsAny(children.id, childIds)} and ${isInCare}`),
    listRecords(database, 'assessment', equalsAny(assessments.childId, childIds)),
    listRecords(database, 'referral', equalsAny(referrals.childId, childIds)),
  ]);
  const assessmentsByChildId = groupBy(assessmentList, ({ childId }) => childId);
  const referralsByChildId = groupBy(referralList, ({ childId }) => childId);
  const planVisit = createVisitPlanner(today);

  const unresolvedReferrals: UnresolvedReferral[] = [];
  const unreferredChildren: UnreferredChild[] = [];
  for (const child of childList) {
    const history = {
      assessments: assessmentsByChildId.get(child.id) ?? [],
      referrals: referralsByChildId.get(child.id) ?? [],
    };
    for (const referral of history.referrals) {
      const state = deriveReferralState(referral, history.assessments, today);
      if (state === 'open' || state === 'missed')
        unresolvedReferrals.push({ child, referral, state });
    }
    const visit = planVisit(history);
    if (visit?.group !== 'needsReferral') continue;
    const assessment = history.assessments.find(({ id }) => id === visit.assessmentId);
    if (assessment && getRequiredUrgency(assessment.referralReasons) === 'urgent') {
      unreferredChildren.push({ child, assessment });
    }
  }
  unresolvedReferrals.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
  unreferredChildren.sort((first, second) =>
    first.assessment.takenAt.localeCompare(second.assessment.takenAt),
  );
  return { unresolvedReferrals, unreferredChildren };
}
