import { deleteSession } from '../../auth/sessions';
import { signIn } from '../../auth/sign-in';
import type { Dependencies } from '../../dependencies';
import { getClientAddress } from '../../http/client-address';
import type { Guards } from '../../http/guards';
import { createRouter, type Router } from '../../http/router';
import { signInRoute, signOutRoute } from './contract';

export function createAuthRouter(
  dependencies: Dependencies,
  { requireSession }: Guards,
  trustedProxyCount: number,
): Router {
  const { database, clock } = dependencies;
  const router = createRouter();

  router.openapi(signInRoute, async (context) => {
    const clientAddress = getClientAddress(context, trustedProxyCount);
    const request = { ...context.req.valid('json'), clientAddress };
    const session = await signIn(dependencies, request, clock.now());
    context.header('Cache-Control', 'no-store');
    return context.json({ ...session, serverTime: clock.now().toISOString() }, 200);
  });

  router.openapi({ ...signOutRoute, middleware: requireSession }, async (context) => {
    await deleteSession(database, context.var.caller.tokenHash);
    return context.body(null, 204);
  });

  return router;
}
