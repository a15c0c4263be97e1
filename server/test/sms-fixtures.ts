import type { Referral } from '@domain/records';

import { type FakeSmsGateway, startFakeSmsGateway } from '../../test/sms-gateway/fake-sms-gateway';
import { referrals } from '../src/database/schema/screening';
import { createLogger } from '../src/logger';
import { createSmsGateway, type SmsGateway } from '../src/sms/gateway';
import { parseGatewayConfig } from '../src/sms/gateway-config';
import { queueReminders } from '../src/sms/queue-messages';
import { sendDueMessages } from '../src/sms/send-due-messages';
import { type CaseOverrides, pushCase } from './referral-cases';
import { test as serverTest } from './server-fixtures';
import { startTestServer } from './test-server';

interface SmsScenario {
  /** Pushes a red child with an urgent referral, made on 15 June and due by 16 June. */
  pushReferral(overrides?: CaseOverrides): ReturnType<typeof pushCase>;
  /** Runs the reminder job and then the sender once, at `timestamp` if it is given. */
  runJobs(timestamp?: string, smsGateway?: SmsGateway): Promise<void>;
  /** Returns the referral if it has changed since the worker's previous pull. */
  pullReferral(): Promise<Referral | undefined>;
  listTexts(): string[];
}

/** Adds the fake gateway to the server's fixtures. Each test starts with an empty outbox. */
export const test = serverTest
  .extend<{ gateway: FakeSmsGateway }>({
    gateway: [
      // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
      async ({}, provide) => {
        const gateway = await startFakeSmsGateway();
        await provide(gateway);
        await gateway.stop();
      },
      { scope: 'file' },
    ],
  })
  .extend<{ sms: SmsScenario }>({
    server: [
      async ({ gateway }, provide) => {
        const server = await startTestServer(gateway.environment);
        await provide(server);
        await server.stop();
      },
      { scope: 'file' },
    ],
    async sms({ server, gateway, worker, staff }, provide) {
      const { database, clock } = server;
      const config = parseGatewayConfig({ ...gateway.environment, SMTP_TIMEOUT_MS: '3000' });
      await provide({
        pushReferral: (overrides) =>
          pushCase(worker, {
            ...overrides,
            referral: { centreId: staff.centre.id, ...overrides?.referral },
          }),
        async runJobs(timestamp, smsGateway = createSmsGateway(config)) {
          if (timestamp) clock.set(timestamp);
          await queueReminders(database, clock.now());
          await sendDueMessages({ database, clock, logger: createLogger('silent'), smsGateway });
        },
        pullReferral: async () => (await worker.client.pull()).changes?.referral?.[0],
        listTexts: () => gateway.messages.map(({ text }) => text),
      });
      await database.delete(referrals);
      gateway.messages.length = 0;
      gateway.pendingFaults.length = 0;
    },
  });
