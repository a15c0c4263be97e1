import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Each trusted proxy appends its peer to X-Forwarded-For. Earlier entries come from the client. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  // A request passed to `app.fetch` in process has no bindings, and so no socket.
  const peerAddress = context.env ? getConnInfo(context).remote.address : undefined;
  const addresses = [...forwardedAddresses, peerAddress ?? ''];
  return addresses[Math.max(0, addresses.length - 1 - trustedProxyCount)]!.trim();
}
