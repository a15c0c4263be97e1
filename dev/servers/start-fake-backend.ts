import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { DevBackend, DevBackendOptions } from './dev-backend';
import { systemClock } from '../../server/src/clock';
import { loadContent } from '../../server/src/content/load-content';
import { CONTENT_DIRECTORY } from '../../server/src/paths';
import { buildProgrammeContent } from '../../test/factories/programme';
import { buildDemoRecords } from '../demo/demo-records';
import { DEMO_ACCOUNTS, DEMO_CENTRES, DEMO_TEAM, DEMO_VILLAGES } from '../demo/demo-team';
import { FakeApi } from '../fake-api/fake-api';

const FILES_PATH = '/content/files';

/** Serves the in-memory API with the demo team and the English content. */
export async function startBackend({ port }: DevBackendOptions): Promise<DevBackend> {
  const catalog = await loadContent(CONTENT_DIRECTORY);
  const fakeApi = new FakeApi(
    systemClock,
    buildProgrammeContent({
      ...catalog.getLearningContent('en', DEMO_TEAM.seasonCalendar),
      team: DEMO_TEAM,
      villages: DEMO_VILLAGES,
      centres: DEMO_CENTRES,
    }),
  );
  for (const { worker, childCount } of DEMO_ACCOUNTS) {
    const records = buildDemoRecords(worker.id, childCount, systemClock.now());
    records.child.forEach((child) => fakeApi.records.put('child', child));
    records.assessment.forEach((assessment) => fakeApi.records.put('assessment', assessment));
    records.referral.forEach((referral) => fakeApi.records.put('referral', referral));
  }

  const rewriteRequestPath = (path: string): string => path.slice(FILES_PATH.length);
  const app = new Hono()
    .use(`${FILES_PATH}/*`, cors(), serveStatic({ root: CONTENT_DIRECTORY, rewriteRequestPath }))
    .mount('/', fakeApi.app.fetch);
  const server = serve({ fetch: app.fetch, port });
  await once(server, 'listening');

  return {
    issueCode: async (worker) => fakeApi.issueSignInCode(worker),
    stop: async () => void server.close(),
  };
}
