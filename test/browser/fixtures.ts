/* eslint-disable no-empty-pattern -- Vitest requires a destructuring pattern in every fixture. */
import type { Browser } from 'playwright-core';
import { test as baseTest, expect } from 'vitest';

import { launchChromium } from './launch-chromium';
import { Phone } from './phone';
import { startPreviewServer } from './preview-server';
import { RunningFakeClock } from './running-fake-clock';
import { seedStaffedTeam, type StaffedTeam } from '../../server/test/seeds';
import { type Actor, createActor } from '../../server/test/server-fixtures';
import { startTestServer, type TestServer } from '../../server/test/test-server';
import { type FakeSmsGateway, startFakeSmsGateway } from '../sms-gateway/fake-sms-gateway';

interface Fixtures {
  browser: Browser;
  smsGateway: FakeSmsGateway;
  /** The real server on a new database. Its clock starts at 2026-06-15 15:00 in Kampala. */
  server: TestServer;
  staff: StaffedTeam;
  /** Seed records with `worker.client.push`, then call `phone.signIn(worker)`. */
  worker: Actor;
  supervisor: Actor;
  openPhone: () => Promise<Phone>;
  /** A new installation on the sign-in screen. */
  phone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  smsGateway: async ({}, provide) => {
    const gateway = await startFakeSmsGateway();
    await provide(gateway);
    await gateway.stop();
  },
  server: async ({ smsGateway }, provide) => {
    const server = await startTestServer(
      { RUN_JOBS: 'true', ...smsGateway.environment },
      new RunningFakeClock(),
    );
    await provide(server);
    await server.stop();
  },
  staff: async ({ server }, provide) => provide(await seedStaffedTeam(server.database)),
  worker: async ({ server, staff }, provide) =>
    provide(await createActor(server, staff.worker, staff.village.id)),
  supervisor: async ({ server, staff }, provide) =>
    provide(await createActor(server, staff.supervisor, staff.village.id)),
  openPhone: async ({ browser, server, task }, provide) => {
    const previewServer = await startPreviewServer(server.url);
    const phones: Phone[] = [];
    await provide(async () => {
      const phone = await Phone.open(browser, previewServer.url, server);
      phones.push(phone);
      return phone;
    });
    for (const { page } of phones) {
      if (task.result?.state === 'fail')
        await page.screenshot({
          path: `screenshots/failures/${task.name.replaceAll(/\W+/g, '-')}.png`,
        });
      await page.context().close();
    }
    previewServer.stop();
    expect(phones.flatMap((phone) => phone.consoleProblems)).toEqual([]);
  },
  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
