import { expect } from 'vitest';

import { test } from '../../test/sms-fixtures';

const REMINDER = expect.stringMatching(/^If you have not gone yet/);
const ALREADY_SENT = { referral: { smsState: 'sent' } };
const EDITED_AT = '2026-06-15T11:00:00.000Z';
const DAY_AFTER_DUE = '2026-06-17T09:00:00.000Z';

test('a missed referral gets one reminder', async ({ sms }) => {
  await sms.pushReferral(ALREADY_SENT);

  await sms.runJobs(DAY_AFTER_DUE);
  await sms.runJobs('2026-06-18T09:00:00.000Z');

  expect(sms.listTexts()).toEqual([REMINDER]);
  expect(await sms.pullReferral()).toMatchObject({ reminderSmsState: 'sent' });
});

test('concurrent jobs queue one reminder', async ({ sms }) => {
  await sms.pushReferral(ALREADY_SENT);
  await Promise.all([sms.runJobs(DAY_AFTER_DUE), sms.runJobs(), sms.runJobs()]);
  expect(sms.listTexts()).toEqual([REMINDER]);
});

test.for([
  ['19:59 on dueBy', '2026-06-16T16:59:00.000Z', 0],
  ['06:59 the next day', '2026-06-17T03:59:00.000Z', 0],
  ['07:00 the next day', '2026-06-17T04:00:00.000Z', 1],
  ['19:59 the next day', '2026-06-17T16:59:00.000Z', 1],
  ['20:00 the next day', '2026-06-17T17:00:00.000Z', 0],
  ['noon 7 days after dueBy', '2026-06-23T09:00:00.000Z', 1],
  ['noon 8 days after dueBy', '2026-06-24T09:00:00.000Z', 0],
])('at %s in Kampala (%s), %d reminders go', async ([, timestamp, expectedCount], { sms }) => {
  await sms.pushReferral(ALREADY_SENT);
  await sms.runJobs(timestamp);
  expect(sms.listTexts()).toHaveLength(expectedCount);
});

test('a reminder queued at night goes at 07:00', async ({ sms }) => {
  await sms.pushReferral(ALREADY_SENT);
  await sms.runJobs('2026-06-17T18:00:00.000Z');

  await sms.runJobs('2026-06-18T04:00:00.000Z');

  expect(sms.listTexts()).toEqual([REMINDER]);
});

test('a referral that the worker marks missed is reminded before dueBy', async ({ sms }) => {
  await sms.pushReferral({ referral: { smsState: 'sent', outcome: 'missed' } });
  await sms.runJobs();
  expect(sms.listTexts()).toEqual([REMINDER]);
});

test('a referral that syncs five days late sends only the reminder', async ({ sms, clock }) => {
  clock.set('2026-06-20T09:00:00.000Z');
  await sms.pushReferral();

  await sms.runJobs();

  expect(sms.listTexts()).toEqual([REMINDER]);
  expect(await sms.pullReferral()).toMatchObject({ smsState: 'failed', smsDropReason: 'expired' });
});

test('a referral that syncs ten days late sends nothing', async ({ sms, clock }) => {
  clock.set('2026-06-25T09:00:00.000Z');
  await sms.pushReferral();
  await sms.runJobs();
  expect(sms.listTexts()).toEqual([]);
});

test('an offline "attended" beats the automatic "missed"', async ({ sms, worker }) => {
  const { referral } = await sms.pushReferral(ALREADY_SENT);
  await sms.runJobs('2026-06-16T22:00:00.000Z');

  await worker.client.push({
    referral: [{ ...referral, outcome: 'attended', updatedAt: EDITED_AT }],
  });
  await sms.runJobs(DAY_AFTER_DUE);

  expect(sms.listTexts()).toEqual([]);
  expect(await sms.pullReferral()).toMatchObject({
    outcome: 'attended',
    smsDropReason: 'cancelled',
  });
});

test('no SMS goes when a death is recorded and dueBy then passes', async ({ sms, worker }) => {
  const { child } = await sms.pushReferral(ALREADY_SENT);
  await worker.client.push({ child: [{ ...child, careExitReason: 'died', updatedAt: EDITED_AT }] });

  await sms.runJobs(DAY_AFTER_DUE);

  expect(sms.listTexts()).toEqual([]);
});

test('a closed referral gets no reminder', async ({ sms, worker }) => {
  const { child } = await sms.pushReferral(ALREADY_SENT);
  await worker.client.push({ assessment: [worker.buildAssessment(child, { takenAt: EDITED_AT })] });

  await sms.runJobs(DAY_AFTER_DUE);

  expect(await sms.pullReferral()).toMatchObject({ reminderSmsState: null });
});
