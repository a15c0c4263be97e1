import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { certificationSchema } from '@domain/certification';
import { idSchema, timestampSchema } from '@domain/fields';
import {
  MAX_PUSH_ITEM_COUNT,
  pushItemSchema,
  pushResultSchema,
  RECORD_SCHEMAS,
} from '@domain/sync-protocol';

import {
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSE,
  SESSION_SECURITY,
} from '../../http/openapi';
import { CURSOR_PATTERN } from '../../sync/cursor';

const pushRequestSchema = z
  .object({ items: z.array(pushItemSchema).max(MAX_PUSH_ITEM_COUNT) })
  .meta({ id: 'PushRequest' });

const pushReplySchema = z
  .object({ results: z.array(pushResultSchema), serverTime: timestampSchema })
  .meta({ id: 'PushReply' });

const changesSchema = z
  .object({
    child: z.array(RECORD_SCHEMAS.child),
    assessment: z.array(RECORD_SCHEMAS.assessment),
    referral: z.array(RECORD_SCHEMAS.referral),
    moduleProgress: z.array(RECORD_SCHEMAS.moduleProgress),
    quizAttempt: z.array(RECORD_SCHEMAS.quizAttempt),
    signOff: z.array(RECORD_SCHEMAS.signOff),
  })
  .partial()
  .meta({ id: 'Changes' });

const pullReplySchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
    contentVersion: z.string(),
    reset: z
      .boolean()
      .optional()
      .describe('The database was restored: push every record again. This reply is the first page'),
    changes: changesSchema.optional(),
    removedChildIds: z.array(idSchema).optional().describe('Children moved to another worker'),
    certification: certificationSchema.optional(),
  })
  .meta({ id: 'PullReply' });

export type PullReply = z.infer<typeof pullReplySchema>;

export const pushRoute = createRoute({
  operationId: 'push',
  method: 'post',
  path: '/sync/push',
  summary: 'Upload records, parents first',
  description:
    'The JSON may be gzipped and sent as application/gzip. Repeating a push changes nothing.',
  security: SESSION_SECURITY,
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: {
    200: describeJsonResponse(pushReplySchema, 'One result for each item'),
    default: ERROR_RESPONSE,
  },
});

export const pushSignOffsRoute = createRoute({
  ...pushRoute,
  operationId: 'pushSignOffs',
  path: '/signoffs',
  summary: "Upload a supervisor's signOff items",
});

export const pullRoute = createRoute({
  operationId: 'pull',
  method: 'get',
  path: '/sync/pull',
  summary: "Get the next page of the caller's changed records",
  security: SESSION_SECURITY,
  request: {
    query: z.object({
      since: z
        .union([z.string().regex(CURSOR_PATTERN), z.literal('')])
        .optional()
        .describe('The cursor of the previous reply; empty or absent for the first pull'),
    }),
  },
  responses: {
    200: describeJsonResponse(
      pullReplySchema,
      'One page, without its empty fields. The last page after any change has certification',
    ),
    default: ERROR_RESPONSE,
  },
});
