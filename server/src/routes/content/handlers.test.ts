import { createHash } from 'node:crypto';

import { expect } from 'vitest';

import { buildGrowthStandards } from '../../../../test/factories/growth-standards';
import { test } from '../../../test/server-fixtures';
import { saveGrowthStandards } from '../../content/content-changes';
import { growthStandards } from '../../database/schema/growth-standards';

test("returns the worker's team, villages and centres", async ({ staff, worker }) => {
  const { team, villages, centres } = await worker.client.request('GET', '/content');

  expect({ team, villages, centres }).toEqual({
    team: staff.team,
    villages: [staff.village],
    centres: [staff.centre],
  });
});

test('returns the modules in the requested language', async ({ server, worker }) => {
  const { modules } = await worker.client.request('GET', '/content?language=sw');

  expect(modules).toEqual(server.content.getLearningContent('sw', 'bimodal').modules);
});

test('serves a listed file with its checksum', async ({ worker }) => {
  const { files } = await worker.client.request('GET', '/content');
  const { path, sha256 } = files.find((file) => file.path.endsWith('.mp3'));

  const response = await worker.client.fetch(`/content/files/${path}`);

  const bytes = Buffer.from(await response.arrayBuffer());
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
});

test.for(['ingredients.yaml', '..%2Fpackage.json'])(
  'does not serve %s',
  async (path, { worker }) => {
    expect((await worker.client.send('GET', `/content/files/${path}`)).status).toBe(404);
  },
);

test('announces imported growth standards', async ({ server, worker }) => {
  await server.database.delete(growthStandards);
  const before = await worker.client.request('GET', '/content');
  const version = await saveGrowthStandards(server.database, buildGrowthStandards());
  const after = await worker.client.request('GET', '/content');

  expect([before.growthStandardsVersion, after.growthStandardsVersion]).toEqual([null, version]);
  expect(after.version).not.toBe(before.version);
});

test('serves imported growth standards', async ({ server, worker }) => {
  await saveGrowthStandards(server.database, buildGrowthStandards());

  expect(await worker.client.request('GET', '/content/growth-standards')).toEqual(
    buildGrowthStandards(),
  );
});
