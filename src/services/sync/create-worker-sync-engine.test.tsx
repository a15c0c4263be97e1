import { buildWorker, TEST_VILLAGE } from '../../../test/factories/programme';
import { buildChild } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';
import { createTestServices } from '../../../test/jest/create-test-services';
import { createWorkerSyncEngine } from './create-worker-sync-engine';

test('a first sync uploads a saved child and downloads the villages', async () => {
  const services = createTestServices();
  const worker = buildWorker();
  const database = await openTestDatabase({ ...services, workerId: worker.id });
  const api = services.createApiClient(services.fakeApi.createSession(worker));
  const engine = createWorkerSyncEngine(services, { database, api, getLanguage: () => 'en' });
  const child = buildChild({ workerId: worker.id, villageId: TEST_VILLAGE.id });
  await database.children.save(child);

  await engine.syncNow();

  expect(engine.getStatus().failure).toBeNull();
  expect(services.fakeApi.records.list('child')).toMatchObject([{ id: child.id }]);
  expect(await database.content.get()).toMatchObject({ villages: [TEST_VILLAGE] });
});
