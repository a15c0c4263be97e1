import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { idSchema, timestampSchema } from '@domain/fields';
import { childSchema } from '@domain/records';
import { workerSchema } from '@domain/team';
import { newWorkerSchema, teamDashboardSchema } from '@domain/team-dashboard';

import {
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSE,
  SESSION_SECURITY,
} from '../../http/openapi';

const params = z.object({ workerId: idSchema });

const signInCodeSchema = z
  .object({ code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'SignInCode' });

const childMoveSchema = z
  .object({
    toWorkerId: idSchema,
    childIds: z.array(idSchema).max(10_000).optional().describe('Every child by default'),
  })
  .meta({ id: 'ChildMove' });

export const getTeamRoute = createRoute({
  operationId: 'getTeam',
  method: 'get',
  path: '/team',
  summary: "Get the dashboard of the supervisor's team",
  security: SESSION_SECURITY,
  responses: {
    200: describeJsonResponse(teamDashboardSchema, 'The dashboard'),
    default: ERROR_RESPONSE,
  },
});

export const addWorkerRoute = createRoute({
  operationId: 'addWorker',
  method: 'post',
  path: '/team/workers',
  summary: "Add a worker to the supervisor's team",
  security: SESSION_SECURITY,
  request: { body: describeJsonBody(newWorkerSchema) },
  responses: { 200: describeJsonResponse(workerSchema, 'The worker'), default: ERROR_RESPONSE },
});

export const issueSignInCodeRoute = createRoute({
  operationId: 'issueSignInCode',
  method: 'post',
  path: '/team/workers/{workerId}/sign-in-codes',
  summary: 'Issue a single-use sign-in code that is valid for 24 hours',
  security: SESSION_SECURITY,
  request: { params },
  responses: { 200: describeJsonResponse(signInCodeSchema, 'The code'), default: ERROR_RESPONSE },
});

export const revokeSessionsRoute = createRoute({
  operationId: 'revokeSessions',
  method: 'delete',
  path: '/team/workers/{workerId}/sessions',
  summary: "Revoke the worker's sessions and unused codes",
  security: SESSION_SECURITY,
  request: { params },
  responses: {
    200: describeJsonResponse(z.object({ sessionCount: z.int() }), 'The number revoked'),
    default: ERROR_RESPONSE,
  },
});

export const deactivateWorkerRoute = createRoute({
  operationId: 'deactivateWorker',
  method: 'post',
  path: '/team/workers/{workerId}/deactivate',
  summary: "Stop the worker's pulls at once, and their pushes after 30 days",
  security: SESSION_SECURITY,
  request: { params },
  responses: { 204: { description: 'The change is saved' }, default: ERROR_RESPONSE },
});

export const reactivateWorkerRoute = createRoute({
  ...deactivateWorkerRoute,
  operationId: 'reactivateWorker',
  path: '/team/workers/{workerId}/reactivate',
  summary: 'Undo a deactivation',
});

export const listChildrenRoute = createRoute({
  operationId: 'listWorkerChildren',
  method: 'get',
  path: '/team/workers/{workerId}/children',
  summary: "List the worker's children, except deleted ones",
  security: SESSION_SECURITY,
  request: { params },
  responses: {
    200: describeJsonResponse(z.object({ children: z.array(childSchema) }), 'The children'),
    default: ERROR_RESPONSE,
  },
});

export const moveChildrenRoute = createRoute({
  operationId: 'moveChildren',
  method: 'post',
  path: '/team/workers/{workerId}/move-children',
  summary: "Move the worker's children, with their records, to another worker of the team",
  security: SESSION_SECURITY,
  request: { params, body: describeJsonBody(childMoveSchema) },
  responses: {
    200: describeJsonResponse(z.object({ childCount: z.int() }), 'The number moved'),
    default: ERROR_RESPONSE,
  },
});
