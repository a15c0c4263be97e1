import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { eq, getTableColumns } from 'drizzle-orm';
import { getMimeType } from 'hono/utils/mime';

import { calculateContentVersion } from '../../content/content-version';
import { growthStandards } from '../../database/schema/growth-standards';
import { centres } from '../../database/schema/teams';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Guards } from '../../http/guards';
import { createRouter, type Router } from '../../http/router';
import { listLanguages } from '../../languages/pack-store';
import { listVillages } from '../../team/villages';
import { getContentFileRoute, getContentRoute, getGrowthStandardsRoute } from './contract';

export function createContentRouter(
  { database, content }: Dependencies,
  { requireActiveWorker: middleware }: Guards,
): Router {
  const router = createRouter();
  const { teamId: _teamId, ...centreColumns } = getTableColumns(centres);

  router.openapi({ ...getContentRoute, middleware }, async (context) => {
    const { caller } = context.var;
    const { contentRevision: _contentRevision, ...team } = caller.team;
    const language = context.req.valid('query').language ?? caller.worker.language;
    const reply = {
      version: calculateContentVersion(content, caller),
      worker: caller.worker,
      team,
      villages: await listVillages(database, team.id),
      centres: await database
        .select(centreColumns)
        .from(centres)
        .where(eq(centres.teamId, team.id))
        .orderBy(centres.name),
      ...content.getLearningContent(language, team.seasonCalendar),
      languages: await listLanguages(database),
      growthStandardsVersion: caller.growthStandardsVersion,
    };
    return context.json(reply, 200);
  });

  // An OpenAPI path cannot express a parameter that spans segments, so Hono routes this directly.
  router.openAPIRegistry.registerPath(getContentFileRoute);
  router.get('/content/files/:path{.+}', middleware, async (context) => {
    const file = content.getFile(context.req.param('path'));
    if (!file) throw new ApiError('notFound', 'path is not a file of the content');
    context.header('Content-Type', getMimeType(file.path));
    return context.body(await readFile(join(content.directory, file.path)));
  });

  router.openapi({ ...getGrowthStandardsRoute, middleware }, async (context) => {
    const [row] = await database.select().from(growthStandards);
    if (!row) throw new ApiError('notFound', 'No growth standards have been imported');
    return context.json(row.document, 200);
  });

  return router;
}
