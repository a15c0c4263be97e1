import { type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '@domain/calendar-date';
import {
  getVisitGroup,
  getVisitHorizon,
  planNextVisit,
  type Visit,
  type VisitPlan,
} from '@domain/visits';

import { selectCareHistories } from './care-histories';
import type { QueryBuilder, QueryQueue } from './query-queue';
import { removedChildren } from './schema';
import { isStorageFullError } from '../device/storage-full-error';

export type ChildVisit = Visit & { childId: string };

interface PlanRow {
  validUntil: CalendarDate;
  listingDate: CalendarDate | '';
  plan: VisitPlan & { childId: string };
}

const LAST_DATE = '9999-12-31';

function isValidOn(today: CalendarDate): SQL {
  return sql`${today} between valid_from and valid_until`;
}

async function planStaleRows(builder: QueryBuilder, today: CalendarDate): Promise<PlanRow[]> {
  const staleIds = sql`(select child_id from visit_plans where not ${isValidOn(today)})`;
  return (await selectCareHistories(builder, staleIds)).map((history) => {
    const plan = { ...planNextVisit(history, today), childId: history.childId };
    const dependsOnDate = history.referrals.some(({ dueBy }) => dueBy >= today);
    return {
      validUntil: dependsOnDate ? today : LAST_DATE,
      listingDate: plan.group === null ? (plan.dueDate ?? '') : '',
      plan,
    };
  });
}

/** Stale rows that `rows` does not replace are of children who are not in care. */
async function replaceStaleRows(
  builder: QueryBuilder,
  rows: PlanRow[],
  today: CalendarDate,
): Promise<void> {
  await builder.run(sql`delete from visit_plans where not ${isValidOn(today)}`);
  await builder.run(sql`
    insert into visit_plans (child_id, valid_from, valid_until, listing_date, plan)
    select value ->> '$.plan.childId', ${today}, value ->> '$.validUntil',
      value ->> '$.listingDate', value -> '$.plan'
    from json_each(${JSON.stringify(rows)})`);
}

/**
 * Plans are cached in `visit_plans`, where a trigger marks a child's row stale on every write of
 * the child's records. Home recounts after each save, so a call replans only those children.
 */
export function listVisits(queue: QueryQueue, today: CalendarDate): Promise<ChildVisit[]> {
  const horizonDate = getVisitHorizon(today);

  async function readVisits(
    builder: QueryBuilder,
    isCacheWritable: boolean,
  ): Promise<ChildVisit[]> {
    const cachedRows = await builder.values<[string]>(sql`
      select plan from visit_plans where ${isValidOn(today)} and listing_date <= ${horizonDate}`);
    const newRows = await planStaleRows(builder, today);
    if (isCacheWritable) await replaceStaleRows(builder, newRows, today);

    const removedIds = new Set((await builder.select().from(removedChildren)).map(({ id }) => id));
    return [
      ...cachedRows.map(([json]): PlanRow['plan'] => JSON.parse(json)),
      ...newRows.filter(({ listingDate }) => listingDate <= horizonDate).map(({ plan }) => plan),
    ]
      .filter(({ childId }) => !removedIds.has(childId))
      .map((plan) => ({ ...plan, group: getVisitGroup(plan, today) }));
  }

  return queue
    .write((builder) => readVisits(builder, true))
    .catch((error: unknown) => {
      if (!isStorageFullError(error)) throw error;
      return queue.read((builder) => readVisits(builder, false));
    });
}
