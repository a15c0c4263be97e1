import type { MiddlewareHandler } from 'hono';

import type { Caller } from '../auth/authenticate';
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

function createGuard(...assertions: ((caller: Caller) => void)[]): Guard {
  return async (context, next) => {
    const caller = context.var.caller as Caller | undefined;
    if (!caller) throw new ApiError('unauthenticated', 'Bearer token is missing or revoked');
    for (const assert of assertions) assert(caller);
    // The phone's HTTP cache is not encrypted.
    context.header('Cache-Control', 'no-store');
    await next();
  };
}

/** Each guard checks the caller that `createAdmission` has identified. */
export function createGuards(): Guards {
  return {
    requireSession: createGuard(),
    requireActiveWorker: createGuard(assertActive),
    requireActiveSupervisor: createGuard(assertActive, assertSupervisor),
  };
}
