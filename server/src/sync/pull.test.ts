import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { seedVillage } from '../../test/seeds';
import { test } from '../../test/server-fixtures';
import { children } from '../database/schema/screening';
import { DEFAULT_PULL_PAGE_SIZE } from '../config';
import { incrementRevision } from './revisions';

test('returns only the cursor, times and version when nothing changed', async ({ worker }) => {
  await worker.client.push({ child: [worker.buildChild()] });
  const { cursor, contentVersion, serverTime } = await worker.client.pull();

  expect(await worker.client.pull()).toEqual({
    cursor,
    hasMore: false,
    contentVersion,
    serverTime,
  });
});

test("returns nothing of another worker's", async ({ worker, teammate }) => {
  await teammate.client.push({ child: [teammate.buildChild()] });

  expect((await worker.client.pull()).changes).toBeUndefined();
});

test('returns each record once across pages', async ({ worker }) => {
  const pushedIds = [];
  while (pushedIds.length < DEFAULT_PULL_PAGE_SIZE) {
    const child = Array.from({ length: 40 }, () => worker.buildChild());
    const assessment = child.map((parent) => worker.buildAssessment(parent));
    await worker.client.push({ child, assessment });
    pushedIds.push(...[...child, ...assessment].map(({ id }) => id));
  }

  const pages = [await worker.client.pull(), await worker.client.pull()];

  const records = pages.flatMap(({ changes }) => [...changes.child, ...changes.assessment]);
  expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, false]);
  expect(records.map(({ id }) => id).sort()).toEqual(pushedIds.sort());
});

test('fills a page with half as many children', async ({ worker }) => {
  const batchSize = DEFAULT_PULL_PAGE_SIZE / 10;
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
    await worker.client.push({
      child: Array.from({ length: batchSize }, () => worker.buildChild()),
    });
  }

  expect((await worker.client.pull()).changes.child).toHaveLength(DEFAULT_PULL_PAGE_SIZE / 2);
});

test('returns a name with characters that JSON escapes', async ({ worker }) => {
  const child = worker.buildChild({ name: 'Ng\'ang\'a "Ŋ" \\ ሀ }' });
  await worker.client.push({ child: [child] });

  expect((await worker.client.pull()).changes).toEqual({ child: [child] });
});

test('skips no write that commits after a later one began', async ({ server, worker }) => {
  const [slowChild, fastChild] = [worker.buildChild(), worker.buildChild()];
  await worker.client.push({ child: [slowChild] });
  await worker.client.pull();

  let fastPush;
  await server.database.transaction(async (transaction) => {
    const revision = await incrementRevision(transaction, worker.id);
    await transaction.update(children).set({ revision }).where(eq(children.id, slowChild.id));
    fastPush = worker.client.push({ child: [fastChild] });
    await Promise.race([fastPush, new Promise((resolve) => setTimeout(resolve, 300))]);
    await worker.client.pull();
  });
  await fastPush;

  const { changes } = await worker.client.pull();
  expect(changes.child).toEqual(expect.arrayContaining([slowChild, fastChild]));
});

test('reports the version of GET /content', async ({ worker }) => {
  const { version } = await worker.client.request('GET', '/content');

  expect((await worker.client.pull()).contentVersion).toBe(version);
});

test('changes the content version when a village is added', async ({ server, worker }) => {
  const { contentVersion } = await worker.client.pull();
  await seedVillage(server.database, { teamId: worker.teamId });

  expect((await worker.client.pull()).contentVersion).not.toBe(contentVersion);
});

test('resets a cursor that is ahead of the database', async ({ worker }) => {
  expect(await worker.client.request('GET', '/sync/pull?since=0.99')).toMatchObject({
    reset: true,
    cursor: '0.0',
  });
});
