import { createFakeTransport, type RequestHandler } from '../../../dev/fake-api/fake-transport';
import { createApiClient } from './api-client';

function createClient(handleRequest: RequestHandler) {
  const { adapter } = createFakeTransport(handleRequest);
  return createApiClient({ baseUrl: 'http://api.test', token: 'secret', adapter });
}

it('sends the token and the cursor', async () => {
  const handleRequest = jest.fn((_request: Request) => Response.json({ serverTime: new Date() }));

  await createClient(handleRequest).pull('a.7');

  const [request] = handleRequest.mock.calls[0];
  expect(request.url).toBe('http://api.test/sync/pull?since=a.7');
  expect(request.headers.get('Authorization')).toBe('Bearer secret');
});

it.each([
  [400, 'invalid'],
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [502, 'serverError'],
])('reports status %i with an HTML body as %s', async (status, kind) => {
  const client = createClient(() => new Response('<html></html>', { status }));

  await expect(client.pull(null)).rejects.toMatchObject({ kind });
});

it('reports a network error as unreachable', async () => {
  const client = createClient(() => Promise.reject(new Error('Network request failed')));

  await expect(client.pull(null)).rejects.toMatchObject({ kind: 'unreachable' });
});

it.each(['', '{}', '<html></html>'])(
  'refuses a pull answered with 200 and the body %j',
  async (body) => {
    const client = createClient(() => new Response(body));

    await expect(client.pull(null)).rejects.toMatchObject({ kind: 'serverError' });
  },
);

it('marks a gzipped push by its media type, since Android drops Content-Encoding', async () => {
  const handleRequest = jest.fn((_request: Request) => Response.json({ serverTime: new Date() }));

  await createClient(handleRequest).push([]);

  const [request] = handleRequest.mock.calls[0];
  expect(request.headers.get('Content-Type')).toBe('application/gzip');
});
