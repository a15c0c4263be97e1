import { gzipSync } from 'node:zlib';

import { expect } from 'vitest';

import { MAX_NAME_LENGTH } from '@domain/limits';
import { MAX_PUSH_ITEM_COUNT } from '@domain/sync-protocol';

import { test } from '../../test/server-fixtures';
import { buildPushItem } from '../../test/test-server';
import { MAX_BODY_BYTE_COUNT } from '../http/request-body';

test.override('environment', { MAX_REQUESTS_PER_MINUTE: '5' });

const buildChildItems = (worker, length, overrides) =>
  Array.from({ length }, () => buildPushItem('child', worker.buildChild(overrides)));

function pushGzipped({ client }, body) {
  return client.fetch('/sync/push', {
    method: 'POST',
    headers: { 'Content-Type': 'application/gzip' },
    body: gzipSync(JSON.stringify(body)),
  });
}

test('accepts a full, gzipped batch with the longest names', async ({ worker }) => {
  const name = 'ሀ'.repeat(MAX_NAME_LENGTH);
  const items = buildChildItems(worker, MAX_PUSH_ITEM_COUNT, { name, caregiverName: name });

  const { results } = await (await pushGzipped(worker, { items })).json();

  expect(results).toEqual(items.map(({ id }) => ({ id, status: 'applied' })));
});

test('refuses a batch of one item too many with 413', async ({ worker }) => {
  const items = buildChildItems(worker, MAX_PUSH_ITEM_COUNT + 1);

  expect(await worker.client.send('POST', '/sync/push', { items })).toMatchObject({
    status: 413,
    body: { code: 'tooLarge', message: expect.stringContaining('200') },
  });
});

test('refuses a body over the limit with 413', async ({ worker }) => {
  const body = { items: [], padding: ' '.repeat(MAX_BODY_BYTE_COUNT) };

  expect((await worker.client.send('POST', '/sync/push', body)).status).toBe(413);
});

test('refuses a body that decompresses to over the limit with 413', async ({ worker }) => {
  const body = { items: [], padding: ' '.repeat(MAX_BODY_BYTE_COUNT) };

  expect((await pushGzipped(worker, body)).status).toBe(413);
});

test('rejects a name of one character too many', async ({ worker }) => {
  const child = worker.buildChild({ name: 'a'.repeat(MAX_NAME_LENGTH + 1) });

  expect(await worker.client.push({ child: [child] })).toMatchObject([{ reason: 'invalid' }]);
});

test('limits the request rate of one session and no other', async ({ worker, teammate }) => {
  for (let index = 0; index < 5; index += 1) await worker.client.pull();

  const response = await worker.client.fetch('/sync/pull');

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await teammate.client.fetch('/sync/pull')).status).toBe(200);
});
