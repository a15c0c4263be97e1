import type { Context } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';

export function getBearerToken(context: Context): string | undefined {
  return context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Compares in constant time. False when there is no `secret`. */
export async function hasBearerSecret(context: Context, secret?: string): Promise<boolean> {
  const header = context.req.header('Authorization');
  return !!secret && !!header && timingSafeEqual(header, `Bearer ${secret}`);
}
