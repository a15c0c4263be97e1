import { sql } from 'drizzle-orm';

import type { Child } from '@domain/records';
import { type CareHistory, VISIT_ASSESSMENT_FIELDS, VISIT_REFERRAL_FIELDS } from '@domain/visits';

import type { Database } from '../database/database';
import { assessments, caseCandidates, children, referrals } from '../database/schema/screening';
import { formatRecordFields } from '../sync/record-tables';

export type CandidateHistory = Pick<CareHistory, 'assessments' | 'referrals'> & { child: Child };

/**
 * Lists the team's case candidates who are in care, with the records that affect their case. Each
 * child is one row, so Node parses the first rows while PostgreSQL reads the next.
 */
export async function listCandidateHistories(
  database: Database,
  teamId: string,
): Promise<CandidateHistory[]> {
  const { rows } = await database.execute<CandidateHistory>(sql`
    select
      to_json(child) as child,
      history.assessments,
      (
        select coalesce(json_agg(referral), '[]') from (
          select ${formatRecordFields('referral', VISIT_REFERRAL_FIELDS)} from ${referrals}
          where child_id = candidate.child_id and assessment_id = any(history.assessment_ids)
        ) as referral
      ) as referrals
    from ${caseCandidates} as candidate,
      lateral (
        -- The limit prevents a hash join, which would scan every team's children.
        select ${formatRecordFields('child')} from ${children}
        where id = candidate.child_id and not deleted and care_exit_reason is null limit 1
      ) as child,
      lateral (
        select coalesce(json_agg(assessment), '[]') as assessments, array_agg(id) as assessment_ids
        from (
          select ${formatRecordFields('assessment', VISIT_ASSESSMENT_FIELDS)} from ${assessments}
          where child_id = candidate.child_id and taken_at >= candidate.since
        ) as assessment
      ) as history
    where candidate.team_id = ${teamId}
  `);
  return rows;
}
