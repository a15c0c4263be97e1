import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';

import { MAX_PHOTO_BYTE_COUNT, MAX_RECORDED_NAME_BYTE_COUNT } from '@domain/attachment-limits';
import { attachmentPathSchema, idSchema } from '@domain/fields';

import { BINARY_SCHEMA, ERROR_RESPONSE, SESSION_SECURITY } from '../../http/openapi';

const path = '/children/{childId}/attachments/{path}';
const params = z.object({ childId: idSchema, path: attachmentPathSchema });
const content = { 'image/jpeg': { schema: BINARY_SCHEMA }, 'audio/aac': { schema: BINARY_SCHEMA } };

export const putAttachmentRoute = createRoute({
  operationId: 'putAttachment',
  method: 'put',
  path,
  summary: 'Upload a photo or a recorded name, after the child that refers to it',
  description:
    `A photo has at most ${MAX_PHOTO_BYTE_COUNT} bytes and a name ${MAX_RECORDED_NAME_BYTE_COUNT}. ` +
    'Status 404 means that the child has not been pushed, and 409 that it does not refer to path.',
  security: SESSION_SECURITY,
  request: { params, body: { content, required: true } },
  responses: { 204: { description: 'The attachment is stored' }, default: ERROR_RESPONSE },
});

export const getAttachmentRoute = createRoute({
  operationId: 'getAttachment',
  method: 'get',
  path,
  summary: 'Download a photo or a recorded name',
  security: SESSION_SECURITY,
  request: { params },
  responses: { 200: { description: 'The attachment', content }, default: ERROR_RESPONSE },
});
