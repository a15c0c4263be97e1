import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/database';
import { syncEpoch } from '../database/schema/sync';

/**
 * Invalidates every pull cursor, so that phones upload all that they hold and pull from zero.
 * The id is random because a restore would rewind a counter. Returns the id.
 */
export async function startSyncEpoch(database: Queryable, now: Date): Promise<string> {
  const id = randomBytes(4).toString('hex');
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${syncEpoch} in exclusive mode`);
    await transaction.delete(syncEpoch);
    await transaction.insert(syncEpoch).values({ id, startedAt: now.toISOString() });
  });
  return id;
}
