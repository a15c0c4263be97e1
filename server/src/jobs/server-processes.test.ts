import { addMinutes } from 'date-fns/addMinutes';
import { expect, onTestFinished } from 'vitest';

import { addCalendarDays, toCalendarDate } from '@domain/calendar-date';

import { startServerProcess } from '../../test/server-process';
import { test } from '../../test/sms-fixtures';
import { LEASE_MINUTES } from '../sms/outbox';

const POLL_OPTIONS = { timeout: 30_000 };

/** A server process reads the system clock, so its referrals must be due in the real future. */
const OPEN_REFERRAL = { dueBy: addCalendarDays(toCalendarDate(new Date()), 7) };

async function spawnServer({ databaseUrl }, { environment }) {
  const serverProcess = await startServerProcess({ ...environment, DATABASE_URL: databaseUrl });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

test('two server processes send each SMS once', async ({ sms, server, gateway }) => {
  const processes = await Promise.all([spawnServer(server, gateway), spawnServer(server, gateway)]);
  const phones = Array.from({ length: 40 }, (_, index) => `+2567000000${index + 10}`);

  for (const caregiverPhone of phones) {
    await sms.pushReferral({ child: { caregiverPhone }, referral: OPEN_REFERRAL });
  }
  await expect.poll(() => gateway.messages.length, POLL_OPTIONS).toBeGreaterThanOrEqual(40);
  await Promise.all(processes.map(({ stop }) => stop('SIGTERM')));

  expect(gateway.messages.map(({ phone }) => phone).sort()).toEqual(phones);
});

test('a process killed after claiming a message loses none', async ({ sms, server, gateway }) => {
  gateway.queueFaults('stall');
  await sms.pushReferral({ referral: OPEN_REFERRAL });
  const serverProcess = await spawnServer(server, gateway);
  await expect.poll(() => gateway.pendingFaults, POLL_OPTIONS).toEqual([]);

  await serverProcess.stop('SIGKILL');
  await sms.runJobs(addMinutes(new Date(), LEASE_MINUTES).toISOString());

  expect(sms.listTexts()).toHaveLength(1);
});
