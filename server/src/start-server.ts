import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import type { Clock } from './clock';
import type { Config } from './config';
import { loadContent } from './content/load-content';
import { createApp } from './create-app';
import { openDatabase } from './database/database';
import type { Dependencies } from './dependencies';
import { startJobs } from './jobs/start-jobs';
import type { Logger } from './logger';
import { CONTENT_DIRECTORY } from './paths';
import { createSmsGateway } from './sms/gateway';

/** Longer than the 60 s idle timeout of common load balancers, which must close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface RunningServer extends Dependencies {
  /** On the loopback interface. */
  url: string;
  port: number;
  /** Lets the requests and jobs in progress finish, then closes the database pool. */
  stop(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now; the others become idle as they reply.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(
  config: Config,
  { clock, logger }: { clock: Clock; logger: Logger },
): Promise<RunningServer> {
  const content = await loadContent(CONTENT_DIRECTORY);
  const database = openDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const dependencies = { database, clock, logger, content };

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(createApp(dependencies, config).fetch),
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.HOST, port }, 'Listening');

  if (!config.smsGateway) logger.warn('SMTP_HOST is not set, so every SMS will fail');
  const smsGateway = createSmsGateway(config.smsGateway);
  const stopJobs = config.RUN_JOBS ? startJobs({ ...dependencies, smsGateway }) : undefined;

  return {
    ...dependencies,
    url: `http://127.0.0.1:${port}`,
    port,
    async stop() {
      await Promise.all([closeHttpServer(server), stopJobs?.()]);
      await database.$client.end();
      logger.info('Stopped');
    },
  };
}
