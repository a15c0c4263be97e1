import { screen, waitFor } from '@testing-library/react-native';

import { startReferralApp } from '../../../test/jest/referral-scenario';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function openLeaveCare(childOverrides = {}) {
  const app = await startReferralApp();
  const { child } = await app.seedCase({ child: childOverrides });
  app.render(`/children/${child.id}/leave-care`);
  return { app, getChild: () => app.database.children.get(child.id) };
}

it.each([
  ['Moved away', 'moved'],
  ['Has died', 'died'],
  ['Five years or older', 'agedOut'],
])('the confirmed choice "%s" is saved as %s', async (label, careExitReason) => {
  const { getChild } = await openLeaveCare({ birthDate: '2021-06-15' });

  await pressControl(label);
  await pressControl('Next');
  await pressControl('Stop visits');

  await waitFor(async () =>
    expect(await getChild()).toMatchObject({ careExitReason, deleted: false }),
  );
});

it('saves nothing when the worker cancels', async () => {
  const { getChild } = await openLeaveCare();

  await pressControl('Has died');
  await pressControl('Next');
  await pressControl('Cancel');

  expect(await getChild()).toMatchObject({ careExitReason: null });
});

it('refuses "five years or older" for a younger child', async () => {
  const { app } = await openLeaveCare({ birthDate: '2021-06-16' });

  await pressControl('Five years or older');

  await waitUntilSpoken(app, 'not five years old yet');
  expect(screen.getByLabelText('Five years or older')).not.toBeChecked();
});

it('returns a child to care after a mistake', async () => {
  const { getChild } = await openLeaveCare({ careExitReason: 'died' });
  await pressControl('Start visits again');
  await waitFor(async () => expect(await getChild()).toMatchObject({ careExitReason: null }));
});
