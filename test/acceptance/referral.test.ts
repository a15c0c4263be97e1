import { expect } from 'vitest';

import { pushCase } from '../../server/test/referral-cases';
import { test } from '../browser/fixtures';

async function openRedResult(phone, worker, child = {}) {
  const { assessment } = await pushCase(worker, { child });
  await phone.signIn(worker);
  await phone.navigate(`/results/${assessment.id}`);
}

const listReferrals = async (worker) => (await worker.client.pull()).changes?.referral ?? [];

test('check 8: No caregiver phone', async ({ phone, worker, smsGateway }) => {
  await openRedResult(phone, worker, { caregiverPhone: null });

  await phone.tap('Refer', 'Save referral');

  await expect.poll(() => phone.getSpokenText()).toContain('Tell the caregiver in person.');
  await expect.poll(() => listReferrals(worker)).toMatchObject([{ smsState: 'noPhone' }]);
  expect(smsGateway.messages).toEqual([]);
});

test('check 9: Referral SMS', async ({ phone, worker, server, smsGateway }) => {
  await openRedResult(phone, worker);

  await phone.tap('Refer', 'Save referral');
  await expect.poll(() => phone.readScreen(), { timeout: 45_000 }).toContain('SMS sent');
  await smsGateway.reportDelivery(server.url, smsGateway.messages[0]);
  await phone.sync();

  await expect.poll(() => phone.readScreen()).toContain('SMS delivered');
  expect(smsGateway.messages).toMatchObject([
    {
      phone: '+256700000001',
      text: expect.stringContaining('Akello to Test HC III now, by 16/06'),
    },
  ]);
});

test('a red result becomes a saved referral in 2 taps', async ({ phone, worker, staff }) => {
  await openRedResult(phone, worker);

  await phone.tap('Refer', 'Save referral');

  await phone.getControl('Edit').waitFor();
  await expect
    .poll(() => listReferrals(worker))
    .toMatchObject([{ centreId: staff.centre.id, urgency: 'urgent' }]);
});

test('Save tapped three times offline gives one referral and one SMS', async ({
  phone,
  worker,
  smsGateway,
}) => {
  await openRedResult(phone, worker);
  await phone.tap('Refer');
  await phone.getControl('Save referral').waitFor();
  await phone.setOnline(false);

  await phone.getControl('Save referral').click({ clickCount: 3, delay: 80 });
  await expect.poll(() => phone.getSpokenText()).toContain('waiting for the network');
  await phone.setOnline(true);
  await phone.sync();

  expect(await listReferrals(worker)).toHaveLength(1);
  await expect.poll(() => smsGateway.messages).toHaveLength(1);
});
