import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';

import { describeIssues } from '@domain/sync-merge';

import type { Caller } from '../auth/authenticate';
import { ApiError } from './api-error';

export interface AppEnvironment {
  Bindings: HttpBindings;
  /** `caller` is set for a valid session, which only a guard ensures. */
  Variables: { caller: Caller };
}

export type Router = OpenAPIHono<AppEnvironment>;

export function createRouter(): Router {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (result.success) return;
      // Status 413 tells the phone to split its batch.
      const hasTooManyItems = result.error.issues.some(
        (issue) => issue.code === 'too_big' && issue.origin === 'array',
      );
      const code = hasTooManyItems ? 'tooLarge' : 'invalidRequest';
      throw new ApiError(code, describeIssues(result.error));
    },
  });
}
