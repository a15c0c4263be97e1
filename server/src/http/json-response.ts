import type { Context, TypedResponse } from 'hono';

type JsonResponse<Body> = Response & TypedResponse<Body, 200, 'json'>;

/** Like `context.json`, for a `Body` that is already serialised. */
export function sendJsonText<Body>(context: Context, json: string): JsonResponse<Body> {
  const response: Response = context.body(json, 200, { 'Content-Type': 'application/json' });
  return response as JsonResponse<Body>;
}
