import { and, eq, sql } from 'drizzle-orm';

import { equalsAny } from '../database/conditions';
import type { Database, Transaction } from '../database/database';
import { assessments, childRemovals, children, referrals } from '../database/schema/screening';
import { workers } from '../database/schema/teams';
import { saveChildRemovals } from '../sync/child-removals';
import { incrementRevision, incrementRevisions } from '../sync/revisions';

interface ChildMove {
  fromWorkerId: string;
  toWorkerId: string;
  /** Omitted to move every child. Ids that `fromWorkerId` does not own are ignored. */
  childIds?: string[];
}

/** Gives each child and its records one revision of the new owner, so that the pull is paged. */
async function changeOwner(
  transaction: Transaction,
  childIds: string[],
  ownerId: string,
): Promise<void> {
  const lastRevision = await incrementRevision(transaction, ownerId, childIds.length);
  const moved = sql`unnest(${sql.param(childIds)}::uuid[]) with ordinality as moved(id, position)`;
  const revision = sql`${lastRevision - childIds.length} + moved.position`;
  await transaction
    .update(children)
    .set({ ownerId, workerId: ownerId, revision })
    .from(moved)
    .where(eq(children.id, sql`moved.id`));
  for (const table of [assessments, referrals]) {
    await transaction
      .update(table)
      .set({ ownerId, revision })
      .from(moved)
      .where(eq(table.childId, sql`moved.id`));
  }
}

/** A worker with no listed villages already serves all of them. */
async function addVillages(
  transaction: Transaction,
  workerId: string,
  villageIds: string[],
): Promise<void> {
  const allIds = sql`${workers.villageIds} || ${sql.param(villageIds)}::uuid[]`;
  await transaction
    .update(workers)
    .set({ villageIds: sql`array(select distinct unnest(${allIds}) order by 1)` })
    .where(and(eq(workers.id, workerId), sql`cardinality(${workers.villageIds}) > 0`));
}

/**
 * Reassigns children between two workers of one team, and returns their number. `updatedAt` stays,
 * so that an edit which the former owner made offline still applies when it arrives.
 */
export function moveChildren(
  database: Database,
  { fromWorkerId, toWorkerId, childIds: selectedIds }: ChildMove,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const revisions = await incrementRevisions(transaction, [fromWorkerId, toWorkerId]);
    const movedChildren = await transaction
      .select({ id: children.id, villageId: children.villageId })
      .from(children)
      .where(
        and(
          eq(children.ownerId, fromWorkerId),
          eq(children.deleted, false),
          selectedIds && equalsAny(children.id, selectedIds),
        ),
      );
    const childIds = movedChildren.map(({ id }) => id);

    await changeOwner(transaction, childIds, toWorkerId);
    await saveChildRemovals(transaction, {
      ownerId: fromWorkerId,
      revision: revisions.get(fromWorkerId)!,
      childIds,
    });
    await transaction
      .delete(childRemovals)
      .where(
        and(eq(childRemovals.ownerId, toWorkerId), equalsAny(childRemovals.childId, childIds)),
      );
    await addVillages(
      transaction,
      toWorkerId,
      movedChildren.map(({ villageId }) => villageId),
    );
    return childIds.length;
  });
}
