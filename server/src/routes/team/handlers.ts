import { sql } from 'drizzle-orm';

import { revokeSessions } from '../../auth/sessions';
import { issueSignInCode } from '../../auth/sign-in-codes';
import { children } from '../../database/schema/screening';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Guards } from '../../http/guards';
import { createRouter, type Router } from '../../http/router';
import { listRecords } from '../../sync/record-tables';
import { buildTeamDashboard } from '../../team/dashboard';
import {
  addTeamWorker,
  getManagedWorker,
  getTeamMember,
  setDeactivatedAt,
} from '../../team/manage-workers';
import { moveChildren } from '../../team/move-children';
import {
  addWorkerRoute,
  deactivateWorkerRoute,
  getTeamRoute,
  issueSignInCodeRoute,
  listChildrenRoute,
  moveChildrenRoute,
  reactivateWorkerRoute,
  revokeSessionsRoute,
} from './contract';

export function createTeamRouter(
  dependencies: Dependencies,
  { requireActiveSupervisor: middleware }: Guards,
): Router {
  const { database, clock } = dependencies;
  const router = createRouter();

  router.openapi({ ...getTeamRoute, middleware }, async (context) =>
    context.json(await buildTeamDashboard(dependencies, context.var.caller), 200),
  );

  router.openapi({ ...addWorkerRoute, middleware }, async (context) => {
    const newWorker = context.req.valid('json');
    const worker = await addTeamWorker(database, context.var.caller.worker, newWorker, clock.now());
    return context.json(worker, 200);
  });

  router.openapi({ ...issueSignInCodeRoute, middleware }, async (context) => {
    const { workerId } = context.req.valid('param');
    await getManagedWorker(database, context.var.caller.worker, workerId);
    return context.json(await issueSignInCode(database, workerId, clock.now()), 200);
  });

  router.openapi({ ...revokeSessionsRoute, middleware }, async (context) => {
    const { workerId } = context.req.valid('param');
    await getManagedWorker(database, context.var.caller.worker, workerId);
    return context.json({ sessionCount: await revokeSessions(database, workerId) }, 200);
  });

  router.openapi({ ...deactivateWorkerRoute, middleware }, async (context) => {
    const { workerId } = context.req.valid('param');
    const { deactivatedAt } = await getManagedWorker(database, context.var.caller.worker, workerId);
    await setDeactivatedAt(database, workerId, deactivatedAt ?? clock.now().toISOString());
    return context.body(null, 204);
  });

  router.openapi({ ...reactivateWorkerRoute, middleware }, async (context) => {
    const { workerId } = context.req.valid('param');
    await getManagedWorker(database, context.var.caller.worker, workerId);
    await setDeactivatedAt(database, workerId, null);
    return context.body(null, 204);
  });

  router.openapi({ ...listChildrenRoute, middleware }, async (context) => {
    const { workerId } = context.req.valid('param');
    await getTeamMember(database, context.var.caller.worker, workerId);
    const condition = sql`${children.ownerId} = ${workerId} and not ${children.deleted}`;
    return context.json({ children: await listRecords(database, 'child', condition) }, 200);
  });

  router.openapi({ ...moveChildrenRoute, middleware }, async (context) => {
    const fromWorkerId = context.req.valid('param').workerId;
    const { toWorkerId, childIds } = context.req.valid('json');
    await getTeamMember(database, context.var.caller.worker, fromWorkerId);
    const recipient = await getTeamMember(database, context.var.caller.worker, toWorkerId);
    if (toWorkerId === fromWorkerId || recipient.deactivatedAt !== null) {
      throw new ApiError('conflict', 'toWorkerId must be another worker, and active');
    }
    const childCount = await moveChildren(database, { fromWorkerId, toWorkerId, childIds });
    return context.json({ childCount }, 200);
  });

  return router;
}
