import { screen } from '@testing-library/react-native';

import { estimateBirthDate } from '@domain/child-age';

import {
  answerByPad,
  saveAssessment,
  startAppWithChild,
  TODAY,
} from '../../../test/jest/assessment-actions';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function assessChild(app, muacText) {
  app.openAssessment();
  await answerByPad(muacText);
  await saveAssessment();
  return (await app.listAssessments())[0];
}

const ESTIMATED_CHILD = { birthDate: estimateBirthDate(6, '2026-08-31'), ageEstimated: true };

it('gives red to a child estimated at 6 months on 31 August', async () => {
  const app = await startAppWithChild({ today: '2026-08-31', child: ESTIMATED_CHILD });

  expect(await assessChild(app, '112')).toMatchObject({ ageMonths: 6, status: 'red' });
});

it('records a child estimated at 6 months on 31 August as 8 months old on 31 October', async () => {
  const app = await startAppWithChild({ today: '2026-10-31', child: ESTIMATED_CHILD });

  expect(await assessChild(app, '112')).toMatchObject({ ageMonths: 8 });
});

it('gives a colour on the day that a child turns 6 months', async () => {
  const app = await startAppWithChild({ today: '2026-08-01', child: { birthDate: '2026-02-01' } });

  expect(await assessChild(app, '130')).toMatchObject({ ageMonths: 6, status: 'green' });
});

it('gives no colour to a child born today', async () => {
  const app = await startAppWithChild({ today: '2026-08-01', child: { birthDate: '2026-08-01' } });

  expect(await assessChild(app, '100')).toMatchObject({ ageMonths: 0, status: null });
});

describe('when the clock has reset to 1970', () => {
  async function openWithResetClock() {
    const app = await startAppWithChild();
    await app.syncEngine.stop();
    app.setToday('1970-01-02');
    app.openAssessment();
    return app;
  }

  it('asks for the date by voice before the first step', async () => {
    const app = await openWithResetClock();

    await waitUntilSpoken(app, "The phone's date looks wrong.");
    expect(screen.queryByLabelText('No')).toBeNull();
  });

  it('takes the age and the next visit from the confirmed date', async () => {
    const app = await openWithResetClock();

    for (const label of ['Month: later', 'Day: later', 'This is today']) await pressControl(label);
    await answerByPad('112');
    await saveAssessment();

    expect(await app.listAssessments()).toMatchObject([{ ageMonths: 21, nextVisit: '2026-09-04' }]);
  });
});

describe('after a green result that a fast clock dated in the future', () => {
  async function assessRed() {
    const app = await startAppWithChild();
    await app.addAssessment('2026-10-01', { muacMm: 140 });
    await assessChild(app, '112');
    return app;
  }

  it('lists the child by the new red result', async () => {
    const app = await assessRed();

    expect(await app.database.children.listOverviews()).toMatchObject([
      { latestResult: { status: 'red' } },
    ]);
  });

  it('counts the next visit from today', async () => {
    const app = await assessRed();

    expect(await app.database.listVisits(TODAY)).toMatchObject([{ dueDate: '2026-08-03' }]);
  });
});
