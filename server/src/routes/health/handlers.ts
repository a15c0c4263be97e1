import { sql } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { createRouter, type Router } from '../../http/router';
import { getHealthRoute } from './contract';

export function createHealthRouter({ database, logger }: Dependencies): Router {
  const router = createRouter();

  router.openapi(getHealthRoute, async (context) => {
    try {
      await database.execute(sql`select 1`);
    } catch (err) {
      logger.error({ err }, 'Health check failed');
      throw new ApiError('unavailable', 'The database is unreachable');
    }
    return context.json({ status: 'ok' } as const, 200);
  });

  return router;
}
