import type * as z from 'zod';

import { errorSchema } from './api-error';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export const SESSION_SECURITY = [{ session: [] }];

export const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { content: { 'application/json': { schema } }, required: true };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { content: { 'application/json': { schema } }, description };
}

export const ERROR_RESPONSE = describeJsonResponse(errorSchema, 'An error');
