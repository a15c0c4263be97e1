import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createApiClient } from '@/services/api/api-client';
import { createSyncEngine } from '@/services/sync/sync-engine';

import { type ApiUnderTest, startRealApi } from './api-under-test';
import { createFakeNetwork } from '../../dev/fakes/fake-network';
import { FakeClock } from '../../server/test/fake-clock';
import { buildChild } from '../factories/records';
import { openTestDatabase } from '../factories/worker-database';

let server: ApiUnderTest;

beforeAll(async () => {
  server = await startRealApi();
});
afterAll(() => server.stop());
afterEach(() => vi.unstubAllEnvs());

async function openPhone(token: string) {
  const clock = new FakeClock();
  const database = await openTestDatabase({ clock });
  const api = createApiClient({ baseUrl: server.url, token });
  const network = createFakeNetwork();
  return {
    database,
    ...createSyncEngine({ database, api, clock, network, getLanguage: () => 'en' }),
  };
}

test.each(['Africa/Kampala', 'UTC', 'America/New_York'])(
  'a birth date saved in Kampala is unchanged on a second phone, with both it and the server in %s',
  async (timeZone) => {
    const { token, worker } = await createApiClient({ baseUrl: server.url, token: null }).signIn({
      code: await server.addWorker('worker'),
      installationId: randomUUID(),
    });
    const [first, second] = [await openPhone(token), await openPhone(token)];
    vi.stubEnv('TZ', 'Africa/Kampala');
    await first.database.children.save(
      buildChild({ workerId: worker.id, villageId: server.villageId, birthDate: '2025-03-01' }),
    );
    await first.syncNow();

    vi.stubEnv('TZ', timeZone);
    await second.syncNow();

    expect(await second.database.children.list()).toMatchObject([{ birthDate: '2025-03-01' }]);
  },
);
