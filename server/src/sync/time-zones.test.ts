import { afterEach, expect, onTestFinished, vi } from 'vitest';

import { test } from '../../test/server-fixtures';
import { TestClient } from '../../test/test-server';
import { parseConfig } from '../config';
import { startServer } from '../start-server';

afterEach(() => vi.unstubAllEnvs());

test.for(['Africa/Kampala', 'UTC', 'America/New_York'])(
  'keeps dates and month edges when the server and PostgreSQL are in %s',
  async (timeZone, { server, worker, supervisor, clock }) => {
    vi.stubEnv('TZ', timeZone);
    const DATABASE_URL = `${server.databaseUrl}?options=-c%20TimeZone=${timeZone}`;
    const config = parseConfig({ DATABASE_URL, PORT: '0', RUN_JOBS: 'false' });
    const zonedServer = await startServer(config, server);
    onTestFinished(zonedServer.stop);
    const [phone, supervisorPhone] = [worker, supervisor].map(
      ({ client }) => new TestClient(zonedServer.url, client.token),
    );
    clock.set('2026-06-30T22:30:00.000Z');
    const child = worker.buildChild({ birthDate: '2025-03-01' });
    // In Kampala, the team's zone, these are 23:59 on 30 June and 01:00 on 1 July.
    const assessment = ['2026-06-30T20:59:00.000Z', '2026-06-30T22:00:00.000Z'].map((takenAt) =>
      worker.buildAssessment(child, { takenAt }),
    );

    await phone.push({ child: [child], assessment });

    expect((await phone.pull()).changes).toEqual({
      child: [child],
      assessment: expect.arrayContaining(assessment),
    });
    const { workers } = await supervisorPhone.request('GET', '/team');
    expect(workers[0].monthAssessmentCount).toBe(1);
  },
);
