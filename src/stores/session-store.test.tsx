import { getWorkerDatabaseName } from '@/services/database/worker-database';

import { buildWorker, TEST_VILLAGE } from '../../test/factories/programme';
import { buildChild } from '../../test/factories/records';
import { startApp, startSignedInApp, TEST_PIN } from '../../test/jest/render-app';

/** The child is saved offline, and the app is then left with a server that refuses its token. */
async function startWithUnsyncedChild() {
  const app = await startSignedInApp();
  app.services.fakeApi.revokeSessions();
  await app.database.children.save(
    buildChild({ workerId: app.worker.id, villageId: TEST_VILLAGE.id }),
  );
  await app.syncEngine.waitUntilIdle();
  const getState = app.sessionStore.getState;
  const signIn = (worker) => getState().signIn(app.services.fakeApi.issueSignInCode(worker));
  return {
    ...app,
    getState,
    signIn,
    listChildren: () => getState().session.database.children.list(),
  };
}

test('a restart locks the app', async () => {
  const { services, syncEngine } = await startSignedInApp();
  await syncEngine.stop();
  expect((await startApp(services)).sessionStore.getState().phase).toBe('locked');
});

test('records survive five wrong PINs and the sign-in that follows', async () => {
  const app = await startWithUnsyncedChild();
  app.getState().lock();
  for (let index = 0; index < 5; index += 1) await app.getState().unlock('0000');
  await app.signIn(app.worker);
  expect(await app.listChildren()).toHaveLength(1);
});

test('a sign-in while locked asks for a new PIN', async () => {
  const app = await startWithUnsyncedChild();
  app.getState().lock();
  await app.signIn(app.worker);
  expect(app.getState().phase).toBe('needsPin');
});

test('a sign-in after a 401 uploads the waiting work', async () => {
  const app = await startWithUnsyncedChild();
  await app.signIn(app.worker);
  await app.getState().session.syncEngine.waitUntilIdle();
  expect((await app.database.syncItems.getCounts()).unsyncedCount).toBe(0);
});

test('a second worker sees no record of the first', async () => {
  const app = await startWithUnsyncedChild();
  await app.signIn(buildWorker());
  expect(await app.listChildren()).toEqual([]);
});

test('the first worker’s PIN does not open the second worker’s session', async () => {
  const app = await startWithUnsyncedChild();
  await app.signIn(buildWorker());
  expect((await app.getState().unlock(TEST_PIN)).isCorrect).toBe(false);
});

test('the first worker’s unsynced record survives a second worker’s sign-in and sign-out', async () => {
  const app = await startWithUnsyncedChild();
  await app.signIn(buildWorker());
  await app.getState().signOut();
  await app.signIn(app.worker);
  expect(await app.listChildren()).toHaveLength(1);
});

test('sign-out deletes the database', async () => {
  const app = await startWithUnsyncedChild();
  await app.getState().signOut();
  expect(await app.services.sqlite.exists(getWorkerDatabaseName(app.worker.id))).toBe(false);
});

test('a missing key is not replaced while its database exists', async () => {
  const { services, worker, syncEngine } = await startSignedInApp();
  const keyName = `databaseKey.${worker.id}`;
  await syncEngine.stop();
  await services.secureStore.removeItem(keyName);
  const { phase } = (await startApp(services)).sessionStore.getState();
  expect([phase, await services.secureStore.getItem(keyName)]).toEqual(['unreadable', null]);
});
