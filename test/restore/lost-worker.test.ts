import { expect } from 'vitest';

import { runAdmin } from '../../server/test/admin-runner';
import { seedVillage } from '../../server/test/seeds';
import { test as serverTest } from '../../server/test/server-fixtures';
import { writeTemporaryFile } from '../../server/test/temporary-files';
import {
  backUpServer,
  createPhone,
  enrolWorker,
  issueCode,
  listOwnedIds,
} from './restore-fixtures';

const test = serverTest.extend({
  /** A worker who was added and did work after the backup that the server now runs on. */
  lost: async ({ server, supervisor, staff }, provide) => {
    const restoreServer = await backUpServer(server);
    const { id, code } = await enrolWorker(supervisor, { villageIds: [staff.village.id] });
    const phone = createPhone(server);
    await phone.signIn(code);
    const recordIds = await phone.saveWork();
    await restoreServer();
    await phone.sync();
    await provide({ id, phone, recordIds, childId: recordIds[0] });
  },
});

async function listTeamIds(supervisor, name) {
  const { workers } = await supervisor.client.request('GET', '/team');
  return workers.filter(({ worker }) => worker.name === name).map(({ worker }) => worker.id);
}

test.for([
  { name: 'Apio Grace' },
  { name: 'grace  APIO.' },
  { name: 'ApioGrace' },
  { phone: null },
])(
  'a worker added again as %o uploads her records',
  async (fields, { server, supervisor, lost }) => {
    await lost.phone.signIn((await enrolWorker(supervisor, fields)).code);

    expect(await listOwnedIds(server, lost.id)).toEqual(lost.recordIds);
  },
);

test('a worker added again still sees her children', async ({ supervisor, lost }) => {
  await lost.phone.signIn((await enrolWorker(supervisor)).code);

  expect(await lost.phone.listChildIds()).toEqual([lost.childId]);
});

test('a worker added again is in the team once', async ({ supervisor, lost }) => {
  await lost.phone.signIn((await enrolWorker(supervisor)).code);

  expect(await listTeamIds(supervisor, 'Apio Grace')).toEqual([lost.id]);
});

test('work saved after the restore is uploaded too', async ({ server, supervisor, lost }) => {
  const recordIds = await lost.phone.saveWork();

  await lost.phone.signIn((await enrolWorker(supervisor)).code);

  expect(await listOwnedIds(server, lost.id)).toEqual(expect.arrayContaining(recordIds));
});

test('a worker imported by the operator uploads her records', async ({ server, staff, lost }) => {
  const runCommand = (...args) =>
    runAdmin(server.database, [...args, '--team', staff.team.id], server.clock);
  await runCommand('import', 'workers', await writeTemporaryFile('name\nApio Grace\n'));
  const output = await runCommand('issue-code', 'Apio Grace');

  await lost.phone.signIn(output.match(/\d{4} \d{4} \d{4}/)[0].replaceAll(' ', ''));

  expect(await listOwnedIds(server, lost.id)).toEqual(lost.recordIds);
});

test('she gets the children moved to her before her sign-in', async ({
  supervisor,
  worker,
  lost,
}) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child], assessment: [worker.buildAssessment(child)] });
  const { id, code } = await enrolWorker(supervisor);
  const path = `/team/workers/${worker.id}/move-children`;
  await supervisor.client.request('POST', path, { toWorkerId: id });

  await lost.phone.signIn(code);

  expect((await lost.phone.listChildIds()).sort()).toEqual([lost.childId, child.id].sort());
});

test.for([{ name: 'Opio Grace' }, { phone: '+256700000002' }])(
  'another person (%o) on her unlocked phone sees and uploads nothing',
  async (fields, { server, supervisor, lost }) => {
    const other = await enrolWorker(supervisor, fields);

    await lost.phone.signIn(other.code);

    expect(await lost.phone.listChildIds()).toEqual([]);
    expect(await listOwnedIds(server, other.id)).toEqual([]);
    expect(await listOwnedIds(server, lost.id)).toEqual([]);
  },
);

test('a namesake from another village sees nothing', async ({ server, supervisor, lost }) => {
  const village = await seedVillage(server.database, { teamId: supervisor.teamId });

  await lost.phone.signIn((await enrolWorker(supervisor, { villageIds: [village.id] })).code);

  expect(await lost.phone.listChildIds()).toEqual([]);
});

test('a namesake who does not know her PIN sees nothing', async ({ supervisor, lost }) => {
  lost.phone.getState().lock();

  await lost.phone.signIn((await enrolWorker(supervisor)).code);

  expect(await lost.phone.listChildIds()).toEqual([]);
});

test('a namesake who works on another phone sees nothing', async ({ server, supervisor, lost }) => {
  const namesake = await enrolWorker(supervisor);
  await createPhone(server).signIn(namesake.code);

  await lost.phone.signIn(await issueCode(supervisor, namesake.id));

  expect(await lost.phone.listChildIds()).toEqual([]);
});

test('after a misspelt name, a code for her recreated entry uploads her records', async ({
  server,
  supervisor,
  lost,
}) => {
  await lost.phone.signIn((await enrolWorker(supervisor, { name: 'Apiyo Grace' })).code);

  const [listedId] = await listTeamIds(supervisor, 'Apio Grace');
  await lost.phone.signIn(await issueCode(supervisor, listedId));

  expect(await listOwnedIds(server, lost.id)).toEqual(lost.recordIds);
});

serverTest(
  'a worker who shares a phone is recreated too',
  async ({ server, supervisor, worker }) => {
    const restoreServer = await backUpServer(server);
    const { id, code } = await enrolWorker(supervisor);
    const phone = createPhone(server);
    await phone.signIn(code);
    const recordIds = await phone.saveWork();
    await phone.signIn(await issueCode(supervisor, worker.id));
    await restoreServer();

    await phone.signIn(await issueCode(supervisor, worker.id));
    await phone.signIn(await issueCode(supervisor, id));

    expect(await listOwnedIds(server, id)).toEqual(recordIds);
  },
);

serverTest('a worker who signed out is not recreated', async ({ server, supervisor, worker }) => {
  const restoreServer = await backUpServer(server);
  const { id, code } = await enrolWorker(supervisor);
  const phone = createPhone(server);
  await phone.signIn(code);
  await phone.signIn(await issueCode(supervisor, id));
  await phone.getState().signOut();
  await restoreServer();

  await phone.signIn(await issueCode(supervisor, worker.id));

  expect(await listTeamIds(supervisor, 'Apio Grace')).toEqual([]);
});
