import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { test as serverTest } from '../../test/server-fixtures';

const MAX_REQUEST_COUNT = 3;
const REPORT_SECRET = 'a-report-secret-of-sufficient-length';

serverTest.override('environment', {
  MAX_ANONYMOUS_REQUESTS_PER_MINUTE: String(MAX_REQUEST_COUNT),
  TRUSTED_PROXY_COUNT: '1',
  SMTP_HOST: '127.0.0.1',
  SMS_FROM_ADDRESS: 'kula@programme.test',
  SMS_ADDRESS_TEMPLATE: '{digits}@sms.test',
  SMS_REPORT_SECRET: REPORT_SECRET,
});

let addressCount = 0;

/** Returns a function that sends requests through the proxy from an address not yet used. */
function createSender(server) {
  const address = `192.0.2.${(addressCount += 1)}`;
  return (path, { token = '', body = undefined } = {}) =>
    fetch(server.url + path, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      headers: {
        'X-Forwarded-For': address,
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
}

const test = serverTest.extend({
  send: ({ server }, provide) => provide(createSender(server)),
  sendFromLimitedAddress: async ({ send }, provide) => {
    for (let index = 0; index < MAX_REQUEST_COUNT; index += 1) await send('/languages');
    await provide(send);
  },
});

test.for([
  ['a public route', '/languages', {}, 200],
  ['a missing token', '/sync/pull', {}, 401],
  ['an unknown token', '/sync/pull', { token: 'unknown' }, 401],
  ['an unknown route', '/unknown', {}, 404],
  ['a malformed sign-in', '/auth/sign-in', { body: {} }, 400],
  ['a wrong gateway secret', '/sms/delivery-reports', { token: 'wrong', body: {} }, 401],
])('limits the requests with %s', async ([, path, options, expectedStatus], { send }) => {
  const statuses = [];
  while (statuses.length <= MAX_REQUEST_COUNT) statuses.push((await send(path, options)).status);

  expect(statuses).toEqual([...Array(MAX_REQUEST_COUNT).fill(expectedStatus), 429]);
});

test('states the limit and when to retry', async ({ sendFromLimitedAddress }) => {
  const response = await sendFromLimitedAddress('/languages');

  expect(await response.json()).toEqual({
    code: 'rateLimited',
    message: 'More than 3 requests in one minute from this address without a valid token',
  });
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('serves another address', async ({ server, sendFromLimitedAddress }) => {
  await sendFromLimitedAddress('/languages');

  expect((await createSender(server)('/languages')).status).toBe(200);
});

test.for(['/sync/pull', '/languages'])(
  'serves %s to a session at a limited address',
  async (path, { worker, sendFromLimitedAddress }) => {
    const { token } = worker.client;

    expect((await sendFromLimitedAddress(path, { token })).status).toBe(200);
  },
);

test("does not count a session's requests towards its address", async ({ worker, send }) => {
  const { token } = worker.client;
  for (let index = 0; index < MAX_REQUEST_COUNT; index += 1) await send('/sync/pull', { token });

  expect((await send('/languages')).status).toBe(200);
});

test('serves the health check at a limited address', async ({ sendFromLimitedAddress }) => {
  expect((await sendFromLimitedAddress('/health')).status).toBe(200);
});

test("reads the gateway's report at a limited address", async ({ sendFromLimitedAddress }) => {
  const body = { messageId: `${randomUUID()}@programme.test`, status: 'delivered' };

  const response = await sendFromLimitedAddress('/sms/delivery-reports', {
    token: REPORT_SECRET,
    body,
  });

  expect(await response.json()).toMatchObject({ message: 'No message has this messageId' });
});
