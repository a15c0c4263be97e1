import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildAssessment, buildChild } from '../../test/factories/records';
import { toTeamDate } from '../src/team/team-calendar';
import { writeGrowthStandardFiles } from './growth-standard-files';
import { SERVER_DIRECTORY, startServerProcess } from './server-process';
import { writeTemporaryFile } from './temporary-files';
import { createTestDatabase } from './test-database';
import { TestClient } from './test-server';

let testDatabase, server, supervisorCodeText;

async function runScript(script, ...args) {
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: testDatabase.databaseUrl },
  });
  return stdout;
}

async function importCsv(records, csv) {
  await runScript('admin', 'import', records, await writeTemporaryFile(csv));
}

async function signIn(codeText) {
  const code = codeText.match(/\d{4} \d{4} \d{4}/)[0].replaceAll(' ', '');
  const request = { code, installationId: randomUUID() };
  const { token, worker } = await new TestClient(server.url).request(
    'POST',
    '/auth/sign-in',
    request,
  );
  return { worker, client: new TestClient(server.url, token) };
}

beforeAll(async () => {
  testDatabase = await createTestDatabase({ isMigrated: false });
  await runScript('build');
  await runScript('migrate');
  server = await startServerProcess({ DATABASE_URL: testDatabase.databaseUrl }, ['dist/main.js']);
  supervisorCodeText = await runScript(
    ...['admin', 'create-team', 'Gulu', '--country', 'UG', '--time-zone', 'Africa/Kampala'],
    ...['--season-calendar', 'bimodal', '--supervisor', 'Okello David'],
  );
});

afterAll(async () => {
  await server?.stop();
  await testDatabase.drop();
});

describe('the commands of docs/operations.md, from an empty database', () => {
  it("bring an imported worker's assessment to the dashboard and the report", async () => {
    await importCsv('centres', 'name,latitude,longitude,services\nKoro HC III,2.7,32.3,OTC\n');
    await importCsv('villages', 'name,latitude,longitude\nKoro,2.71,32.31\n');
    await importCsv('workers', 'name,phone,villages\nAuma Grace,0700000001,Koro\n');
    const { worker, client } = await signIn(await runScript('admin', 'issue-code', 'Auma Grace'));
    const takenAt = new Date().toISOString();
    const child = buildChild({ workerId: worker.id, villageId: worker.villageIds[0] });
    const assessment = buildAssessment({
      childId: child.id,
      workerId: worker.id,
      takenAt,
      muacMm: 112,
    });
    await client.push({ child: [child], assessment: [assessment] });

    const supervisor = await signIn(supervisorCodeText);
    const dashboard = await supervisor.client.request('GET', '/team');
    const month = toTeamDate(new Date(takenAt), 'Africa/Kampala').slice(0, 7);
    const report = await runScript('admin', 'report', 'summary', month);

    expect(dashboard.workers).toMatchObject([
      { worker: { name: 'Auma Grace' }, monthAssessmentCount: 1 },
    ]);
    expect(parse(report, { columns: true })).toMatchObject([
      { team: 'Gulu', village: 'Koro', sex: 'F', children_screened: '1', red: '1' },
    ]);
  });

  it.each([
    ['centres', () => writeTemporaryFile('name\nLacor Hospital\n')],
    ['villages', () => writeTemporaryFile('name\nBobi\n')],
    ['workers', () => writeTemporaryFile('name,language\nOkello David,sw\n')],
    ['growth-standards', () => writeGrowthStandardFiles()],
  ])('change the content version that a phone sees, for import %s', async (records, writeInput) => {
    const { client } = await signIn(await runScript('admin', 'issue-code', 'Okello David'));
    const { contentVersion } = await client.pull();

    await runScript('admin', 'import', records, await writeInput());

    expect((await client.pull()).contentVersion).not.toBe(contentVersion);
  });

  it('exit with status 1 and no stack trace for bad input', async () => {
    await expect(runScript('admin', 'import', 'villages', 'missing.csv')).rejects.toMatchObject({
      code: 1,
      stderr: 'missing.csv does not exist or is not a file\n',
    });
  });
});
