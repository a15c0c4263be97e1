import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

import { assessments, children } from './schema/screening';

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

/** True for a row of `assessments` that counts in figures: effective, and of an undeleted child. */
export const isCountedAssessment = sql`${isEffectiveAssessment(assessments.id)} and not exists (
  select from ${children} where ${children.id} = ${assessments.childId} and ${children.deleted}
)`;
