import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startChildrenApp } from '../../../../test/jest/children-app';
import { startReferralApp } from '../../../../test/jest/referral-scenario';
import { pressControl, waitUntilSpoken } from '../../../../test/jest/user-actions';

const ORIGINAL_ID = '00000000-0000-4000-8000-0000000000b1';
const TODAY = new Date(2026, 5, 15, 9).toISOString();
const LAST_MONTH = new Date(2026, 4, 15, 9).toISOString();

async function renderProfile(assessments, childOverrides) {
  const app = await startChildrenApp();
  const child = await app.addChild(childOverrides);
  for (const overrides of assessments)
    await app.addAssessment(child, { takenAt: TODAY, ...overrides });
  app.render(`/children/${child.id}`);
  await screen.findByText(child.name);
  return { app, child };
}

test('speaks the last result and the next visit', async () => {
  const { app } = await renderProfile([{ muacMm: 112 }]);
  await waitUntilSpoken(app, 'Red. Arm size 112 millimetres The next visit is in 2 days');
});

test('says that a red child with no referral needs one', async () => {
  const { app } = await renderProfile([{ muacMm: 112 }]);
  await waitUntilSpoken(app, 'This child needs a referral.');
});

test('a green arm with a danger sign is shown as a referral', async () => {
  await renderProfile([{ muacMm: 140, dangerSigns: ['convulsions'] }]);
  expect(screen.getByLabelText('Last result: Refer, 140 mm')).toBeVisible();
});

test('warns of a MUAC decline in a green child', async () => {
  await renderProfile([{ muacMm: 145, takenAt: LAST_MONTH }, { muacMm: 131 }]);
  expect(screen.getByText('Down 14 mm')).toBeVisible();
});

test('the history leaves out a replaced assessment', async () => {
  await renderProfile([
    { id: ORIGINAL_ID, muacMm: 112 },
    { replacesId: ORIGINAL_ID, muacMm: 142 },
  ]);
  expect(screen.getByLabelText(/^142 mm, Green/)).toBeVisible();
  expect(screen.queryByText('112 mm')).toBeNull();
});

test('a correction opens the assessment with replacesId', async () => {
  const { child } = await renderProfile([{ id: ORIGINAL_ID }]);
  await pressControl('Correct the result of 15 Jun 2026');
  await pressControl('Enter it again');
  expect(screen).toHavePathnameWithParams(`/assess/${child.id}?replacesId=${ORIGINAL_ID}`);
});

test('lists a sibling with that sibling’s status', async () => {
  const app = await startChildrenApp();
  const child = await app.addChild();
  const sibling = await app.addChild({ name: 'Okello Sam', householdId: child.householdId });
  await app.addAssessment(sibling, { muacMm: 120 });
  app.render(`/children/${child.id}`);
  expect(await screen.findByLabelText('Okello Sam, 20 months, Yellow')).toBeVisible();
});

test('a child who left care has no next visit and no assessment button', async () => {
  await renderProfile([{}], { careExitReason: 'moved' });
  expect(screen.queryByText('Next visit')).toBeNull();
  expect(screen.queryByLabelText('Measure')).toBeNull();
});

test('an unknown child is not found', async () => {
  (await startChildrenApp()).render(`/children/${ORIGINAL_ID}`);
  expect(await screen.findByText('Nothing here')).toBeVisible();
});

test('does not speak the earlier green when it reopens after a red result', async () => {
  const { app, child } = await renderProfile([{ takenAt: LAST_MONTH }]);
  act(() => router.replace('/children'));
  await screen.findByLabelText(/^Akello Mercy,/);
  await act(() => app.addAssessment(child, { takenAt: TODAY, muacMm: 112 }));
  await screen.findByLabelText(/^Akello Mercy,.*Red/);

  await pressControl(/^Akello Mercy,/);

  await waitUntilSpoken(app, 'Red. Arm size 112');
});

test('speaks a missed referral', async () => {
  const app = await startReferralApp();
  const { child } = await app.seedCase({ referral: { outcome: 'missed' } });
  app.render(`/children/${child.id}`);
  await waitUntilSpoken(app, 'help the family to go now');
});
