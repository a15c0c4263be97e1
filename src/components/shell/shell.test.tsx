import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AUTO_LOCK_DELAY_MS } from '@/hooks/session/use-auto-lock';

import { TEST_VILLAGE } from '../../../test/factories/programme';
import { buildChild } from '../../../test/factories/records';
import { startSignedInApp, TEST_PIN } from '../../../test/jest/render-app';
import {
  emitAppState,
  pressControl,
  pressDigits,
  waitUntilSpoken,
} from '../../../test/jest/user-actions';

const PIN_PROMPT = 'Enter your four secret numbers.';

async function returnFromBackground(elapsedMs) {
  AppState.addEventListener.mockClear();
  (await startSignedInApp()).render('/settings');
  await screen.findByLabelText('Lock Kula');
  await emitAppState('background');
  jest.setSystemTime(Date.now() + elapsedMs);
  await emitAppState('active');
}

test('five minutes in the background lock the app', async () => {
  await returnFromBackground(AUTO_LOCK_DELAY_MS);
  expect(await screen.findByText(PIN_PROMPT)).toBeVisible();
});

test('a shorter time in the background does not lock the app', async () => {
  await returnFromBackground(AUTO_LOCK_DELAY_MS - 1000);
  expect(screen.queryByText(PIN_PROMPT)).toBeNull();
});

test('the PIN reopens the route that was locked', async () => {
  await returnFromBackground(AUTO_LOCK_DELAY_MS);
  await pressDigits(TEST_PIN);
  expect(await screen.findByLabelText('Lock Kula')).toBeVisible();
});

test('with autoplay off, only the speaker button speaks', async () => {
  const app = await startSignedInApp();
  app.languageStore.setState({ isAutoplayEnabled: false });
  app.render();
  await pressControl('Settings');
  await pressControl('Listen');
  await waitUntilSpoken(app, /^Choose your language here\.[^.]*\.$/);
});

test('the sign-out warning lists the unsynced child', async () => {
  const app = await startSignedInApp();
  app.services.network.setConnected(false);
  await app.database.children.save(
    buildChild({ workerId: app.worker.id, villageId: TEST_VILLAGE.id }),
  );
  app.render('/settings');
  await pressControl('Sign out');
  expect(await screen.findByText(/Akello Mercy/)).toBeVisible();
});

test('an unknown route leads back to Home', async () => {
  (await startSignedInApp()).render('/no-such-route');
  await pressControl('Go home');
  expect(await screen.findByLabelText('Settings')).toBeVisible();
});
