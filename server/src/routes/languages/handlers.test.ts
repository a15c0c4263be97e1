import { createHash } from 'node:crypto';

import { expect } from 'vitest';

import { runAdmin } from '../../../test/admin-runner';
import { buildSilentMp3, writePackFiles } from '../../../test/language-pack-files';
import { test as smsTest } from '../../../test/sms-fixtures';
import { TestClient } from '../../../test/test-server';

const test = smsTest.extend<{ importPack: () => Promise<unknown>; anonymousClient: TestClient }>({
  importPack: ({ server }, provide) =>
    provide(async () => runAdmin(server.database, (await writePackFiles()).importArguments)),
  anonymousClient: ({ server }, provide) => provide(new TestClient(server.url)),
});

async function fetchManifestText(client: TestClient) {
  const [{ manifestSha256 }] = (await client.request('GET', '/languages')).languages;
  const response = await client.fetch(`/languages/lg/files/${manifestSha256}.json`);
  return { manifestSha256, text: await response.text() };
}

test('lists a pack without a session', async ({ importPack, anonymousClient }) => {
  await importPack();
  expect(await anonymousClient.request('GET', '/languages')).toMatchObject({
    languages: [{ code: 'lg', name: 'Luganda' }],
  });
});

test('serves a manifest that has the listed checksum', async ({ importPack, anonymousClient }) => {
  await importPack();
  const { manifestSha256, text } = await fetchManifestText(anonymousClient);
  expect(createHash('sha256').update(text).digest('hex')).toBe(manifestSha256);
});

test('serves the recording that the manifest names', async ({ importPack, anonymousClient }) => {
  await importPack();
  const { recordings } = JSON.parse((await fetchManifestText(anonymousClient)).text);
  const response = await anonymousClient.fetch(
    `/languages/lg/files/${recordings['result.voice.red'].sha256}.mp3`,
  );
  expect(Buffer.from(await response.arrayBuffer())).toEqual(buildSilentMp3('result.voice.red'));
});

test('answers 404 for an unknown file', async ({ anonymousClient }) => {
  expect((await anonymousClient.fetch(`/languages/lg/files/${'0'.repeat(64)}.mp3`)).status).toBe(
    404,
  );
});

test('changes the content version on an import', async ({ importPack, worker }) => {
  const { contentVersion } = await worker.client.pull();
  await importPack();
  expect((await worker.client.pull()).contentVersion).not.toBe(contentVersion);
});

test('lists the packs in the content', async ({ importPack, worker }) => {
  await importPack();
  expect((await worker.client.request('GET', '/content')).languages).toMatchObject([
    { code: 'lg' },
  ]);
});

test("sends an SMS in the language of the caregiver's pack", async ({ importPack, sms }) => {
  await importPack();
  await sms.pushReferral({ child: { caregiverLanguage: 'lg' } });
  await sms.runJobs();
  expect(sms.listTexts()).toEqual([expect.stringMatching(/^LG Akello /)]);
});
