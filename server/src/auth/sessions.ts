import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/database';
import { sessions, signInCodes } from '../database/schema/auth';
import { calculateSha256 } from '../hashing';

/** Returns the token. It replaces any earlier token of the same worker and installation. */
export async function createSession(
  database: Queryable,
  session: { workerId: string; installationId: string; codeHash: string | null },
  now: Date,
): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  const row = { ...session, tokenHash: calculateSha256(token), createdAt: now.toISOString() };
  await database
    .insert(sessions)
    .values(row)
    .onConflictDoUpdate({ target: [sessions.workerId, sessions.installationId], set: row });
  return token;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Ends all of the worker's sessions, voids their codes, and returns the number of sessions. */
export function revokeSessions(database: Queryable, workerId: string): Promise<number> {
  return database.transaction(async (transaction) => {
    // Codes go first: this waits for a sign-in in progress, whose session is then deleted too.
    await transaction.delete(signInCodes).where(eq(signInCodes.workerId, workerId));
    const result = await transaction.delete(sessions).where(eq(sessions.workerId, workerId));
    return result.rowCount ?? 0;
  });
}
