import { randomUUID } from 'node:crypto';

import { buildChild } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';

async function saveChildWithPhoto() {
  const database = await openTestDatabase();
  const path = `${randomUUID()}.jpg`;
  const child = buildChild({ photoPath: path });
  const photo = { path, childId: child.id, base64: 'AAAA' };
  await database.attachments.saveWithChildren([child], [photo]);
  return { database, attachments: database.attachments, child, photo, path };
}

test('a photo adds no SyncItem', async () => {
  const { database } = await saveChildWithPhoto();
  expect(await database.outbox.listEntries()).toHaveLength(1);
});

test('a photo counts as unsent until it is uploaded', async () => {
  const { attachments, path } = await saveChildWithPhoto();
  expect(await attachments.countUnsent()).toBe(1);
  await attachments.markUploaded(path);
  expect(await attachments.countUnsent()).toBe(0);
});

test('a photo is uploadable only after the server acknowledges its child', async () => {
  const { database, attachments, child, path } = await saveChildWithPhoto();
  expect(await attachments.listUploadable()).toEqual([]);
  const [entry] = await database.outbox.listEntries();
  await database.outbox.acknowledge([{ id: entry.id, isSuperseded: false }]);
  expect(await attachments.listUploadable()).toEqual([{ path, childId: child.id }]);
});

test('an edit of another field keeps the photo', async () => {
  const { database, attachments, child, path } = await saveChildWithPhoto();
  await database.children.update(child.id, { name: 'Akello Grace' });
  expect(await attachments.getBase64(path)).toBe('AAAA');
});

test('a replaced photo is deleted', async () => {
  const { database, attachments, child, path } = await saveChildWithPhoto();
  await database.children.update(child.id, { photoPath: `${randomUUID()}.jpg` });
  expect(await attachments.getBase64(path)).toBeNull();
});

test('the photo is deleted with the child', async () => {
  const { database, attachments, child, path } = await saveChildWithPhoto();
  await database.children.delete(child.id);
  expect(await attachments.getBase64(path)).toBeNull();
});

test('a download that ends after the child was deleted is not stored', async () => {
  const { database, attachments, child, photo, path } = await saveChildWithPhoto();
  await database.children.delete(child.id);
  await attachments.saveDownload(photo);
  expect(await attachments.getBase64(path)).toBeNull();
});
