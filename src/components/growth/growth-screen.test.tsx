import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildGrowthStandards } from '../../../test/factories/growth-standards';
import { TEST_VILLAGE } from '../../../test/factories/programme';
import { buildAssessment, buildChild } from '../../../test/factories/records';
import { startSignedInApp } from '../../../test/jest/render-app';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

const TWO_VISITS = [
  [20, { muacMm: 112, weightKg: 8.1 }],
  [0, { muacMm: 130, weightKg: 9.2 }],
];

async function renderChart(visits, growthStandards = null) {
  const app = await startSignedInApp();
  const workerId = app.worker.id;
  const birthDate = subDays(new Date(), 600).toISOString().slice(0, 10);
  const child = await app.database.children.save(
    buildChild({ workerId, villageId: TEST_VILLAGE.id, birthDate }),
  );
  for (const [dayCount, findings] of visits) {
    const takenAt = subDays(new Date(), dayCount).toISOString();
    await app.database.assessments.append(
      buildAssessment({ workerId, childId: child.id, takenAt, ...findings }),
    );
  }
  if (growthStandards) app.services.fakeApi.setGrowthStandards(growthStandards);
  await app.syncEngine.syncNow();
  await app.syncEngine.waitUntilIdle();
  app.render(`/children/${child.id}/growth`);
  return app;
}

test('a child with no assessment is offered one', async () => {
  await renderChart([]);
  expect(await screen.findByLabelText('Measure')).toBeVisible();
});

test('a touch near a point speaks its value, colour and date', async () => {
  const app = await renderChart(TWO_VISITS);
  const chart = await screen.findByLabelText(/^Growth chart/);
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 40, locationY: 220 } });
  await waitUntilSpoken(app, /112 millimetres.*Red.*20 days ago/);
});

test('the chart has a summary for screen readers', async () => {
  await renderChart(TWO_VISITS);
  expect(await screen.findByLabelText(/Measurements: 2. First 112 mm, last 130 mm/)).toBeVisible();
});

test('the weight chart shows the reference curves when the programme has standards', async () => {
  await renderChart(TWO_VISITS, buildGrowthStandards());
  await pressControl('Weight');
  expect(await screen.findByText('WHO median')).toBeVisible();
});

test('without standards, weight is charted with no reference', async () => {
  await renderChart(TWO_VISITS);
  await pressControl('Weight');
  await screen.findByLabelText(/last 9.2 kg/);
  expect(screen.queryByText('WHO median')).toBeNull();
});
