import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import { workers } from '../database/schema/teams';

/**
 * Adds `count` to the worker's counter and returns the new value, to be written as the `revision`
 * of each row that the transaction changes.
 *
 * Call it before writing any row that the worker owns. The row lock lasts until commit, so
 * revisions become visible in order and a pull cursor never skips one. To avoid deadlock, lock
 * several workers in ascending order of id.
 */
export async function incrementRevision(
  transaction: Transaction,
  workerId: string,
  count = 1,
): Promise<number> {
  const [row] = await transaction
    .update(workers)
    .set({ revision: sql`${workers.revision} + ${count}` })
    .where(eq(workers.id, workerId))
    .returning({ revision: workers.revision });
  if (!row) throw new Error(`workerId ${workerId} does not exist`);
  return row.revision;
}

/** Locks several workers in a deadlock-free order. Returns each new revision by worker id. */
export async function incrementRevisions(
  transaction: Transaction,
  workerIds: Iterable<string>,
): Promise<Map<string, number>> {
  const revisions = new Map<string, number>();
  for (const workerId of [...workerIds].sort()) {
    revisions.set(workerId, await incrementRevision(transaction, workerId));
  }
  return revisions;
}
