import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { describeJsonResponse, ERROR_RESPONSE } from '../../http/openapi';

export const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The database answered'),
    default: ERROR_RESPONSE,
  },
});
