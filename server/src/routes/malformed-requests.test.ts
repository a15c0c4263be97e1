import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect } from 'vitest';

import { prepareRouteExample, ROUTE_NAMES, sendExample } from '../../test/route-examples';
import { test } from '../../test/server-fixtures';
import { TestClient } from '../../test/test-server';

const SEED = 20_260_615;
const REPORT_SECRET = 's'.repeat(32);

/** Values that pass a loose check and then fail in PostgreSQL or in date arithmetic. */
const EDGE_VALUES = [
  ...[null, '', ' ', '\0', '\ud800', 'x'.repeat(5000), '__proto__', '{a,b}', [], [null], {}],
  ...[-1, 0, 0.5, 5e-324, 32_767, 32_768, 2 ** 31, 2 ** 53, 1e308],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2026-02-30'],
  ...['0001-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2026-06-15T23:59:60.000Z'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
];

const anyValue = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue(), fc.uuidV(4));
const anyText = fc.oneof(
  fc.constantFrom(...EDGE_VALUES).map((value) => String(value).toWellFormed()),
  fc.fullUnicodeString(),
  fc.uuidV(4),
);

function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [[]];
  const nestedPaths = Object.keys(value).flatMap((key) =>
    listFieldPaths(value[key]).map((path) => [key, ...path]),
  );
  return [[], ...nestedPaths];
}

function replaceField(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceField(value[key], path, replacement) });
}

/** Gives new ids to the pushed records, so that each request reaches the inserts. */
function renewRecordIds(body) {
  const ids = body?.items?.map(({ record }) => record.id).filter((id) => id.length === 36) ?? [];
  const renewId = (json, id) => json.replaceAll(id, randomUUID());
  return ids.length > 0 ? JSON.parse(ids.reduce(renewId, JSON.stringify(body))) : body;
}

/** Varies one part of a valid request: a path or query parameter, a field, or the raw bytes. */
function generateVariants(example) {
  const names = Object.keys(example.parameters).filter((name) =>
    example.template.includes(`{${name}}`),
  );
  const parameters = fc
    .tuple(fc.constantFrom('unused', ...names), anyText)
    .map(([name, text]) => ({ parameters: { ...example.parameters, [name]: text } }));
  if (example.method === 'GET') return parameters;

  const fields = fc
    .tuple(fc.constantFrom(...listFieldPaths(example.body)), anyValue)
    .map(([path, value]) => ({ body: replaceField(renewRecordIds(example.body), path, value) }));
  const bytes = fc.record({
    body: fc.oneof(fc.uint8Array(), fc.uint8Array().map(gzipSync)),
    headers: fc.record(
      {
        'Content-Type': fc.constantFrom(
          'application/json',
          'application/gzip',
          'text/plain',
          'a,b',
          '',
        ),
        'Content-Encoding': fc.constantFrom('gzip', 'br'),
      },
      { requiredKeys: [] },
    ),
  });
  return fc.oneof(parameters, bytes, { arbitrary: fields, weight: 6 });
}

function chooseClient(routeName, { server, worker, supervisor }) {
  if (routeName.includes('/sms/')) return new TestClient(server.url, REPORT_SECRET);
  return /team|signoffs/.test(routeName) ? supervisor.client : worker.client;
}

test.override('environment', {
  MAX_REQUESTS_PER_MINUTE: '100000',
  SMTP_HOST: '127.0.0.1',
  SMS_FROM_ADDRESS: 'kula@example.org',
  SMS_ADDRESS_TEMPLATE: '{digits}@sms.example.org',
  SMS_REPORT_SECRET: REPORT_SECRET,
});

test.for(ROUTE_NAMES)(
  '%s answers malformed requests with no 5xx',
  { timeout: 300_000 },
  async (routeName, { server, worker, teammate, supervisor }) => {
    const example = await prepareRouteExample(routeName, { server, worker, teammate, supervisor });
    const client = chooseClient(routeName, { server, worker, supervisor });
    const numRuns = 20 + 8 * listFieldPaths(example.body).length;

    await fc.assert(
      fc.asyncProperty(generateVariants(example), async ({ headers, ...changes }) => {
        const response = await sendExample(client, { ...example, ...changes }, headers);
        expect(response.status, await response.text()).toBeLessThan(500);
      }),
      { seed: SEED, numRuns },
    );

    // Whatever was accepted must also be readable.
    expect((await worker.client.send('GET', '/sync/pull')).status).toBeLessThan(500);
    await supervisor.client.request('GET', '/team');
  },
);
