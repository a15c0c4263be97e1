import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

import { assessments, children } from './schema/screening';
import { workers } from './schema/teams';

/** Like `inArray`, but with one parameter, so the list may have any length. */
export function equalsAny(column: AnyColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** True for an assessment that no correction replaces. */
export function isEffectiveAssessment(idColumn: AnyColumn): SQL {
  return sql`not exists (
    select from ${assessments} as correction where correction.replaces_id = ${idColumn}
  )`;
}

/**
 * True for a row of `assessments` that counts in the team's figures: effective, and of an undeleted
 * child. PostgreSQL hashes each of the two short lists once, instead of probing for every row.
 */
export function isCountedAssessment(teamId: string): SQL {
  const isOwnedInTeam = sql`owner_id = any(array(select id from ${workers} where team_id = ${teamId}))`;
  return sql`
    ${assessments.id} not in (
      select replaces_id from ${assessments} where replaces_id is not null and ${isOwnedInTeam}
    )
    and ${assessments.childId} not in (select id from ${children} where deleted and ${isOwnedInTeam})`;
}
