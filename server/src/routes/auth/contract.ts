import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { idSchema, timestampSchema } from '@domain/fields';
import {
  MAX_STORED_WORKER_COUNT,
  SIGN_IN_CODE_LENGTH,
  storedWorkerSchema,
  workerSchema,
} from '@domain/team';

import {
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSE,
  SESSION_SECURITY,
} from '../../http/openapi';

const signInRequestSchema = z
  .object({
    code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
    installationId: z.string().regex(/^[\w-]{1,64}$/),
    storedWorkers: z
      .array(storedWorkerSchema)
      .max(MAX_STORED_WORKER_COUNT)
      .optional()
      .describe(
        'The workers whose databases the phone holds. Those lost in a restore are recreated',
      ),
    unlockedWorkerId: idSchema
      .optional()
      .describe('The one of storedWorkers whose PIN has unlocked the app'),
  })
  .meta({ id: 'SignInRequest' });

const signInReplySchema = z
  .object({ token: z.string(), worker: workerSchema, serverTime: timestampSchema })
  .meta({ id: 'SignInReply' });

export const signInRoute = createRoute({
  operationId: 'signIn',
  method: 'post',
  path: '/auth/sign-in',
  summary: 'Exchange a single-use code for a session token',
  description: 'The same installation may repeat the request until it first uses the token.',
  request: { body: describeJsonBody(signInRequestSchema) },
  responses: {
    200: describeJsonResponse(signInReplySchema, 'The new session'),
    default: ERROR_RESPONSE,
  },
});

export const signOutRoute = createRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/sign-out',
  summary: "End the caller's session",
  security: SESSION_SECURITY,
  responses: { 204: { description: 'The token is revoked' }, default: ERROR_RESPONSE },
});
