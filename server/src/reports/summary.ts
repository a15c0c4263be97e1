import { type SQL, sql } from 'drizzle-orm';

import type { Sex } from '@domain/records';
import type { Team } from '@domain/team';

import type { Queryable } from '../database/database';
import { formatCsv } from '../tables/format-csv';
import { isInPeriod, type Period } from './period';
import {
  joinReportedChildren,
  listReportScopes,
  type ReportScope,
  selectEffectiveAssessments,
} from './report-scope';

/** In completed months. */
export const AGE_BANDS = ['0-5 months', '6-23 months', '24-59 months', '60+ months'] as const;
const AGE_BAND_THRESHOLDS = sql`array[0, 6, 24, 60]`;

/** Orders the results that one child can have in a period; the highest is reported. */
const SEVERITY = { green: 0, referOther: 1, yellow: 2, red: 3 };

const countWhere = (condition: SQL): SQL => sql`count(*) filter (where ${condition})`;

/** Aggregates over one row for each child screened and one row for each referral. */
const INDICATOR_AGGREGATES = {
  children_screened: sql`count(severity)`,
  assessments: sql`coalesce(sum(assessment_count), 0)`,
  red: countWhere(sql`severity = ${SEVERITY.red}`),
  yellow: countWhere(sql`severity = ${SEVERITY.yellow}`),
  refer_other: countWhere(sql`severity = ${SEVERITY.referOther}`),
  green: countWhere(sql`severity = ${SEVERITY.green}`),
  oedema: countWhere(sql`has_oedema`),
  referrals_made: sql`count(sms_state)`,
  referrals_attended: countWhere(sql`outcome = 'attended'`),
  sms_queued: countWhere(sql`sms_state = 'queued'`),
  sms_sent: countWhere(sql`sms_state = 'sent'`),
  sms_delivered: countWhere(sql`sms_state = 'delivered'`),
  sms_failed: countWhere(sql`sms_state = 'failed'`),
  sms_no_phone: countWhere(sql`sms_state = 'noPhone'`),
};

export type Indicator = keyof typeof INDICATOR_AGGREGATES;
export const INDICATORS = Object.keys(INDICATOR_AGGREGATES) as Indicator[];

export type SummaryRow = Record<Indicator, number> & {
  teamId: string;
  teamName: string;
  villageId: string;
  villageName: string;
  sex: Sex;
  ageBand: (typeof AGE_BANDS)[number];
};

/** Exceeds any age in months, so that one `max` finds the highest severity and its latest age. */
const SEVERITY_FACTOR = sql.raw('100000');

function buildSummaryQuery(scope: ReportScope): SQL {
  const indicators = INDICATORS.map(
    (name) => sql`(${INDICATOR_AGGREGATES[name]})::int as ${sql.identifier(name)}`,
  );
  return sql`
    with screened as (
      select child_id, count(*) as assessment_count, bool_or(oedema) as has_oedema,
        max(age_months + ${SEVERITY_FACTOR} * case
          when status = 'red' then ${SEVERITY.red}::int
          when status = 'yellow' then ${SEVERITY.yellow}
          when status = 'green' and cardinality(referral_reasons) = 0 then ${SEVERITY.green}
          else ${SEVERITY.referOther}
        end) as severity_and_age
      from (${selectEffectiveAssessments(scope)}) effective
      group by child_id
    ), facts as (
      select child_id, severity_and_age % ${SEVERITY_FACTOR} as age_months,
        severity_and_age / ${SEVERITY_FACTOR} as severity, assessment_count, has_oedema,
        null as outcome, null as sms_state
      from screened
      union all
      select referrals.child_id, assessments.age_months, null, null, null, outcome, sms_state
      from referrals join assessments on assessments.id = referrals.assessment_id
      where ${isInPeriod(sql`referrals.created_at`, scope.period, scope.timeZone)}
    )
    select teams.id as "teamId", teams.name as "teamName",
      villages.id as "villageId", villages.name as "villageName", children.sex,
      (${sql.param(AGE_BANDS)}::text[])[band_number] as "ageBand", ${sql.join(indicators, sql`, `)}
    from facts
    cross join width_bucket(facts.age_months, ${AGE_BAND_THRESHOLDS}) as band_number
    ${joinReportedChildren(sql`facts.child_id`, scope)}
    group by teams.id, villages.id, children.sex, band_number
    order by teams.name, villages.name, villages.id, children.sex, band_number`;
}

/**
 * Returns a row for each village, sex and age band with any activity. A child counts once, under
 * the most severe result of the period and the age at that result.
 */
export async function querySummary(
  database: Queryable,
  teams: Team[],
  period: Period,
): Promise<SummaryRow[]> {
  const results = await Promise.all(
    listReportScopes(teams, period).map((scope) =>
      database.execute<SummaryRow>(buildSummaryQuery(scope)),
    ),
  );
  return results.flatMap((result) => result.rows);
}

export function formatSummaryCsv(rows: SummaryRow[], period: Period): string {
  return formatCsv([
    ['period', 'team', 'village', 'village_id', 'sex', 'age_band', ...INDICATORS],
    ...rows.map((row) => [
      ...[period.label, row.teamName, row.villageName, row.villageId, row.sex, row.ageBand],
      ...INDICATORS.map((indicator) => row[indicator]),
    ]),
  ]);
}
