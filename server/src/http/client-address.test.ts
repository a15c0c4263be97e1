import { Hono } from 'hono';
import { expect, test } from 'vitest';

import { getClientAddress } from './client-address';

test.each([
  [0, 'peer'],
  [1, 'client'],
  [5, 'claimed'],
])('with %i trusted proxies the address is "%s"', async (trustedProxyCount, expectedAddress) => {
  const app = new Hono().get('/', (context) =>
    context.text(getClientAddress(context, trustedProxyCount)),
  );

  const response = await app.request(
    '/',
    { headers: { 'X-Forwarded-For': 'claimed, client' } },
    { incoming: { socket: { remoteAddress: 'peer' } } },
  );

  expect(await response.text()).toBe(expectedAddress);
});
