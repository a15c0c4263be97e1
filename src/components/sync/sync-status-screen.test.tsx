import { screen } from '@testing-library/react-native';

import type { Child } from '@domain/records';

import { TEST_VILLAGE } from '../../../test/factories/programme';
import { buildChild } from '../../../test/factories/records';
import { startSignedInApp } from '../../../test/jest/render-app';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

type App = Awaited<ReturnType<typeof startSignedInApp>>;

async function saveChild({ database, worker, syncEngine }: App, overrides: Partial<Child> = {}) {
  await database.children.save(
    buildChild({ workerId: worker.id, villageId: TEST_VILLAGE.id, ...overrides }),
  );
  await syncEngine.waitUntilIdle();
}

it('says that everything is sent, and when', async () => {
  const app = await startSignedInApp();

  app.render('/sync');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(screen.getByText(/^Today, \d\d:\d\d$/)).toBeOnTheScreen();
});

it('lists and speaks the work that is waiting offline', async () => {
  const app = await startSignedInApp();
  app.services.network.setConnected(false);
  await saveChild(app);

  app.render('/sync');

  expect(await screen.findByText('Akello Mercy')).toBeOnTheScreen();
  await waitUntilSpoken(app, 'Waiting to be sent: 1');
});

it('shows a refused record with its reason', async () => {
  const app = await startSignedInApp();
  await saveChild(app, { workerId: buildChild().workerId });

  app.render('/sync');

  expect(await screen.findByText(/This belongs to another worker/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Not sent: 1')).toBeOnTheScreen();
});

it('sends a failed record on Sync now', async () => {
  const app = await startSignedInApp();
  app.services.transport.interceptor = async () => new Response('', { status: 503 });
  await saveChild(app);
  app.render('/sync');
  await screen.findByText('Last failed try');
  app.services.transport.interceptor = null;

  await pressControl('Sync now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(app.services.fakeApi.records.list('child')).toHaveLength(1);
});

it('leads to the code screen after a 401', async () => {
  const app = await startSignedInApp();
  app.services.fakeApi.revokeSessions();
  await saveChild(app);
  const router = app.render('/sync');

  await pressControl('Sign in');

  expect(router.getPathname()).toBe('/renew-session');
});

it('shows the first 20 of 25 waiting records, and counts the rest', async () => {
  const app = await startSignedInApp();
  app.services.network.setConnected(false);
  await app.database.children.saveAll(Array.from({ length: 25 }, () => buildChild()));

  app.render('/sync');

  expect(await screen.findByText('And 5 more')).toBeOnTheScreen();
});
