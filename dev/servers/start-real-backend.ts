import { randomUUID } from 'node:crypto';

import { createDevDatabase } from './create-dev-database';
import type { DevBackend, DevBackendOptions } from './dev-backend';
import { createSession } from '../../server/src/auth/sessions';
import { issueSignInCode } from '../../server/src/auth/sign-in-codes';
import { systemClock } from '../../server/src/clock';
import { parseConfig } from '../../server/src/config';
import { centres, teams, villages, workers } from '../../server/src/database/schema/teams';
import { importGrowthStandards } from '../../server/src/imports/import-growth-standards';
import { createLogger } from '../../server/src/logger';
import { type RunningServer, startServer } from '../../server/src/start-server';
import { TestClient } from '../../server/test/test-server';
import { startFakeSmsGateway } from '../../test/sms-gateway/fake-sms-gateway';
import { buildDemoRecords } from '../demo/demo-records';
import { DEMO_ACCOUNTS, DEMO_CENTRES, DEMO_TEAM, DEMO_VILLAGES } from '../demo/demo-team';

/** Does nothing when the team exists. The history goes through the sync route, as a phone's does. */
async function seedDemoTeam({ database, clock, url }: RunningServer): Promise<void> {
  const { rowCount } = await database.insert(teams).values(DEMO_TEAM).onConflictDoNothing();
  if (rowCount === 0) return;
  await database.insert(villages).values(DEMO_VILLAGES);
  await database
    .insert(centres)
    .values(DEMO_CENTRES.map((centre) => ({ ...centre, teamId: DEMO_TEAM.id })));
  await database.insert(workers).values(DEMO_ACCOUNTS.map(({ worker }) => worker));

  for (const { worker, childCount } of DEMO_ACCOUNTS.filter((account) => account.childCount > 0)) {
    const session = { workerId: worker.id, installationId: randomUUID(), codeHash: null };
    const client = new TestClient(url, await createSession(database, session, clock.now()));
    await client.push(buildDemoRecords(worker.id, childCount, clock.now()));
    await client.pull();
  }
}

/** Starts the real server and the fake SMS gateway. */
export async function startBackend({ port, previewUrl }: DevBackendOptions): Promise<DevBackend> {
  const databaseUrl = await createDevDatabase();
  const gateway = await startFakeSmsGateway(({ phone, text }) =>
    console.log(`SMS to ${phone}: ${text}`),
  );
  const config = parseConfig({
    ...gateway.environment,
    DATABASE_URL: databaseUrl,
    // A phone on the local network must reach it.
    HOST: '0.0.0.0',
    PORT: String(port),
    CORS_ORIGIN: previewUrl,
  });
  const server = await startServer(config, { clock: systemClock, logger: createLogger('warn') });
  gateway.enableDeliveryReports(server.url);

  await seedDemoTeam(server);
  const standardsDirectory = process.env.GROWTH_STANDARDS_DIRECTORY;
  if (standardsDirectory) await importGrowthStandards(server.database, standardsDirectory);

  return {
    issueCode: async ({ id }) =>
      (await issueSignInCode(server.database, id, systemClock.now())).code,
    async stop() {
      await server.stop();
      await gateway.stop();
    },
  };
}
