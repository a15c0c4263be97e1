import { type SQL, sql } from 'drizzle-orm';

import { type CareHistory, VISIT_ASSESSMENT_FIELDS } from '@domain/visits';

import type { QueryBuilder } from './query-queue';

interface ChildCareHistory extends CareHistory {
  childId: string;
}

const SLIM_ASSESSMENT: SQL = sql.raw(
  `json_object(${VISIT_ASSESSMENT_FIELDS.map((name) => `'${name}', record -> '$.${name}'`).join(', ')})`,
);

/**
 * Returns, for each of `childIds` in care, only what `planNextVisit` reads: the latest referral,
 * and the assessments from that referral's own onward, or from the latest visit without one.
 */
export async function selectCareHistories(
  builder: QueryBuilder,
  childIds: SQL,
): Promise<ChildCareHistory[]> {
  const rows = await builder.values<[string, string | null, string]>(sql`
    with in_care as materialized (
      select id, (
        select record from records where child_id = child.id and entity = 'referral'
        order by record ->> '$.createdAt' desc, id desc limit 1
      ) as referral
      from records as child
      where entity = 'child' and id in ${childIds}
        and not record ->> '$.deleted' and record ->> '$.careExitReason' is null
    )
    select id, referral, (
      select json_group_array(${SLIM_ASSESSMENT}) from records
      where child_id = in_care.id and entity = 'assessment' and history_key >= coalesce(
        (select record ->> '$.takenAt' from records
          where entity = 'assessment' and id = referral ->> '$.assessmentId'),
        (select record ->> '$.takenAt' from records
          where child_id = in_care.id and entity = 'assessment'
          order by history_key desc limit 1)
      )
    )
    from in_care`);
  return rows.map(([childId, referral, assessments]) => ({
    childId,
    referrals: referral === null ? [] : [JSON.parse(referral)],
    assessments: JSON.parse(assessments),
  }));
}
