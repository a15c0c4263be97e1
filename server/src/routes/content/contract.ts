import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { languageCodeSchema } from '@domain/fields';
import { growthStandardsSchema } from '@domain/growth-standards';
import { languageSummarySchema } from '@domain/language-pack';
import { learningContentSchema } from '@domain/learning-content';
import { healthCentreSchema, teamSchema, villageSchema, workerSchema } from '@domain/team';

import {
  BINARY_SCHEMA,
  describeJsonResponse,
  ERROR_RESPONSE,
  SESSION_SECURITY,
} from '../../http/openapi';

const contentSchema = z
  .object({
    version: z.string().describe("Equals a pull's contentVersion until the content changes"),
    worker: workerSchema,
    team: teamSchema,
    villages: z.array(villageSchema),
    centres: z.array(healthCentreSchema),
    ...learningContentSchema.shape,
    languages: z.array(languageSummarySchema),
    growthStandardsVersion: z.string().nullable().describe('Null when none have been imported'),
  })
  .meta({ id: 'Content' });

export const getContentRoute = createRoute({
  operationId: 'getContent',
  method: 'get',
  path: '/content',
  summary: "Get the caller's team, villages and centres, the training modules and the library",
  security: SESSION_SECURITY,
  request: {
    query: z.object({
      language: languageCodeSchema.optional().describe("The worker's language by default"),
    }),
  },
  responses: { 200: describeJsonResponse(contentSchema, 'The content'), default: ERROR_RESPONSE },
});

export const getContentFileRoute = createRoute({
  operationId: 'getContentFile',
  method: 'get',
  path: '/content/files/{path}',
  summary: 'Download a picture or an audio file of the content',
  security: SESSION_SECURITY,
  request: {
    params: z.object({ path: z.string().describe('An entry of files, slashes included') }),
  },
  responses: {
    200: { description: 'The file', content: { '*/*': { schema: BINARY_SCHEMA } } },
    default: ERROR_RESPONSE,
  },
});

export const getGrowthStandardsRoute = createRoute({
  operationId: 'getGrowthStandards',
  method: 'get',
  path: '/content/growth-standards',
  summary: 'Get the tables for z-scores',
  security: SESSION_SECURITY,
  responses: {
    200: describeJsonResponse(growthStandardsSchema, 'The tables'),
    default: ERROR_RESPONSE,
  },
});
