import { act, screen } from '@testing-library/react-native';

import { buildWorker, TEST_VILLAGE } from '../../../test/factories/programme';
import { buildChild } from '../../../test/factories/records';
import { startApp, startSignedInApp, TEST_PIN } from '../../../test/jest/render-app';
import { pressControl, pressDigits, waitUntilSpoken } from '../../../test/jest/user-actions';

async function enterCode(code) {
  await pressControl('Sign in');
  await pressDigits(code);
  await pressControl('Next');
}

async function renderPinSetup() {
  const app = await startApp();
  app.render();
  await enterCode(app.services.fakeApi.issueSignInCode(buildWorker()));
  await screen.findByText('Choose a PIN');
  return app;
}

async function renderLockedApp() {
  const app = await startSignedInApp();
  app.sessionStore.getState().lock();
  app.render();
  return app;
}

test('a code and a repeated PIN lead to Home', async () => {
  await renderPinSetup();
  await pressDigits(TEST_PIN + TEST_PIN);
  expect(await screen.findByText('Hello, Adong Grace')).toBeVisible();
});

test('two different PINs start the set-up again', async () => {
  await renderPinSetup();
  await pressDigits(`${TEST_PIN}0000`);
  expect(await screen.findByText('The numbers were not the same. Start again.')).toBeVisible();
});

test('a wrong code is spoken', async () => {
  const app = await startApp();
  app.render();
  await enterCode('000000000000');
  await waitUntilSpoken(app, 'That code did not work.');
});

test('a code entered offline asks for network', async () => {
  const app = await startApp();
  app.services.network.setConnected(false);
  app.render();
  await enterCode('000000000000');
  expect(await screen.findByText(/Find network/)).toBeVisible();
});

test('choosing Swahili translates the screen', async () => {
  (await startApp()).render();
  await pressControl('Kiswahili');
  expect(await screen.findByLabelText('Ingia')).toBeVisible();
});

test('the PIN unlocks the app offline', async () => {
  const app = await renderLockedApp();
  app.services.network.setConnected(false);
  await pressDigits(TEST_PIN);
  expect(await screen.findByText('Hello, Adong Grace')).toBeVisible();
});

test('five wrong PINs leave only the online sign-in and the quick check', async () => {
  await renderLockedApp();
  await pressDigits('0000'.repeat(5));
  expect(await screen.findByLabelText('Quick check')).toBeVisible();
});

test('a link to a worker’s route asks for the PIN', async () => {
  const app = await startSignedInApp();
  app.sessionStore.getState().lock();
  app.render('/settings');
  expect(await screen.findByText('Enter your four secret numbers.')).toBeVisible();
});

test('a second worker sees no child of the first, with no restart', async () => {
  const app = await startSignedInApp();
  await app.database.children.save(
    buildChild({ workerId: app.worker.id, villageId: TEST_VILLAGE.id }),
  );
  app.render('/children');
  await screen.findByText('Akello Mercy');

  await act(() => app.sessionStore.getState().signOut());
  await enterCode(app.services.fakeApi.issueSignInCode(buildWorker()));
  await screen.findByText('Choose a PIN');
  await pressDigits(TEST_PIN + TEST_PIN);
  await pressControl('Children');

  expect(await screen.findByText('No children yet')).toBeVisible();
});
