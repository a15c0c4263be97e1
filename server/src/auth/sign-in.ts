import { eq } from 'drizzle-orm';

import type { Worker } from '@domain/team';

import { workers } from '../database/schema/teams';
import type { Dependencies } from '../dependencies';
import { calculateSha256 } from '../hashing';
import { ApiError } from '../http/api-error';
import { workerColumns } from '../team/workers';
import { hasAccessEnded } from './authenticate';
import { type PhoneWorkers, recoverWorkers } from './recover-workers';
import { createSession } from './sessions';
import { countSignInAttempt, discountSignInAttempt } from './sign-in-attempts';
import { hashSignInCode, redeemSignInCode } from './sign-in-codes';

export const MAX_FAILURES_PER_INSTALLATION = 10;
/** Higher, because a mobile network puts many phones behind one address. */
export const MAX_FAILURES_PER_ADDRESS = 100;

interface SignInRequest extends PhoneWorkers {
  code: string;
  installationId: string;
  clientAddress: string;
}

interface NewSession {
  token: string;
  worker: Worker;
}

async function exchangeCode(
  { database, logger }: Dependencies,
  { code, installationId, ...phoneWorkers }: SignInRequest,
  now: Date,
): Promise<NewSession | null> {
  const codeHash = await hashSignInCode(code);
  return database.transaction(async (transaction) => {
    const workerId = await redeemSignInCode(transaction, { codeHash, installationId }, now);
    if (workerId === null) return null;
    const [row] = await transaction
      .select({ worker: workerColumns, deactivatedAt: workers.deactivatedAt })
      .from(workers)
      .where(eq(workers.id, workerId));
    if (!row || hasAccessEnded(row.deactivatedAt, now)) return null;
    const worker = await recoverWorkers(transaction, logger, row.worker, phoneWorkers);
    const session = { workerId: worker.id, installationId, codeHash };
    return { token: await createSession(transaction, session, now), worker };
  });
}

export async function signIn(
  dependencies: Dependencies,
  request: SignInRequest,
  now: Date,
): Promise<NewSession> {
  const { database } = dependencies;
  const limits = [
    {
      clientKey: `address:${calculateSha256(request.clientAddress)}`,
      maxAttemptCount: MAX_FAILURES_PER_ADDRESS,
    },
    {
      clientKey: `installation:${request.installationId}`,
      maxAttemptCount: MAX_FAILURES_PER_INSTALLATION,
    },
  ];
  for (const limit of limits) await countSignInAttempt(database, limit, now);
  const session = await exchangeCode(dependencies, request, now);
  if (!session) throw new ApiError('invalidCode', 'code is unknown, expired or already used');
  for (const { clientKey } of limits) await discountSignInAttempt(database, clientKey);
  return session;
}
