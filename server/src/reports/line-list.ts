import { type SQL, sql } from 'drizzle-orm';

import type { Team } from '@domain/team';

import type { Database } from '../database/database';
import { type CsvRow, formatCsv } from '../tables/format-csv';
import type { Period } from './period';
import {
  joinReportedChildren,
  listReportScopes,
  type ReportScope,
  selectEffectiveAssessments,
} from './report-scope';

const FETCH_ROW_COUNT = 2000;

/** No column holds a person's name, phone number or birth date. */
const COLUMNS = {
  date: sql`to_char(taken_at at time zone teams.time_zone, 'YYYY-MM-DD')`,
  team: sql`teams.name`,
  village: sql`villages.name`,
  worker_id: sql`effective.worker_id`,
  child_id: sql`children.id`,
  sex: sql`sex`,
  age_months: sql`age_months`,
  age_estimated: sql`age_estimated::text`,
  muac_mm: sql`muac_mm`,
  missing_muac_reason: sql`missing_muac_reason`,
  muac_source: sql`muac_source`,
  oedema: sql`oedema::text`,
  danger_signs: sql`array_to_string(danger_signs, ' ')`,
  weight_kg: sql`weight_kg`,
  height_cm: sql`height_cm`,
  status: sql`status`,
  referral_reasons: sql`array_to_string(referral_reasons, ' ')`,
  referral_urgency: sql`referral.urgency`,
  referral_outcome: sql`referral.outcome`,
  sms_state: sql`referral.sms_state`,
};

/** A correction keeps `taken_at`, so joining on it finds a referral made before the correction. */
function buildLineListQuery(scope: ReportScope): SQL {
  const columns = Object.entries(COLUMNS).map(
    ([name, expression]) => sql`${expression} as ${sql.identifier(name)}`,
  );
  return sql`
    select ${sql.join(columns, sql`, `)}
    from (${selectEffectiveAssessments(scope)}) effective
    ${joinReportedChildren(sql`effective.child_id`, scope)}
    left join (
      select distinct on (origin.child_id, origin.taken_at)
        origin.child_id, origin.taken_at as visit_at, urgency, outcome, sms_state
      from referrals join assessments origin on origin.id = referrals.assessment_id
      order by origin.child_id, origin.taken_at, referrals.created_at desc
    ) referral on referral.child_id = effective.child_id and referral.visit_at = effective.taken_at
    order by taken_at, effective.id`;
}

/** Passes a CSV with one row for each assessment to `write`, in chunks, from one snapshot. */
export async function writeLineList(
  database: Database,
  teams: Team[],
  period: Period,
  write: (text: string) => Promise<void>,
): Promise<void> {
  await database.transaction(
    async (transaction) => {
      await write(formatCsv([Object.keys(COLUMNS)]));
      for (const scope of listReportScopes(teams, period)) {
        await transaction.execute(
          sql`declare line_list no scroll cursor for ${buildLineListQuery(scope)}`,
        );
        for (;;) {
          const { rows } = await transaction.execute(
            sql.raw(`fetch ${FETCH_ROW_COUNT} from line_list`),
          );
          if (rows.length === 0) break;
          await write(formatCsv(rows.map((row) => Object.values(row) as CsvRow)));
        }
        await transaction.execute(sql`close line_list`);
      }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
