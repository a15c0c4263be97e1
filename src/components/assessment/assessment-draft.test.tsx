import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  answerByPad,
  answerNoSigns,
  saveAssessment,
  startAppWithChild,
  TODAY,
} from '../../../test/jest/assessment-actions';
import { startApp, TEST_PIN } from '../../../test/jest/render-app';
import { emitAppState, pressControl, pressDigits } from '../../../test/jest/user-actions';

async function typePartOfMuac() {
  const app = await startAppWithChild();
  app.openAssessment();
  await answerNoSigns();
  await pressControl('Type the number');
  await pressDigits('11');
  return app;
}

it('resumes at the same digit after the app is killed', async () => {
  const app = await typePartOfMuac();
  screen.unmount();
  await app.syncEngine.stop();

  const restartedApp = await startApp(app.services);
  await restartedApp.sessionStore.getState().unlock(TEST_PIN);
  restartedApp.render(`/assess/${app.child.id}`);

  expect(await screen.findByText('11')).toBeOnTheScreen();
});

describe('after the app is locked', () => {
  beforeEach(() => AppState.addEventListener.mockClear());

  async function lockAndUnlock(app) {
    await emitAppState('background');
    app.services.clock.now = () => new Date(`${TODAY}T12:10:00`);
    await emitAppState('active');
    await screen.findByLabelText('0 of 4 digits entered');
    await pressDigits(TEST_PIN);
  }

  it('resumes at the same digit', async () => {
    const app = await typePartOfMuac();

    await lockAndUnlock(app);

    expect(await screen.findByText('11')).toBeOnTheScreen();
  });

  it('returns to the result of a saved assessment', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('112');
    await saveAssessment();

    await lockAndUnlock(app);

    expect(await screen.findByText('Red')).toBeOnTheScreen();
  });

  it("starts the child's next assessment empty", async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('140');
    await saveAssessment();
    await lockAndUnlock(app);

    await pressControl('Done');
    await pressControl(/^(Measure|New assessment)$/);

    expect(await screen.findByRole('radio', { name: 'No' })).not.toBeChecked();
  });

  it('returns to the result of a saved correction', async () => {
    const app = await startAppWithChild();
    const original = await app.addAssessment('2026-07-30', { muacMm: 120, status: 'yellow' });
    app.render(`/assess/${app.child.id}?replacesId=${original.id}`);
    for (const label of ['Yes', 'None of these', 'Next']) await pressControl(label);
    await saveAssessment();

    await lockAndUnlock(app);

    expect(await screen.findByText('Red')).toBeOnTheScreen();
  });
});

it("does not reuse an earlier day's answers", async () => {
  const app = await typePartOfMuac();
  screen.unmount();

  app.setToday('2026-08-02');
  app.openAssessment();

  expect(await screen.findByRole('radio', { name: 'No' })).not.toBeChecked();
});

it("does not reuse the evening's answers the next morning", async () => {
  const app = await startAppWithChild();
  app.services.clock.now = () => new Date(`${TODAY}T20:00:00`);
  app.openAssessment();
  await answerByPad('140');
  screen.unmount();

  app.services.clock.now = () => new Date('2026-08-02T07:00:00');
  app.openAssessment();

  expect(await screen.findByRole('radio', { name: 'No' })).not.toBeChecked();
});

it('asks each question again, with its answer, after a pause of hours', async () => {
  const app = await typePartOfMuac();
  screen.unmount();

  app.services.clock.now = () => new Date(`${TODAY}T17:00:00`);
  app.openAssessment();

  expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
});

it('starts the next assessment empty', async () => {
  const app = await startAppWithChild();
  app.openAssessment();
  await answerByPad('140');
  await saveAssessment();
  screen.unmount();

  app.openAssessment();

  expect(await screen.findByRole('radio', { name: 'No' })).not.toBeChecked();
});
