import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { JPEG_BYTES } from '../../test/route-examples';
import { test } from '../../test/server-fixtures';
import { moveChildren } from '../team/move-children';

const AAC_BYTES = Buffer.from('fff14c80017ffc', 'hex');
const LATER = '2026-06-15T11:00:00.000Z';

const childTest = test.extend({
  child: async ({ worker }, provide) => {
    const child = worker.buildChild({
      photoPath: `${randomUUID()}.jpg`,
      nameAudioPath: `${randomUUID()}.aac`,
    });
    await worker.client.push({ child: [child] });
    await provide(child);
  },
});

const downloadAttachment = ({ client }, child, path = child.photoPath) =>
  client.fetch(`/children/${child.id}/attachments/${path}`);

async function uploadAttachment({ client }, child, path = child.photoPath, body = JPEG_BYTES) {
  const url = `/children/${child.id}/attachments/${path}`;
  return (await client.fetch(url, { method: 'PUT', body })).status;
}

childTest.for([
  ['photoPath', 'image/jpeg', JPEG_BYTES, 15_000],
  ['nameAudioPath', 'audio/aac', AAC_BYTES, 10_000],
])('stores a %s up to its size limit', async ([field, type, start, limit], { worker, child }) => {
  const content = Buffer.concat([start], limit);

  expect(
    await uploadAttachment(worker, child, child[field], Buffer.concat([start], limit + 1)),
  ).toBe(413);
  expect(await uploadAttachment(worker, child, child[field], content)).toBe(204);

  const response = await downloadAttachment(worker, child, child[field]);
  expect(response.headers.get('Content-Type')).toBe(type);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

childTest('refuses bytes of another format', async ({ worker, child }) => {
  expect(await uploadAttachment(worker, child, child.photoPath, Buffer.from('<html>'))).toBe(415);
});

childTest('refuses a path that the child does not refer to', async ({ worker, child }) => {
  expect(await uploadAttachment(worker, child, `${randomUUID()}.jpg`)).toBe(409);
});

childTest('answers 404 for a child that has not been pushed', async ({ worker, child }) => {
  expect(await uploadAttachment(worker, { ...child, id: randomUUID() })).toBe(404);
});

childTest('deletes a replaced photo and keeps the recorded name', async ({ worker, child }) => {
  await uploadAttachment(worker, child);
  await uploadAttachment(worker, child, child.nameAudioPath, AAC_BYTES);
  const edit = { ...child, photoPath: `${randomUUID()}.jpg`, updatedAt: LATER };
  await worker.client.push({ child: [edit] });

  expect((await downloadAttachment(worker, child)).status).toBe(404);
  expect((await downloadAttachment(worker, child, child.nameAudioPath)).status).toBe(200);
});

childTest('deletes the attachments of a deleted child', async ({ worker, child }) => {
  await uploadAttachment(worker, child);
  await worker.client.push({ child: [{ ...child, deleted: true, updatedAt: LATER }] });

  expect((await downloadAttachment(worker, child)).status).toBe(404);
});

childTest(
  'lets a former owner upload late, and only the new owner read',
  async ({ server, worker, teammate, child }) => {
    await moveChildren(server.database, { fromWorkerId: worker.id, toWorkerId: teammate.id });

    expect(await uploadAttachment(worker, child)).toBe(204);
    expect((await downloadAttachment(worker, child)).status).toBe(403);
    expect((await downloadAttachment(teammate, child)).status).toBe(200);
  },
);
