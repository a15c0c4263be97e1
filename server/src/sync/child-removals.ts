import { sql } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import { childRemovals } from '../database/schema/screening';

/** Lists the children in the `removedChildIds` of the worker's next pull. */
export async function saveChildRemovals(
  transaction: Transaction,
  { ownerId, revision, childIds }: { ownerId: string; revision: number; childIds: string[] },
): Promise<void> {
  if (childIds.length === 0) return;
  await transaction
    .insert(childRemovals)
    .select(sql`select unnest(${sql.param(childIds)}::uuid[]), ${ownerId}, ${revision}`)
    .onConflictDoUpdate({
      target: [childRemovals.ownerId, childRemovals.childId],
      set: { revision },
    });
}
