import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { languageCodeSchema } from '@domain/fields';
import { languageFileNameSchema, languageSummarySchema } from '@domain/language-pack';

import { BINARY_SCHEMA, describeJsonResponse, ERROR_RESPONSE } from '../../http/openapi';

export const listLanguagesRoute = createRoute({
  operationId: 'listLanguages',
  method: 'get',
  path: '/languages',
  summary: 'List the language packs',
  responses: {
    200: describeJsonResponse(z.object({ languages: z.array(languageSummarySchema) }), 'The packs'),
    default: ERROR_RESPONSE,
  },
});

export const getLanguageFileRoute = createRoute({
  operationId: 'getLanguageFile',
  method: 'get',
  path: '/languages/{code}/files/{name}',
  summary: "Download a language pack's manifest or one of its recordings",
  request: { params: z.object({ code: languageCodeSchema, name: languageFileNameSchema }) },
  responses: {
    200: { description: 'The file', content: { '*/*': { schema: BINARY_SCHEMA } } },
    default: ERROR_RESPONSE,
  },
});
