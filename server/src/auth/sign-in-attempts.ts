import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq, inArray, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { signInAttempts } from '../database/schema/auth';
import { ApiError } from '../http/api-error';

const WINDOW_MINUTES = 15;

async function deleteExpiredAttempts(database: Database, now: Date): Promise<void> {
  const expiredKeys = database
    .select({ clientKey: signInAttempts.clientKey })
    .from(signInAttempts)
    .where(lte(signInAttempts.expiresAt, now.toISOString()))
    .for('update', { skipLocked: true });
  await database.delete(signInAttempts).where(inArray(signInAttempts.clientKey, expiredKeys));
}

/**
 * Counts an attempt before the code is compared, so that parallel guesses cannot outrun the
 * limit. Throws when `clientKey` has had more than `maxAttemptCount` in 15 minutes.
 */
export async function countSignInAttempt(
  database: Database,
  { clientKey, maxAttemptCount }: { clientKey: string; maxAttemptCount: number },
  now: Date,
): Promise<void> {
  await deleteExpiredAttempts(database, now);
  const [row] = await database
    .insert(signInAttempts)
    .values({
      clientKey,
      attemptCount: 1,
      expiresAt: addMinutes(now, WINDOW_MINUTES).toISOString(),
    })
    .onConflictDoUpdate({
      target: signInAttempts.clientKey,
      set: { attemptCount: sql`${signInAttempts.attemptCount} + 1` },
    })
    .returning();
  if (row && row.attemptCount > maxAttemptCount) {
    const retryAfterSeconds = differenceInSeconds(row.expiresAt, now, { roundingMethod: 'ceil' });
    throw new ApiError('rateLimited', 'Too many failed sign-in attempts', retryAfterSeconds);
  }
}

/** Only failed attempts stay counted. */
export async function discountSignInAttempt(database: Database, clientKey: string): Promise<void> {
  await database
    .update(signInAttempts)
    .set({ attemptCount: sql`${signInAttempts.attemptCount} - 1` })
    .where(eq(signInAttempts.clientKey, clientKey));
}
