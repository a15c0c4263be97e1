import type { MiddlewareHandler } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { type Caller, createAuthenticator } from '../auth/authenticate';
import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';
import type { AppEnvironment } from './router';

type Guard = MiddlewareHandler<AppEnvironment>;

export interface Guards {
  /** Any signed-in worker, including a deactivated one who may still upload. */
  requireSession: Guard;
  requireActiveWorker: Guard;
  requireActiveSupervisor: Guard;
}

export function assertSupervisor({ worker }: Caller): void {
  if (worker.role !== 'supervisor') throw new ApiError('forbidden', 'Role must be supervisor');
}

function assertActive({ deactivatedAt }: Caller): void {
  if (deactivatedAt !== null) throw new ApiError('deactivated', 'The worker is deactivated');
}

/** `maxRequestsPerMinute` applies to each session, in each server process. */
export function createGuards(
  { database, clock }: Dependencies,
  maxRequestsPerMinute: number,
): Guards {
  const authenticate = createAuthenticator(database);
  const rateLimiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 });

  function throwRateLimited({ msBeforeNext }: RateLimiterRes): never {
    const message = `More than ${maxRequestsPerMinute} requests in one minute`;
    throw new ApiError('rateLimited', message, Math.ceil(msBeforeNext / 1000));
  }

  function createGuard(...assertions: ((caller: Caller) => void)[]): Guard {
    return async (context, next) => {
      const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      const caller = token ? await authenticate(token, clock.now()) : null;
      if (!caller) throw new ApiError('unauthenticated', 'Bearer token is missing or revoked');
      context.set('caller', caller);
      await rateLimiter.consume(caller.tokenHash).catch(throwRateLimited);
      for (const assert of assertions) assert(caller);
      // The phone's HTTP cache is not encrypted.
      context.header('Cache-Control', 'no-store');
      await next();
    };
  }

  return {
    requireSession: createGuard(),
    requireActiveWorker: createGuard(assertActive),
    requireActiveSupervisor: createGuard(assertActive, assertSupervisor),
  };
}
