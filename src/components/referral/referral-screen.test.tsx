import { screen, waitFor } from '@testing-library/react-native';

import { buildAssessment } from '../../../test/factories/records';
import { startReferralApp } from '../../../test/jest/referral-scenario';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function openReferral(overrides = {}) {
  const app = await startReferralApp();
  const records = await app.seedCase({ referral: {}, ...overrides });
  app.render(`/referrals/${records.referral.id}`);
  await screen.findByText('Ogur HC III');
  const getOutcome = async () => (await app.database.referrals.get(records.referral.id)).outcome;
  return { app, ...records, getOutcome };
}

async function assessAgain(app, { child }, overrides) {
  const fields = { childId: child.id, workerId: app.worker.id, ...overrides };
  await app.database.assessments.append(buildAssessment(fields));
}

it('shows the child, measurement, reasons and date', async () => {
  await openReferral({ assessment: { dangerSigns: ['convulsions'] } });

  for (const text of ['Akello Mercy', /^112/, /convulsions/, 'MUAC below 115 mm', '15 Jun 2026']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the corrected measurement', async () => {
  const app = await startReferralApp();
  const records = await app.seedCase({ referral: {} });
  const { id: replacesId, takenAt } = records.assessment;
  await assessAgain(app, records, { replacesId, takenAt, muacMm: 102 });

  app.render(`/referrals/${records.referral.id}`);

  expect(await screen.findByText(/^102/)).toBeOnTheScreen();
});

it.each([
  ['Went', 'attended'],
  ['Did not go', 'missed'],
])('the answer %s records the outcome %s', async (label, expectedOutcome) => {
  const { getOutcome } = await openReferral();
  await pressControl(label);
  await waitFor(async () => expect(await getOutcome()).toBe(expectedOutcome));
});

it('takes back a mistaken outcome', async () => {
  const { getOutcome } = await openReferral({ referral: { outcome: 'attended' } });
  await pressControl('Take the answer back');
  await waitFor(async () => expect(await getOutcome()).toBeNull());
});

it('shows a late "attended" in place of the automatic "missed"', async () => {
  await openReferral({ referral: { dueBy: '2026-06-14' } });
  expect(screen.getByText('Missed')).toBeOnTheScreen();

  await pressControl('Went');

  expect(await screen.findByText('Attended')).toBeOnTheScreen();
});

it('says that treatment goes on when a green assessment closes it', async () => {
  const app = await startReferralApp();
  const records = await app.seedCase({ referral: {} });
  await assessAgain(app, records, { takenAt: '2026-06-29T09:00:00.000Z' });

  app.render(`/referrals/${records.referral.id}`);

  await waitUntilSpoken(app, 'Treatment goes on');
});

it('asks for a visit when the SMS failed', async () => {
  const app = await startReferralApp();
  app.services.network.setConnected(false);
  const { referral } = await app.seedCase({ referral: { smsState: 'failed' } });

  app.render(`/referrals/${referral.id}`);

  await waitUntilSpoken(app, 'did not reach the caregiver. Visit');
});

describe('on the child profile', () => {
  it('opens from a card with its state and SMS state', async () => {
    const app = await startReferralApp();
    const { child, referral } = await app.seedCase({ referral: {} });
    app.render(`/children/${child.id}`);

    await pressControl('Referral, Ogur HC III, Open, SMS waiting');

    expect(screen).toHavePathname(`/referrals/${referral.id}`);
  });

  it('is offered for a child who needs one', async () => {
    const app = await startReferralApp();
    const { child, assessment } = await app.seedCase();
    app.render(`/children/${child.id}`);

    await pressControl('Refer now');

    expect(screen).toHavePathname(`/refer/${assessment.id}`);
  });
});

it('shows a cancelled SMS as not sent once its referral is open again', async () => {
  await openReferral({ referral: { smsState: 'failed', smsDropReason: 'cancelled' } });
  expect(screen.getByText('SMS not sent')).toBeOnTheScreen();
});
