import { createMiddleware } from 'hono/factory';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { hasBearerSecret } from '../../http/bearer-token';
import { createRouter, type Router } from '../../http/router';
import { recordDeliveryReport } from '../../sms/record-delivery-report';
import { MESSAGE_ID_PATTERN, reportDeliveryRoute } from './contract';

/** With no `reportSecret`, every report is refused. */
export function createSmsRouter({ database }: Dependencies, reportSecret?: string): Router {
  const router = createRouter();
  router.openAPIRegistry.registerComponent('securitySchemes', 'gatewaySecret', {
    type: 'http',
    scheme: 'bearer',
  });

  const requireSecret = createMiddleware(async (context, next) => {
    if (!(await hasBearerSecret(context, reportSecret))) {
      throw new ApiError('unauthenticated', 'The bearer token must be SMS_REPORT_SECRET');
    }
    await next();
  });

  router.openapi({ ...reportDeliveryRoute, middleware: requireSecret }, async (context) => {
    const { messageId, status } = context.req.valid('json');
    const outboxId = messageId.replace(MESSAGE_ID_PATTERN, '$1');
    if (!(await recordDeliveryReport(database, outboxId, status))) {
      throw new ApiError('notFound', 'No message has this messageId');
    }
    return context.body(null, 204);
  });

  return router;
}
