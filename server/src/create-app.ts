import { compress } from 'hono/compress';
import { cors } from 'hono/cors';

import type { Config } from './config';
import type { Dependencies } from './dependencies';
import { createAdmission } from './http/admission';
import { createErrorHandler } from './http/error-handler';
import { createGuards } from './http/guards';
import { limitRequestBody } from './http/request-body';
import { createRequestLog } from './http/request-log';
import { createRouter, type Router } from './http/router';
import { createAttachmentRouter } from './routes/attachments/handlers';
import { createAuthRouter } from './routes/auth/handlers';
import { createContentRouter } from './routes/content/handlers';
import { createHealthRouter } from './routes/health/handlers';
import { createSmsRouter } from './routes/sms/handlers';
import { createLanguageRouter } from './routes/languages/handlers';
import { createSyncRouter } from './routes/sync/handlers';
import { createTeamRouter } from './routes/team/handlers';

export function createApp(dependencies: Dependencies, config: Config): Router {
  const app = createRouter();
  const guards = createGuards();

  app.use(createRequestLog(dependencies.logger));
  if (config.CORS_ORIGIN) app.use(cors({ origin: config.CORS_ORIGIN, maxAge: 3600 }));
  app.use(compress({ encoding: 'gzip' }));

  // Before the rate limits, so that no client can make a load balancer drop this process.
  app.route('/', createHealthRouter(dependencies));

  app.use(createAdmission(dependencies, config));
  app.on(['POST', 'PUT'], '*', limitRequestBody);
  app.route('/', createLanguageRouter(dependencies));
  app.route('/', createAuthRouter(dependencies, guards, config.TRUSTED_PROXY_COUNT));
  app.route('/', createContentRouter(dependencies, guards));
  app.route('/', createSyncRouter(dependencies, guards, config.PULL_PAGE_SIZE));
  app.route('/', createAttachmentRouter(dependencies, guards));
  app.route('/', createTeamRouter(dependencies, guards));
  app.route('/', createSmsRouter(dependencies, config.smsGateway?.reportSecret));

  app.notFound((context) => context.json({ code: 'notFound', message: 'No such route' }, 404));
  app.onError(createErrorHandler(dependencies.logger));
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  return app;
}
