import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { URGENT_REASONS } from '@domain/assessment-result';
import { WEIGHT_REASONS } from '@domain/weight-reasons';

import { equalsAny, isEffectiveAssessment } from '../database/conditions';
import type { Queryable } from '../database/database';
import { assessments, caseCandidates, referrals } from '../database/schema/screening';

const selectLaterAssessments = sql`select from ${assessments} as later
  where later.child_id = ${assessments.childId} and later.taken_at > ${assessments.takenAt}
    and ${isEffectiveAssessment(alias(assessments, 'later').id)}`;

/**
 * Records which of `childIds` may have an open case. Call it after writing their assessments or
 * referrals, with their owners' counters locked.
 *
 * The rules in `domain/` decide what the dashboard shows. This only rules out the children who have
 * plainly recovered or been referred, so that the dashboard's cost does not grow with history.
 */
export async function refreshCaseCandidates(
  database: Queryable,
  teamId: string,
  childIds: string[],
): Promise<void> {
  if (childIds.length === 0) return;
  await database
    .delete(caseCandidates)
    .where(and(eq(caseCandidates.teamId, teamId), equalsAny(caseCandidates.childId, childIds)));
  await database.insert(caseCandidates).select(sql`
    select child_id, ${teamId}, min(since) from (
      -- A referral that was not attended, and that no later green result closes.
      select ${referrals.childId}, ${assessments.takenAt} as since from ${referrals}
      join ${assessments} on ${assessments.id} = ${referrals.assessmentId}
      where ${equalsAny(referrals.childId, childIds)}
        and ${referrals.outcome} is distinct from 'attended'
        and not exists (
          ${selectLaterAssessments} and later.status = 'green' and later.referral_reasons = '{}'
            and (
              not ${assessments.referralReasons} && ${sql.param(WEIGHT_REASONS)}
              or (later.weight_kg is not null and later.height_cm is not null)
            )
        )
      union all
      -- An urgent latest result with no referral of its own. An earlier one may cover it.
      select child_id, '-infinity' from ${assessments}
      where ${equalsAny(assessments.childId, childIds)}
        and referral_reasons && ${sql.param(URGENT_REASONS)}
        and not exists (
          select from ${referrals}
          where child_id = ${assessments.childId} and assessment_id = ${assessments.id}
        )
        and not exists (${selectLaterAssessments})
    ) as cases
    group by child_id
  `);
}
