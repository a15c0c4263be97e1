import { expect } from 'vitest';

import { revokeSessions } from '../../server/src/auth/sessions';
import { assessByPad } from '../browser/assessment-actions';
import { registerChild } from '../browser/child-actions';
import { test } from '../browser/fixtures';

test('check 7: Offline save and sync', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.setOnline(false);
  await phone.tap('Children');
  await registerChild(phone);
  await phone.tap('Measure');
  await assessByPad(phone, 130);
  await phone.navigate('/');
  await phone.getControl('2 waiting to send').waitFor();

  await phone.setOnline(true);

  await phone.getControl('0 waiting to send').waitFor();
  expect((await worker.client.pull()).changes).toMatchObject({
    child: [{ name: 'Akello Mercy' }],
    assessment: [{ muacMm: 130 }],
  });
});

test('an assessment completes through a 401, and six items sync after sign-in', async ({
  phone,
  worker,
  server,
}) => {
  const children = [1, 2, 3, 4, 5].map(() => worker.buildChild());
  await phone.signIn(worker);
  await phone.setOnline(false);
  await phone.page.evaluate(
    (records) => window.kula.sessionStore.getState().session!.database.children.saveAll(records),
    children,
  );
  await phone.navigate(`/assess/${children[0]!.id}`);
  await revokeSessions(server.database, worker.id);
  await phone.setOnline(true);
  await assessByPad(phone, 112);
  await phone.navigate('/sync');
  await phone.page.getByLabel('Not sent: 6').waitFor();

  await phone.tap('Sign in', ...(await phone.issueCode(worker)), 'Next');

  const client = await server.connect(worker);
  await expect
    .poll(async () => (await client.request('GET', '/sync/pull')).changes)
    .toMatchObject({ child: { length: 5 }, assessment: [{ muacMm: 112 }] });
});
