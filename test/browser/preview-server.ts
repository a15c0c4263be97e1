import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';

import { PREVIEW_DIRECTORY } from './export-preview';

/** Serves the exported app, and forwards `/api` to the server at `apiUrl`. */
export async function startPreviewServer(apiUrl: string) {
  const app = new Hono()
    .all('/api/*', ({ req }) => proxy(req.url.replace(/^.*?\/api/, apiUrl), req))
    .use(serveStatic({ root: PREVIEW_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_DIRECTORY, path: 'index.html' }));
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
