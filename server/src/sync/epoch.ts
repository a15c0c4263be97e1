import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/database';
import { syncEpoch } from '../database/schema/sync';
import { holdMessages } from '../sms/restored-messages';

/**
 * Invalidates every pull cursor, so that phones upload all that they hold and pull from zero,
 * and holds the SMS that they may know as sent. Returns the id, which is random because a restore
 * would rewind a counter.
 */
export async function startSyncEpoch(database: Queryable, now: Date): Promise<string> {
  const id = randomBytes(4).toString('hex');
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${syncEpoch} in exclusive mode`);
    await transaction.delete(syncEpoch);
    await transaction.insert(syncEpoch).values({ id, startedAt: now.toISOString() });
    await holdMessages(transaction, now);
  });
  return id;
}
