import { randomInt, scrypt } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';

import { SIGN_IN_CODE_LENGTH } from '@domain/team';

import type { Queryable } from '../database/database';
import { signInCodes } from '../database/schema/auth';

const CODE_LIFETIME_HOURS = 24;

/**
 * Twelve digits are too few for a fast hash. The salt is constant because the hash is the
 * lookup key.
 */
export function hashSignInCode(code: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, 'kula sign-in code', 32, { cost: 4096 }, (error, key) =>
      error ? reject(error) : resolve(key.toString('base64url')),
    );
  });
}

export async function issueSignInCode(
  database: Queryable,
  workerId: string,
  now: Date,
): Promise<{ code: string; expiresAt: string }> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addHours(now, CODE_LIFETIME_HOURS).toISOString();
  await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.workerId, workerId), lte(signInCodes.expiresAt, now.toISOString())));
  await database
    .insert(signInCodes)
    .values({ codeHash: await hashSignInCode(code), workerId, expiresAt });
  return { code, expiresAt };
}

/**
 * Binds the code to `installationId` and returns its worker's id. Returns null when the code is
 * unknown, expired or bound to another installation.
 */
export async function redeemSignInCode(
  database: Queryable,
  { codeHash, installationId }: { codeHash: string; installationId: string },
  now: Date,
): Promise<string | null> {
  const [row] = await database
    .update(signInCodes)
    .set({ installationId })
    .where(
      and(
        eq(signInCodes.codeHash, codeHash),
        gt(signInCodes.expiresAt, now.toISOString()),
        or(isNull(signInCodes.installationId), eq(signInCodes.installationId, installationId)),
      ),
    )
    .returning({ workerId: signInCodes.workerId });
  return row?.workerId ?? null;
}

export async function deleteSignInCode(database: Queryable, codeHash: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.codeHash, codeHash));
}
