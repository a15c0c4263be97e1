import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { Caller } from '../auth/authenticate';
import type { Logger } from '../logger';

/** Logs the route's pattern and never the URL, headers or body, which can hold personal data. */
export function createRequestLog(
  logger: Logger,
): MiddlewareHandler<{ Variables: { caller?: Caller } }> {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startMs),
        workerId: context.var.caller?.worker.id,
      },
      'Request',
    );
  };
}
