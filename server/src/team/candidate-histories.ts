import { sql } from 'drizzle-orm';

import type { Assessment, Child, Referral } from '@domain/records';

import type { Database } from '../database/database';
import { assessments, caseCandidates, children, referrals } from '../database/schema/screening';
import { formatRecordFields } from '../sync/record-tables';

// Only the fields that the rules in `domain/` read. Formatting and parsing them is most of the cost.
const ASSESSMENT_FIELDS = [
  'id',
  'replacesId',
  'takenAt',
  'updatedAt',
  'status',
  'referralReasons',
  'weightKg',
  'heightCm',
  'nextVisit',
] as const;
const REFERRAL_FIELDS = [
  'id',
  'assessmentId',
  'urgency',
  'outcome',
  'smsState',
  'createdAt',
  'dueBy',
] as const;

export type CandidateHistory = {
  child: Child;
  assessments: Pick<Assessment, (typeof ASSESSMENT_FIELDS)[number]>[];
  referrals: Pick<Referral, (typeof REFERRAL_FIELDS)[number]>[];
};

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
          select ${formatRecordFields('referral', REFERRAL_FIELDS)} from ${referrals}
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
          select ${formatRecordFields('assessment', ASSESSMENT_FIELDS)} from ${assessments}
          where child_id = candidate.child_id and taken_at >= candidate.since
        ) as assessment
      ) as history
    where candidate.team_id = ${teamId}
  `);
  return rows;
}
