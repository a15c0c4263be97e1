import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';

import { ApiError } from './api-error';

/** Applies before and after decompression. A full batch of the largest records is about 250 kB. */
export const MAX_BODY_BYTE_COUNT = 1_000_000;

const gunzipAsync = promisify(gunzip);

function createTooLargeError(): ApiError {
  return new ApiError('tooLarge', `Request body exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
}

const limitStreamedBody = bodyLimit({
  maxSize: MAX_BODY_BYTE_COUNT,
  onError: () => {
    throw createTooLargeError();
  },
});

/**
 * `bodyLimit` opens the body even to compare Content-Length. Node then cannot discard a refused
 * body and drops the connection, which fails the client's next request.
 */
export const limitRequestBody = createMiddleware(async (context, next) => {
  const contentLength = context.req.header('Content-Length');
  if (contentLength === undefined) return limitStreamedBody(context, next);
  if (Number(contentLength) > MAX_BODY_BYTE_COUNT) throw createTooLargeError();
  await next();
});

/** An upload cut off by the network is the client's failure, and is not logged as the server's. */
export async function readBody(request: Request): Promise<Buffer> {
  try {
    return Buffer.from(await request.arrayBuffer());
  } catch {
    throw new ApiError('invalidRequest', 'Request body is incomplete');
  }
}

async function decompressBody(body: Buffer): Promise<Buffer<ArrayBuffer>> {
  try {
    return await gunzipAsync(body, { maxOutputLength: MAX_BODY_BYTE_COUNT });
  } catch (error) {
    if (error instanceof RangeError) throw createTooLargeError();
    throw new ApiError('invalidRequest', 'Request body is not valid gzip');
  }
}

/**
 * Turns an `application/gzip` body into the JSON that it holds. The media type marks the
 * compression, because React Native on Android removes Content-Encoding from a binary body.
 */
export const decompressRequestBody = createMiddleware(async (context, next) => {
  if (context.req.header('Content-Type') === 'application/gzip') {
    const { raw } = context.req;
    const headers = new Headers(raw.headers);
    headers.set('Content-Type', 'application/json');
    context.req.raw = new Request(raw, {
      headers,
      body: await decompressBody(await readBody(raw)),
    });
  }
  await next();
});
