import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { describeJsonBody, ERROR_RESPONSE } from '../../http/openapi';

/** A Message-ID, with or without its angle brackets. The group is the outbox row's id. */
export const MESSAGE_ID_PATTERN = /^<?([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})@[^\s>]+>?$/;

const deliveryReportSchema = z
  .object({
    messageId: z.string().regex(MESSAGE_ID_PATTERN, "Expected the mail's Message-ID header"),
    status: z.enum(['delivered', 'failed']),
  })
  .meta({ id: 'DeliveryReport' });

export const reportDeliveryRoute = createRoute({
  operationId: 'reportDelivery',
  method: 'post',
  path: '/sms/delivery-reports',
  summary: "Record the SMS gateway's delivery report",
  description: 'The bearer token is SMS_REPORT_SECRET. Repeating a report changes nothing.',
  security: [{ gatewaySecret: [] }],
  request: { body: describeJsonBody(deliveryReportSchema) },
  responses: { 204: { description: 'The report is recorded' }, default: ERROR_RESPONSE },
});
