import { randomUUID } from 'node:crypto';

import { loadAttachment, uploadAttachments } from './transfer-attachments';
import { buildChild } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';
import { ApiError } from '../api/api-error';

/** Two children whose records the server has acknowledged. `hasBytes` stores their photos, unsent. */
async function createContext({ hasBytes }) {
  const database = await openTestDatabase();
  const children = [1, 2].map(() => buildChild({ photoPath: `${randomUUID()}.jpg` }));
  const ids = children.map(({ id, photoPath }) => ({ childId: id, path: photoPath }));
  const photos = hasBytes ? ids.map((id) => ({ ...id, base64: 'AAAA' })) : [];
  await database.attachments.saveWithChildren(children, photos);
  const entries = await database.outbox.listEntries();
  await database.outbox.acknowledge(entries.map(({ id }) => ({ id, isSuperseded: false })));
  const api = { uploadAttachment: jest.fn(), downloadAttachment: jest.fn(async () => 'BBBB') };
  return { database, api, ids, signal: new AbortController().signal };
}

test('each attachment is uploaded once', async () => {
  const context = await createContext({ hasBytes: true });
  await uploadAttachments(context);
  await uploadAttachments(context);
  expect(context.api.uploadAttachment).toHaveBeenCalledTimes(2);
});

test('a refused attachment stays unsent and blocks no other', async () => {
  const context = await createContext({ hasBytes: true });
  context.api.uploadAttachment.mockRejectedValueOnce(new ApiError('notFound'));
  await uploadAttachments(context);
  expect(await context.database.attachments.countUnsent()).toBe(1);
});

test('a timeout ends the uploads and keeps every attachment', async () => {
  const context = await createContext({ hasBytes: true });
  context.api.uploadAttachment.mockRejectedValueOnce(new ApiError('timeout'));
  await expect(uploadAttachments(context)).rejects.toThrow('timeout');
  expect(await context.database.attachments.countUnsent()).toBe(2);
});

test('a new epoch marks the attachments as unsent again', async () => {
  const context = await createContext({ hasBytes: true });
  await uploadAttachments(context);
  await context.database.pullStore.applyPage({ cursor: 'new-epoch', reset: true });
  expect(await context.database.attachments.countUnsent()).toBe(2);
});

test('the attachments of a reassigned child are deleted', async () => {
  const { database, ids } = await createContext({ hasBytes: true });
  await database.pullStore.applyPage({ cursor: 'next', removedChildIds: [ids[0].childId] });
  expect(await database.attachments.getBase64(ids[0].path)).toBeNull();
});

test('an attachment is downloaded once', async () => {
  const context = await createContext({ hasBytes: false });
  await loadAttachment(context, context.ids[0]);
  expect(await loadAttachment(context, context.ids[0])).toBe('BBBB');
  expect(context.api.downloadAttachment).toHaveBeenCalledTimes(1);
});

test('a failed download does not block the next', async () => {
  const context = await createContext({ hasBytes: false });
  context.api.downloadAttachment.mockRejectedValueOnce(new ApiError('timeout'));
  const results = await Promise.allSettled(context.ids.map((id) => loadAttachment(context, id)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a download whose row has left the screen is skipped', async () => {
  const context = await createContext({ hasBytes: false });
  const download = loadAttachment({ ...context, signal: AbortSignal.abort() }, context.ids[0]);
  await expect(download).rejects.toThrow('cancelled');
  expect(context.api.downloadAttachment).not.toHaveBeenCalled();
});
