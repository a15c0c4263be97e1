import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { eq } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from '../test/server-fixtures';
import { SERVER_DIRECTORY, startServerProcess } from '../test/server-process';
import { createTestDatabase } from '../test/test-database';
import { buildPushItem, TestClient } from '../test/test-server';
import { assessments } from './database/schema/screening';
import { incrementRevision } from './sync/revisions';

async function startProcess({ databaseUrl }) {
  const serverProcess = await startServerProcess({ DATABASE_URL: databaseUrl, RUN_JOBS: 'false' });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

async function waitForBlockedQuery({ database }) {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await database.execute(query)).rowCount > 0, 30_000);
}

test('refuses to start on a database with pending migrations', async () => {
  const { databaseUrl, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);

  const run = promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl, PORT: '0' },
  });

  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching('migrate') });
});

test('finishes a push in progress before it exits on SIGTERM', async ({ server, worker }) => {
  const serverProcess = await startProcess(server);
  const client = new TestClient(serverProcess.url, worker.client.token);

  let results, exitCode;
  await server.database.transaction(async (transaction) => {
    await incrementRevision(transaction, worker.id);
    results = client.push({ child: [worker.buildChild()] });
    await waitForBlockedQuery(server);
    exitCode = serverProcess.stop('SIGTERM');
    await vi.waitFor(() => expect(client.fetch('/health')).rejects.toThrow(), 30_000);
  });

  expect(await results).toMatchObject([{ status: 'applied' }]);
  expect(await exitCode).toBe(0);
});

test('keeps every acknowledged record when one of two processes is killed under load', async ({
  server,
  worker,
}) => {
  const [killed, remaining] = await Promise.all([startProcess(server), startProcess(server)]);
  const acknowledgedIds = [];
  let interruptedCount = 0;

  async function pushBatch(url) {
    const child = worker.buildChild();
    const records = Array.from({ length: 9 }, () => worker.buildAssessment(child));
    const items = [
      buildPushItem('child', child),
      ...records.map((record) => buildPushItem('assessment', record)),
    ];
    const push = (target) => new TestClient(target, worker.client.token).pushItems(items);
    const results = await push(url).catch((error) => {
      interruptedCount += error.cause.code === 'ECONNREFUSED' ? 0 : 1;
      return push(remaining.url);
    });
    expect(results.map(({ status }) => status)).toEqual(Array(10).fill('applied'));
    acknowledgedIds.push(...records.map(({ id }) => id));
  }

  await Promise.all(
    [killed, remaining, killed, remaining, killed, killed].map(async ({ url }) => {
      for (let index = 0; index < 15; index += 1) {
        await pushBatch(url);
        if (acknowledgedIds.length === 9 * 30) await killed.stop('SIGKILL');
      }
    }),
  );

  const rows = await server.database
    .select({ id: assessments.id })
    .from(assessments)
    .where(eq(assessments.ownerId, worker.id));
  expect(interruptedCount).toBeGreaterThan(0);
  expect(rows.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
});
