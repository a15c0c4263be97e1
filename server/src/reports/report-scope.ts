import { type SQL, sql } from 'drizzle-orm';

import type { Team } from '@domain/team';

import { isEffectiveAssessment } from '../database/conditions';
import { assessments } from '../database/schema/screening';
import { isInPeriod, type Period } from './period';

/** Teams that share a time zone, and so the instants at which the period starts and ends. */
export interface ReportScope {
  period: Period;
  timeZone: string;
  teamIds: string[];
}

export function listReportScopes(teams: Team[], period: Period): ReportScope[] {
  return [...new Set(teams.map((team) => team.timeZone))].map((timeZone) => ({
    period,
    timeZone,
    teamIds: teams.filter((team) => team.timeZone === timeZone).map((team) => team.id),
  }));
}

/** Selects the period's assessments, without those that a correction replaces. */
export function selectEffectiveAssessments({ period, timeZone }: ReportScope): SQL {
  return sql`
    select * from assessments
    where ${isInPeriod(sql`taken_at`, period, timeZone)}
      and ${isEffectiveAssessment(assessments.id)}`;
}

/** Joins `childId` to `children`, `villages` and `teams`, dropping deleted children and other teams. */
export function joinReportedChildren(childId: SQL, { teamIds }: ReportScope): SQL {
  return sql`
    join children on children.id = ${childId} and not children.deleted
    join villages on villages.id = children.village_id
    join teams on teams.id = villages.team_id and teams.id in ${teamIds}`;
}
