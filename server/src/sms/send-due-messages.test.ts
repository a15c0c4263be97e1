import { describe, expect } from 'vitest';

import { test } from '../../test/sms-fixtures';
import { createSmsGateway } from './gateway';

const EDITED_AT = '2026-06-15T11:00:00.000Z';

describe('a new referral', () => {
  test('sends one SMS with the name, centre and dates', async ({ sms, gateway }) => {
    await sms.pushReferral();
    await sms.runJobs();
    await sms.runJobs();

    expect(gateway.messages).toMatchObject([
      {
        phone: '+256700000001',
        text: 'Please take Akello to Test HC III now, by 16/06 at the latest. Your health worker will visit you on 17/06.',
      },
    ]);
  });

  test('reaches the phone as sent in its next pull', async ({ sms }) => {
    await sms.pushReferral();
    expect(await sms.pullReferral()).toMatchObject({ smsState: 'queued' });

    await sms.runJobs();

    expect(await sms.pullReferral()).toMatchObject({ smsState: 'sent' });
  });

  test('is sent at night too', async ({ sms }) => {
    await sms.pushReferral();
    await sms.runJobs('2026-06-15T23:00:00.000Z');
    expect(sms.listTexts()).toHaveLength(1);
  });

  test("is sent in the caregiver's language", async ({ sms }) => {
    await sms.pushReferral({ child: { caregiverLanguage: 'sw' } });
    await sms.runJobs();
    expect(sms.listTexts()[0]).toMatch(/^Tafadhali mpeleke Akello/);
  });

  test('is one clean segment for a name with ŋ, accents, emoji and a line break', async ({
    sms,
  }) => {
    await sms.pushReferral({ child: { name: '👶🏿 Aŋóm\r\nBcc: other@sms.test' } });
    await sms.runJobs();
    expect(sms.listTexts()).toEqual([expect.stringMatching(/^Please take Angom to [ -z]{1,139}$/)]);
  });

  test('announces no follow-up date that has passed', async ({ sms }) => {
    await sms.pushReferral({ assessment: { takenAt: '2026-06-01T09:00:00.000Z' } });
    await sms.runJobs();
    expect(sms.listTexts()[0]).toContain('visit you on 17/06');
  });

  test('is noPhone for a child without a number', async ({ sms }) => {
    await sms.pushReferral({ child: { caregiverPhone: null } });
    await sms.runJobs();
    expect(await sms.pullReferral()).toMatchObject({ smsState: 'noPhone' });
  });

  test('sends one SMS when its push is repeated', async ({ sms, worker }) => {
    const { referral } = await sms.pushReferral();
    await worker.client.push({ referral: [referral] });
    await sms.runJobs();
    expect(sms.listTexts()).toHaveLength(1);
  });

  test("keeps its smsState after the phone's later push", async ({ sms, worker }) => {
    const { referral } = await sms.pushReferral();
    await sms.runJobs();

    await worker.client.push({
      referral: [{ ...referral, outcome: 'attended', smsState: 'queued', updatedAt: EDITED_AT }],
    });

    expect(await sms.pullReferral()).toMatchObject({ outcome: 'attended', smsState: 'sent' });
  });

  test('is failed, and says so, on a server with no gateway', async ({ sms }) => {
    await sms.pushReferral();
    await sms.runJobs(undefined, createSmsGateway(null));
    expect(await sms.pullReferral()).toMatchObject({ smsState: 'failed' });
  });
});

describe('a message that is no longer needed', () => {
  test.for([
    ['is attended', { referral: { outcome: 'attended' } }],
    ['is for a deleted child', { child: { deleted: true } }],
    ['is for a child who moved', { child: { careExitReason: 'moved' } }],
  ])('is cancelled when the referral %s', async ([, overrides], { sms }) => {
    await sms.pushReferral(overrides);
    await sms.runJobs();

    expect(sms.listTexts()).toEqual([]);
    expect(await sms.pullReferral()).toMatchObject({
      smsState: 'failed',
      smsDropReason: 'cancelled',
    });
  });

  test('is not sent when the assessment is corrected to green', async ({ sms, worker }) => {
    const { child, assessment } = await sms.pushReferral();
    const correction = worker.buildAssessment(child, { replacesId: assessment.id });
    await worker.client.push({ assessment: [correction] });

    await sms.runJobs();

    expect(sms.listTexts()).toEqual([]);
  });

  test('gives way to a newer referral of the same child', async ({ sms, worker }) => {
    const { assessment } = await sms.pushReferral();
    const newerReferral = worker.buildReferral(assessment, { createdAt: EDITED_AT });
    await worker.client.push({ referral: [newerReferral] });

    await sms.runJobs();

    expect(sms.listTexts()).toEqual([expect.stringContaining('to a health centre')]);
  });
});

describe('a gateway that fails', () => {
  test('sends exactly one SMS after refusing twice', async ({ sms, gateway }) => {
    gateway.queueFaults('refuse', 'reject');
    await sms.pushReferral();

    for (const time of ['12:00', '12:01', '12:06', '14:00']) {
      await sms.runJobs(`2026-06-15T${time}:00.000Z`);
    }

    expect(sms.listTexts()).toHaveLength(1);
    expect(await sms.pullReferral()).toMatchObject({ smsState: 'sent', smsDropReason: null });
  });

  test('is retried after 1, 5, 30 and then every 60 minutes', async ({ sms, clock }) => {
    const attemptTimes: string[] = [];
    const refusingGateway = {
      async send() {
        attemptTimes.push(clock.now().toISOString().slice(11, 16));
        return { outcome: 'refused', error: '451' };
      },
    };
    await sms.pushReferral();

    for (let minute = 0; minute < 160; minute += 1) {
      await sms.runJobs(undefined, refusingGateway);
      clock.advance({ minutes: 1 });
    }

    expect(attemptTimes).toEqual(['12:00', '12:01', '12:06', '12:36', '13:36', '14:36']);
  });

  test.for(['refuse', 'stall'])('makes the state failed on %s', async (fault, { sms, gateway }) => {
    gateway.queueFaults(fault);
    await sms.pushReferral();
    await sms.runJobs();
    expect(await sms.pullReferral()).toMatchObject({ smsState: 'failed', smsDropReason: null });
  });

  test('gets one resend, and no more, after unanswered attempts', async ({ sms, gateway }) => {
    gateway.queueFaults('stallAfterAccept', 'stallAfterAccept', 'stallAfterAccept');
    await sms.pushReferral();

    for (const hour of [12, 13, 14, 15]) await sms.runJobs(`2026-06-15T${hour}:00:00.000Z`);

    expect(sms.listTexts()).toHaveLength(2);
    expect(await sms.pullReferral()).toMatchObject({
      smsState: 'failed',
      smsDropReason: 'refused',
    });
  });

  test("is retried with the caregiver's corrected number", async ({ sms, gateway, worker }) => {
    gateway.queueFaults('reject');
    const { child } = await sms.pushReferral();
    await sms.runJobs();
    await worker.client.push({
      child: [{ ...child, caregiverPhone: '+256700000002', updatedAt: EDITED_AT }],
    });

    await sms.runJobs('2026-06-15T12:01:00.000Z');

    expect(gateway.messages).toMatchObject([{ phone: '+256700000002' }]);
  });

  test("is given up on when dueBy ends in the team's time zone", async ({ sms, gateway }) => {
    gateway.queueFaults('refuse');
    await sms.pushReferral();
    await sms.runJobs();

    await sms.runJobs('2026-06-16T21:00:00.000Z');

    expect(sms.listTexts()).toEqual([]);
    expect(await sms.pullReferral()).toMatchObject({
      smsState: 'failed',
      smsDropReason: 'refused',
    });
  });
});

describe('a referral uploaded again after a restore', () => {
  test.for(['sent', 'delivered'])('queues nothing when it is %s', async (smsState, { sms }) => {
    await sms.pushReferral({ referral: { smsState } });
    await sms.runJobs();

    expect(sms.listTexts()).toEqual([]);
    expect(await sms.pullReferral()).toMatchObject({ smsState });
  });

  test.for([
    ['sent', 0],
    ['queued', 1],
  ])('with a reminder that is %s sends %d', async ([reminderSmsState, expectedCount], { sms }) => {
    await sms.pushReferral({ referral: { smsState: 'sent', reminderSmsState } });
    await sms.runJobs('2026-06-17T09:00:00.000Z');
    expect(sms.listTexts()).toHaveLength(expectedCount);
  });
});
