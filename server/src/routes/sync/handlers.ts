import type { PushItem, PushResult } from '@domain/sync-protocol';

import type { Caller } from '../../auth/authenticate';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { assertSupervisor, type Guards } from '../../http/guards';
import { sendJsonText } from '../../http/json-response';
import { decompressRequestBody } from '../../http/request-body';
import { createRouter, type Router } from '../../http/router';
import { createPullHandler, formatPullReply, recordSyncTime } from '../../sync/pull';
import { pushItems } from '../../sync/push';
import { type PullReply, pullRoute, pushRoute, pushSignOffsRoute } from './contract';

export function createSyncRouter(
  dependencies: Dependencies,
  guards: Guards,
  pullPageSize: number,
): Router {
  const { database, clock } = dependencies;
  const router = createRouter();
  const pullChanges = createPullHandler(dependencies, pullPageSize);
  const pushMiddleware = [guards.requireSession, decompressRequestBody];

  async function answerPush(
    caller: Caller,
    items: PushItem[],
  ): Promise<{ results: PushResult[]; serverTime: string }> {
    const results = await pushItems(dependencies, caller, items);
    await recordSyncTime(database, caller, clock.now());
    return { results, serverTime: clock.now().toISOString() };
  }

  router.openapi({ ...pushRoute, middleware: pushMiddleware }, async (context) => {
    const { items } = context.req.valid('json');
    return context.json(await answerPush(context.var.caller, items), 200);
  });

  router.openapi({ ...pushSignOffsRoute, middleware: pushMiddleware }, async (context) => {
    assertSupervisor(context.var.caller);
    const { items } = context.req.valid('json');
    if (items.some(({ entity }) => entity !== 'signOff')) {
      throw new ApiError('invalidRequest', 'Each item must have entity signOff');
    }
    return context.json(await answerPush(context.var.caller, items), 200);
  });

  router.openapi({ ...pullRoute, middleware: guards.requireActiveWorker }, async (context) => {
    const { caller } = context.var;
    await recordSyncTime(database, caller, clock.now());
    const page = await pullChanges(caller, context.req.valid('query').since);
    // The compression middleware cannot see the length of a JSON body, and gzip enlarges a short one.
    if (!page.changesJson) context.header('Cache-Control', 'no-store, no-transform');
    return sendJsonText<PullReply>(context, formatPullReply(page));
  });

  return router;
}
