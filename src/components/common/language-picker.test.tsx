import { screen, waitFor } from '@testing-library/react-native';

import { getRecordingUri, LUGANDA_TEXTS, publishPack } from '../../../test/factories/language-pack';
import { createTestServices } from '../../../test/jest/create-test-services';
import { startApp, startSignedInApp } from '../../../test/jest/render-app';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function openSignInWithPack() {
  const services = createTestServices();
  publishPack(services.fakeApi);
  const app = await startApp(services);
  app.render('/sign-in');
  await screen.findByLabelText('Luganda');
  return app;
}

test('a pack chosen before sign-in says its name in its own recording', async () => {
  const { services } = await openSignInWithPack();
  await pressControl('Luganda');
  await screen.findByLabelText('Yingira');
  expect(services.audioPlayer.playedSources).toEqual([getRecordingUri('Luganda')]);
});

test('a failed download is spoken and leaves the language unchanged', async () => {
  const app = await openSignInWithPack();
  app.services.network.setConnected(false);
  await pressControl('Luganda');
  await waitUntilSpoken(app, 'The language did not download');
  expect(app.i18n.language).toBe('en');
});

test('a pack imported after sign-in is offered after the next sync', async () => {
  const app = await startSignedInApp();
  publishPack(app.services.fakeApi);
  await app.syncEngine.syncNow();
  app.render('/settings');
  expect(await screen.findByLabelText('Luganda')).toBeOnTheScreen();
});

test('a sync updates the pack in use, and the open screen with it', async () => {
  const services = createTestServices();
  publishPack(services.fakeApi);
  const app = await startSignedInApp({ services });
  app.render('/settings');
  await pressControl('Luganda');
  await waitFor(() => expect(app.i18n.language).toBe('lg'));

  publishPack(services.fakeApi, { ...LUGANDA_TEXTS, 'settings.lock': 'Siba Kula' });
  void app.syncEngine.syncNow();
  expect(await screen.findByLabelText('Siba Kula')).toBeOnTheScreen();
});
