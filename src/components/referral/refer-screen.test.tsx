import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCentre,
  CLINIC,
  HEALTH_POST,
  HOSPITAL,
  startReferralApp,
} from '../../../test/jest/referral-scenario';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

const YELLOW = { assessment: { muacMm: 120 } };

async function openForm(app, overrides) {
  const { child, assessment } = await app.seedCase(overrides);
  app.render(`/refer/${assessment.id}`);
  await screen.findByLabelText('Save referral');
  return child;
}

async function saveReferral(app, child) {
  await pressControl('Save referral');
  await waitFor(() => expect(screen).toHavePathname(`/children/${child.id}`));
  return app.database.referrals.listByChild(child.id);
}

it('saves a red child as urgent, at the nearest centre that treats', async () => {
  const app = await startReferralApp();
  const child = await openForm(app);

  expect(await saveReferral(app, child)).toMatchObject([
    { centreId: CLINIC.id, urgency: 'urgent', dueBy: '2026-06-16', smsState: 'queued' },
  ]);
});

it('offers no routine referral for a red child', async () => {
  await openForm(await startReferralApp());
  expect(screen.queryByLabelText('Routine')).toBeNull();
});

it('saves a yellow child as routine', async () => {
  const app = await startReferralApp();
  const child = await openForm(app, YELLOW);
  expect(await saveReferral(app, child)).toMatchObject([
    { urgency: 'routine', dueBy: '2026-06-22' },
  ]);
});

it('saves the centre and urgency that the worker chooses', async () => {
  const app = await startReferralApp();
  const child = await openForm(app, YELLOW);

  await pressControl('Urgent');
  await pressControl(/^Lira Hospital/);

  expect(await saveReferral(app, child)).toMatchObject([
    { centreId: HOSPITAL.id, urgency: 'urgent' },
  ]);
});

it('speaks the name and distance of the preselected centre', async () => {
  const app = await startReferralApp();
  await openForm(app);
  await waitUntilSpoken(app, 'Ogur HC III About 6 kilometres away.');
});

it('warns when the chosen centre lacks the care that the child needs', async () => {
  const app = await startReferralApp();
  await openForm(app);
  await pressControl(/^Abongo HC II/);
  await waitUntilSpoken(app, 'may not have the care');
});

it('saves one referral when Save is tapped three times', async () => {
  const app = await startReferralApp();
  const child = await openForm(app);
  const button = screen.getByLabelText('Save referral');

  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));

  await waitFor(() => expect(screen).toHavePathname(`/children/${child.id}`));
  expect(await app.database.referrals.listByChild(child.id)).toHaveLength(1);
});

it('adds no referral when the same one is saved again', async () => {
  const app = await startReferralApp();
  const child = await openForm(app, { referral: {} });
  expect(await saveReferral(app, child)).toHaveLength(1);
});

it.each([
  ['had no phone', { smsState: 'noPhone' }],
  ['was not delivered', { smsState: 'failed', smsDropReason: 'undelivered' }],
])(
  'queues a new SMS when the same referral is saved after one that %s',
  async (_cause, referral) => {
    const app = await startReferralApp();
    app.services.network.setConnected(false);
    const child = await openForm(app, { referral });
    expect((await saveReferral(app, child)).at(-1).smsState).toBe('queued');
  },
);

it('supersedes a referral that a fast clock dated in the future', async () => {
  const app = await startReferralApp();
  const referral = { createdAt: '2026-09-01T09:00:00.000Z', dueBy: '2026-09-02' };
  const child = await openForm(app, { referral });
  expect((await saveReferral(app, child)).at(-1).dueBy).toBe('2026-06-16');
});

it('stays on the form and says why when the storage is full', async () => {
  const app = await startReferralApp();
  await openForm(app);
  app.services.sqlite.isStorageFull = true;

  await pressControl('Save referral');

  await waitUntilSpoken(app, 'The phone is full');
  expect(screen.getByLabelText('Save referral')).toBeOnTheScreen();
});

describe('the spoken account of the SMS', () => {
  it.each([
    ['online', true, '+256700000001', 'A message is on its way'],
    ['offline', false, '+256700000001', 'waiting for the network. Tell the caregiver now.'],
    ['with no phone', true, null, 'Tell the caregiver in person.'],
  ])('%s', async (_description, isConnected, caregiverPhone, expectedText) => {
    const app = await startReferralApp();
    app.services.network.setConnected(isConnected);
    const child = await openForm(app, { child: { caregiverPhone } });

    await saveReferral(app, child);

    await waitUntilSpoken(app, expectedText);
  });

  it('follows, with no tap, when the server has sent it', async () => {
    const app = await startReferralApp();
    const [referral] = await saveReferral(app, await openForm(app));
    await screen.findByText('SMS waiting');
    await act(() => app.syncEngine.waitUntilIdle());
    app.services.fakeApi.records.put('referral', { ...referral, smsState: 'sent' });

    await act(() => jest.advanceTimersByTimeAsync(8_000));

    await waitUntilSpoken(app, 'The message was sent to the caregiver.');
  });
});

describe('location', () => {
  const setLocation = (app, fields) => Object.assign(app.services.location, fields);

  it("measures from the phone's position when there is one", async () => {
    const app = await startReferralApp();
    setLocation(app, { isPermissionGranted: true, position: HOSPITAL });
    await openForm(app);

    await screen.findByText('Distance from here');

    expect(screen.getByLabelText(/^Lira Hospital/)).toBeChecked();
  });

  it('does not wait for a slow position', async () => {
    const app = await startReferralApp();
    setLocation(app, { isPermissionGranted: true, position: new Promise(() => {}) });
    const child = await openForm(app);
    expect(await saveReferral(app, child)).toMatchObject([{ centreId: CLINIC.id }]);
  });

  it("keeps the worker's choice when the position arrives later", async () => {
    const app = await startReferralApp();
    setLocation(app, { willGrantPermission: true, position: HOSPITAL });
    await openForm(app);
    await pressControl(/^Abongo HC II/);

    await pressControl('Use my location');

    await screen.findByText('Distance from here');
    expect(screen.getByLabelText(/^Abongo HC II/)).toBeChecked();
  });

  it('measures from the village when permission is denied', async () => {
    const app = await startReferralApp();
    await openForm(app);

    await pressControl('Use my location');

    await waitUntilSpoken(app, 'The phone cannot tell where you are.');
    expect(screen.getByText('Distance from the village')).toBeOnTheScreen();
  });
});

it('lists a centre with no coordinates and no known services', async () => {
  await openForm(await startReferralApp([HEALTH_POST, buildCentre('Aromo', null, null)]));
  expect(screen.getByLabelText(/^Aromo/)).toHaveTextContent(
    /Distance not known.*Services not known/,
  );
});

it('saves a referral when the team lists no centre', async () => {
  const app = await startReferralApp([]);
  const child = await openForm(app);
  expect(await saveReferral(app, child)).toMatchObject([{ centreId: null }]);
});
