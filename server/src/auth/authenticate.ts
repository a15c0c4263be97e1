import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';

import type { Worker } from '@domain/team';

import type { Database } from '../database/database';
import { sessions } from '../database/schema/auth';
import { growthStandards } from '../database/schema/growth-standards';
import { syncEpoch } from '../database/schema/sync';
import { teams, workers } from '../database/schema/teams';
import { calculateSha256 } from '../hashing';
import { workerColumns } from '../team/workers';
import { deleteSignInCode } from './sign-in-codes';

const UPLOAD_GRACE_DAYS = 30;

/** The signed-in worker, with all that an empty pull needs, so that it costs one query. */
export interface Caller {
  tokenHash: string;
  worker: Worker;
  deactivatedAt: string | null;
  lastSyncAt: string | null;
  revision: number;
  team: typeof teams.$inferSelect;
  /** Null when the database has never been restored. */
  epoch: typeof syncEpoch.$inferSelect | null;
  growthStandardsVersion: string | null;
}

/** A deactivated worker keeps access for 30 days, to upload unsynced work. */
export function hasAccessEnded(deactivatedAt: string | null, now: Date): boolean {
  return deactivatedAt !== null && addDays(deactivatedAt, UPLOAD_GRACE_DAYS) <= now;
}

/** The returned function gives null for an unknown or revoked token. */
export function createAuthenticator(
  database: Database,
): (token: string, now: Date) => Promise<Caller | null> {
  const query = database
    .select({
      tokenHash: sessions.tokenHash,
      codeHash: sessions.codeHash,
      worker: workerColumns,
      deactivatedAt: workers.deactivatedAt,
      lastSyncAt: workers.lastSyncAt,
      revision: workers.revision,
      team: teams,
      epoch: syncEpoch,
      growthStandardsVersion: growthStandards.version,
    })
    .from(sessions)
    .innerJoin(workers, eq(workers.id, sessions.workerId))
    .innerJoin(teams, eq(teams.id, workers.teamId))
    .leftJoin(syncEpoch, sql`true`)
    .leftJoin(growthStandards, sql`true`)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('authenticate');

  return async (token, now) => {
    const [caller] = await query.execute({ tokenHash: calculateSha256(token) });
    if (!caller || hasAccessEnded(caller.deactivatedAt, now)) return null;
    // The token arrived, so its code must not open the phone again after five wrong PINs.
    if (caller.codeHash !== null) await deleteSignInCode(database, caller.codeHash);
    return caller;
  };
}
