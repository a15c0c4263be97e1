import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import { signInCodes } from '../database/schema/auth';
import { assessments, childRemovals, children, referrals } from '../database/schema/screening';
import { workers } from '../database/schema/teams';
import { signOffs } from '../database/schema/training';

/**
 * Gives `newId` to a worker who has never signed in, and so has only what others gave them: codes,
 * moved children, sign-offs and supervised workers. `transaction` must hold the worker's row lock.
 */
export async function changeWorkerId(
  transaction: Transaction,
  workerId: string,
  newId: string,
): Promise<void> {
  const [row] = await transaction.select().from(workers).where(eq(workers.id, workerId));
  if (!row) throw new Error(`workerId ${workerId} does not exist`);
  await transaction.insert(workers).values({ ...row, id: newId });

  for (const table of [children, signOffs]) {
    await transaction
      .update(table)
      .set({ ownerId: newId, workerId: newId })
      .where(eq(table.ownerId, workerId));
  }
  for (const table of [assessments, referrals, childRemovals]) {
    await transaction.update(table).set({ ownerId: newId }).where(eq(table.ownerId, workerId));
  }
  await transaction
    .update(signInCodes)
    .set({ workerId: newId })
    .where(eq(signInCodes.workerId, workerId));
  await transaction
    .update(workers)
    .set({ supervisorId: newId })
    .where(eq(workers.supervisorId, workerId));
  await transaction.delete(workers).where(eq(workers.id, workerId));
}
