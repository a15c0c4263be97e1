import { screen } from '@testing-library/react-native';

import { startSignedInApp } from '../../../test/jest/render-app';
import { pressControl, pressDigits, waitUntilSpoken } from '../../../test/jest/user-actions';

/** The tapes when `Math.random` returns zero. */
const VALUES_MM = [96, 113, 117, 123, 127];

async function openPractice() {
  const app = await startSignedInApp();
  app.services.network.setConnected(false);
  jest.spyOn(Math, 'random').mockReturnValue(0);
  app.render('/training/practice');
  return app;
}

async function enterReading(readingMm) {
  await pressDigits(String(readingMm));
  await pressControl('Check');
}

afterEach(() => jest.restoreAllMocks());

test('a right reading is confirmed aloud with its colour', async () => {
  const app = await openPractice();
  await enterReading(96);
  await waitUntilSpoken(app, /That is right\..*That is red\./);
});

test('a reading of another colour is called out', async () => {
  const app = await openPractice();
  await enterReading(130);
  await waitUntilSpoken(app, 'would give the wrong colour');
});

test('a whole session saves no record', async () => {
  const app = await openPractice();
  const onChange = jest.fn();
  app.database.subscribe(onChange);
  for (const valueMm of VALUES_MM) {
    await enterReading(valueMm);
    await pressControl('Next');
  }
  await screen.findByText('5 of 5');
  expect(onChange).not.toHaveBeenCalledWith('save');
});
