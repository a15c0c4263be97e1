import { getMimeType } from 'hono/utils/mime';

import { getLanguageFileRoute, listLanguagesRoute } from './contract';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { createRouter, type Router } from '../../http/router';
import { findLanguageFile, listLanguages } from '../../languages/pack-store';

/** These routes need no session, because a worker chooses a language in order to sign in. */
export function createLanguageRouter({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(listLanguagesRoute, async (context) => {
    context.header('Cache-Control', 'no-store');
    return context.json({ languages: await listLanguages(database) }, 200);
  });

  router.openapi(getLanguageFileRoute, async (context) => {
    const { code, name } = context.req.valid('param');
    const bytes = await findLanguageFile(database, code, name);
    if (!bytes) throw new ApiError('notFound', 'name is not a file of the language pack');
    context.header('Content-Type', getMimeType(name));
    context.header('Cache-Control', 'public, max-age=31536000, immutable');
    return context.body(new Uint8Array(bytes), 200);
  });

  return router;
}
