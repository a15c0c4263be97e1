import { screen } from '@testing-library/react-native';

import { buildGrowthStandards } from '../../../test/factories/growth-standards';
import {
  answerByPad,
  saveAssessment,
  startAppWithChild,
  submitNumber,
} from '../../../test/jest/assessment-actions';
import { pressControl, pressDigits } from '../../../test/jest/user-actions';

async function enterMeasurements({ muac = '140', weight, height, hasStandards = true }) {
  const app = await startAppWithChild();
  await app.syncEngine.stop();
  if (hasStandards) await app.database.growthStandards.set(buildGrowthStandards());
  app.openAssessment();
  await answerByPad(muac);
  await pressControl('Weight');
  await submitNumber(weight);
  await (height ? submitNumber(height) : pressControl('Skip'));
  return app;
}

it("takes a weight of 7.5 on the app's own pad", async () => {
  const app = await enterMeasurements({ weight: '7.5' });

  await saveAssessment();

  expect(await app.listAssessments()).toMatchObject([{ weightKg: 7.5, heightCm: null }]);
});

it.each([
  ['2024-08-02', 'Length, lying'],
  ['2024-07-31', 'Height, standing'],
])('asks a child born on %s for "%s"', async (birthDate, label) => {
  const app = await startAppWithChild({ child: { birthDate } });
  app.openAssessment();

  await answerByPad('140');

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('returns to a weight that was left out of range instead of saving', async () => {
  const app = await startAppWithChild();
  app.openAssessment();
  await answerByPad('140');
  await pressControl('Weight');
  await pressDigits('75');
  await pressControl('Back');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/to 50 kilograms/);
  expect(await app.listAssessments()).toEqual([]);
});

it('asks to measure again before saving an implausible weight', async () => {
  const app = await enterMeasurements({ weight: '29', height: '82' });

  await pressControl('Save');

  expect(await screen.findByText(/very unusual for this child/)).toBeOnTheScreen();
  expect(await app.listAssessments()).toEqual([]);
});

it('saves an implausible weight that the worker confirms', async () => {
  const app = await enterMeasurements({ weight: '29', height: '82' });

  await pressControl('Save');
  await pressControl('It is right');
  await screen.findByText('Next visit');

  expect(await app.listAssessments()).toMatchObject([{ weightKg: 29 }]);
});

it('makes no claim about weight without growth standards', async () => {
  await enterMeasurements({ weight: '5', height: '82', hasStandards: false });

  await saveAssessment();

  expect(screen.getByText('Green')).toBeOnTheScreen();
});

it.each([
  ['112', 'Red'],
  ['120', 'Yellow'],
])('leaves a MUAC of %s %s when the weight is normal', async (muac, colour) => {
  await enterMeasurements({ muac, weight: '10.8', height: '82' });

  await saveAssessment();

  expect(screen.getByText(colour)).toBeOnTheScreen();
});

it('asks for a new weight, and shows no green, for a MUAC alone after severe wasting', async () => {
  const app = await startAppWithChild();
  const weighing = { weightKg: 7, heightCm: 82, referralReasons: ['severeWasting'] };
  await app.addAssessment('2026-07-30', weighing);
  app.openAssessment();

  await answerByPad('140');
  await saveAssessment();

  expect(screen.queryByText('Green')).toBeNull();
  expect(screen.getByText(/Weigh and measure the child again/)).toBeOnTheScreen();
});
