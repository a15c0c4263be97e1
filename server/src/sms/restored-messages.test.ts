import { expect } from 'vitest';

import { test as smsTest } from '../../test/sms-fixtures';
import { smsOutbox } from '../database/schema/sms';
import { startSyncEpoch } from '../sync/epoch';
import { recordDeliveryReport } from './record-delivery-report';

const test = smsTest.extend({
  /** Starts a new epoch at `timestamp`, as if the present state had just been restored. */
  restoreAt: ({ server, clock }, provide) =>
    provide((timestamp) => {
      clock.set(timestamp);
      return startSyncEpoch(server.database, clock.now());
    }),
  /** Queued at 12:00 UTC on 15 June, and due by 16 June. Kampala is 3 hours ahead of UTC. */
  referral: [
    async ({ sms }, provide) => provide((await sms.pushReferral()).referral),
    { auto: true },
  ],
});

test('a queued message waits after a restore', async ({ sms, restoreAt }) => {
  await restoreAt('2026-06-15T13:00:00.000Z');

  await sms.runJobs('2026-06-15T18:59:00.000Z');

  expect(sms.listTexts()).toEqual([]);
});

test('it is sent after 6 hours when no phone uploads', async ({ sms, restoreAt }) => {
  await restoreAt('2026-06-15T13:00:00.000Z');

  await sms.runJobs('2026-06-15T19:00:00.000Z');

  expect(sms.listTexts()).toHaveLength(1);
});

test('it is sent at 19:00 on its last day', async ({ sms, restoreAt }) => {
  await restoreAt('2026-06-16T15:30:00.000Z');

  await sms.runJobs('2026-06-16T16:00:00.000Z');

  expect(sms.listTexts()).toHaveLength(1);
});

test('it is sent once a phone uploads it as queued', async ({
  sms,
  restoreAt,
  worker,
  referral,
}) => {
  await restoreAt('2026-06-15T13:00:00.000Z');

  await worker.client.push({ referral: [referral] });
  await sms.runJobs();

  expect(sms.listTexts()).toHaveLength(1);
});

test.for(['sent', 'delivered'])(
  'it is never sent when a phone uploads it as %s',
  async (smsState, { sms, restoreAt, worker, referral }) => {
    await restoreAt('2026-06-15T13:00:00.000Z');

    await worker.client.push({ referral: [{ ...referral, smsState }] });
    await sms.runJobs('2026-06-16T09:00:00.000Z');

    expect(sms.listTexts()).toEqual([]);
    expect(await sms.pullReferral()).toMatchObject({ smsState });
  },
);

test('a reminder that the phone knows as sent is not repeated', async ({
  sms,
  restoreAt,
  worker,
  referral,
}) => {
  await sms.runJobs();
  await restoreAt('2026-06-17T06:00:00.000Z');
  await sms.runJobs();

  await worker.client.push({
    referral: [{ ...referral, smsState: 'sent', reminderSmsState: 'sent' }],
  });
  await sms.runJobs('2026-06-18T09:00:00.000Z');

  expect(sms.listTexts()).toEqual([expect.stringMatching(/^Please take/)]);
});

test("a reminder's wait does not outlast its last day", async ({ sms, restoreAt }) => {
  await sms.runJobs();
  await restoreAt('2026-06-23T15:00:00.000Z');

  await sms.runJobs('2026-06-23T16:00:00.000Z');

  expect(sms.listTexts()[1]).toMatch(/^If you have not gone yet/);
});

test('a referral made after the restore is sent at once', async ({ sms, restoreAt }) => {
  await restoreAt('2026-06-15T13:00:00.000Z');

  await sms.pushReferral();
  await sms.runJobs();

  expect(sms.listTexts()).toHaveLength(1);
});

test('a message dropped as stale becomes sent again', async ({
  sms,
  restoreAt,
  worker,
  referral,
}) => {
  await restoreAt('2026-06-17T06:00:00.000Z');
  await sms.runJobs();

  await worker.client.push({ referral: [{ ...referral, smsState: 'sent' }] });

  expect(await sms.pullReferral()).toMatchObject({ smsState: 'sent', smsDropReason: null });
});

test("a phone's older copy does not hide a failed delivery", async ({
  server,
  sms,
  restoreAt,
  worker,
  referral,
}) => {
  await sms.runJobs();
  await restoreAt('2026-06-15T13:00:00.000Z');
  const [message] = await server.database.select().from(smsOutbox);
  await recordDeliveryReport(server.database, message.id, 'failed');

  await worker.client.push({ referral: [{ ...referral, smsState: 'sent' }] });

  expect(await sms.pullReferral()).toMatchObject({ smsState: 'failed' });
});
