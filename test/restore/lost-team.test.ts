import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { runAdmin } from '../../server/test/admin-runner';
import { test } from '../../server/test/server-fixtures';
import { writeTemporaryFile } from '../../server/test/temporary-files';
import { backUpServer, createPhone, listOwnedIds } from './restore-fixtures';

/** Follows the operator's set-up, and returns the supervisor's sign-in code. */
async function setUpTeam({ database, clock }, name, ...options) {
  const output = await runAdmin(
    database,
    [
      ...['create-team', name, '--country', 'UG', '--time-zone', 'Africa/Kampala'],
      ...['--season-calendar', 'bimodal', '--supervisor', 'Okello David', ...options],
    ],
    clock,
  );
  for (const records of ['centres', 'villages']) {
    const filePath = await writeTemporaryFile('name\nKoro\n');
    await runAdmin(database, ['import', records, filePath, '--team', name], clock);
  }
  return output.match(/\d{4} \d{4} \d{4}/)[0].replaceAll(' ', '');
}

async function loseTeam(server, name, ...options) {
  const restoreServer = await backUpServer(server);
  const phone = createPhone(server);
  await phone.signIn(await setUpTeam(server, name, ...options));
  const recordIds = await phone.saveWork();
  await restoreServer();
  return { phone, recordIds, worker: phone.getSession().worker };
}

test('a team that is set up again receives its records', async ({ server }) => {
  const { phone, recordIds, worker } = await loseTeam(server, 'Gulu East');

  await phone.signIn(await setUpTeam(server, 'gulu-east'));

  expect(await listOwnedIds(server, worker.id)).toEqual(recordIds);
});

test('a team with a random id is recovered with the id that the server logs', async ({
  server,
}) => {
  const { phone, recordIds, worker } = await loseTeam(server, 'Lira', '--id', randomUUID());
  await phone.signIn(await setUpTeam(server, 'Lira'));
  const { teamId } = JSON.parse(server.logLines.findLast((line) => line.includes('Lost worker')));

  await phone.signIn(await setUpTeam(server, 'Lira North', '--id', teamId));

  expect(await listOwnedIds(server, worker.id)).toEqual(recordIds);
});
