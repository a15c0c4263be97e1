import { getAttachmentFormat } from '../../attachments/attachment-formats';
import { getAttachment, saveAttachment } from '../../attachments/attachments';
import type { Dependencies } from '../../dependencies';
import type { Guards } from '../../http/guards';
import { readBody } from '../../http/request-body';
import { createRouter, type Router } from '../../http/router';
import { getAttachmentRoute, putAttachmentRoute } from './contract';

export function createAttachmentRouter(
  { database }: Dependencies,
  { requireSession, requireActiveWorker }: Guards,
): Router {
  const router = createRouter();

  router.openapi({ ...putAttachmentRoute, middleware: requireSession }, async (context) => {
    const content = await readBody(context.req.raw);
    await saveAttachment(database, context.var.caller, { ...context.req.valid('param'), content });
    return context.body(null, 204);
  });

  router.openapi({ ...getAttachmentRoute, middleware: requireActiveWorker }, async (context) => {
    const key = context.req.valid('param');
    const content = await getAttachment(database, context.var.caller, key);
    context.header('Content-Type', getAttachmentFormat(key.path).mediaType);
    return context.body(new Uint8Array(content), 200);
  });

  return router;
}
