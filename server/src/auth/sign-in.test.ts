import { randomUUID } from 'node:crypto';

import { describe, expect, onTestFinished } from 'vitest';

import { test } from '../../test/server-fixtures';
import { TestClient } from '../../test/test-server';
import { parseConfig } from '../config';
import { sessions, signInAttempts, signInCodes } from '../database/schema/auth';
import { startServer } from '../start-server';
import { revokeSessions } from './sessions';
import { MAX_FAILURES_PER_ADDRESS, MAX_FAILURES_PER_INSTALLATION } from './sign-in';
import { issueSignInCode } from './sign-in-codes';

const WRONG_CODE = '000000000000';

const codeTest = test.extend({
  code: async ({ server, staff, clock }, provide) => {
    await server.database.delete(signInAttempts);
    await provide((await issueSignInCode(server.database, staff.worker.id, clock.now())).code);
  },
});

const signIn = ({ url }, code, installationId = 'first-phone') =>
  new TestClient(url).send('POST', '/auth/sign-in', { code, installationId });

const getPullStatus = async ({ url }, token) =>
  (await new TestClient(url, token).send('GET', '/sync/pull')).status;

codeTest('exchanges a code for the worker and a token', async ({ server, staff, code }) => {
  const { body } = await signIn(server, code);

  expect(body.worker).toEqual(staff.worker);
  expect(await getPullStatus(server, body.token)).toBe(200);
});

codeTest('stores neither the code nor the token', async ({ server, code }) => {
  const { token } = (await signIn(server, code)).body;

  const rows = [
    await server.database.select().from(signInCodes),
    await server.database.select().from(sessions),
  ];
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${token}`));
});

codeTest('gives a code to one of two installations that race', async ({ server, code }) => {
  const replies = await Promise.all([signIn(server, code), signIn(server, code, 'second-phone')]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

codeTest('lets the same installation repeat after a lost reply', async ({ server, code }) => {
  const lostToken = (await signIn(server, code)).body.token;
  const { token } = (await signIn(server, code)).body;

  expect(await getPullStatus(server, lostToken)).toBe(401);
  expect(await getPullStatus(server, token)).toBe(200);
});

codeTest('refuses the code once its token has been used', async ({ server, code }) => {
  await getPullStatus(server, (await signIn(server, code)).body.token);

  expect((await signIn(server, code)).body.code).toBe('invalidCode');
});

codeTest('refuses a code after 24 hours', async ({ server, code, clock }) => {
  clock.advance({ hours: 24 });

  expect((await signIn(server, code)).status).toBe(401);
});

codeTest('refuses a code after the sessions are revoked', async ({ server, staff, code }) => {
  await revokeSessions(server.database, staff.worker.id);

  expect((await signIn(server, code)).status).toBe(401);
});

test("signing out ends that session and not the worker's others", async ({ server, worker }) => {
  const secondPhone = await server.connect(worker);
  await worker.client.request('POST', '/auth/sign-out');

  expect(await getPullStatus(server, worker.client.token)).toBe(401);
  expect(await getPullStatus(server, secondPhone.token)).toBe(200);
});

describe('failed attempts', () => {
  const failRepeatedly = (length, fail) => Promise.all(Array.from({ length }, fail));

  codeTest('block an installation on every server instance', async ({ server, code }) => {
    const environment = { DATABASE_URL: server.databaseUrl, PORT: '0', RUN_JOBS: 'false' };
    const secondServer = await startServer(parseConfig(environment), server);
    onTestFinished(secondServer.stop);
    await failRepeatedly(MAX_FAILURES_PER_INSTALLATION, () => signIn(server, WRONG_CODE));

    expect((await signIn(secondServer, code)).status).toBe(429);
  });

  codeTest('stop blocking after 15 minutes', async ({ server, code, clock }) => {
    await failRepeatedly(MAX_FAILURES_PER_INSTALLATION, () => signIn(server, WRONG_CODE));
    clock.advance({ minutes: 15 });

    expect((await signIn(server, code)).status).toBe(200);
  });

  codeTest('block an address that changes its installation id', async ({ server, code }) => {
    await failRepeatedly(MAX_FAILURES_PER_ADDRESS, () => signIn(server, WRONG_CODE, randomUUID()));

    expect((await signIn(server, code)).status).toBe(429);
  });

  codeTest('do not include successful ones', async ({ server, code }) => {
    for (let index = 0; index < MAX_FAILURES_PER_INSTALLATION; index += 1) {
      await signIn(server, code);
    }

    expect((await signIn(server, code)).status).toBe(200);
  });
});
