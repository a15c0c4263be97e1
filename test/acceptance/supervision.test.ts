import { expect } from 'vitest';

import { seedWorker } from '../../server/test/seeds';
import { test } from '../browser/fixtures';
import { pushPassedModules, pushReadings } from '../browser/team-scenario';

test('check 11: Certification', async ({ phone, openPhone, server, worker, supervisor }) => {
  await pushPassedModules(server, worker);
  await pushReadings(worker, Array(10).fill(140));
  await phone.signIn(worker);
  await phone.tap('Training', /^Certificate|certificate/);
  await phone.getText('Trainee').waitFor();

  const supervisorPhone = await openPhone();
  await supervisorPhone.signIn(supervisor);
  await supervisorPhone.tap('My team', /^Nakato Grace/, 'Sign off a skill');
  for (const skill of [/^Measuring the arm/, /^Checking for swelling/, /^Making a referral/]) {
    await supervisorPhone.tap(skill, 'Yes, sign off');
  }
  await supervisorPhone.sync();
  await phone.sync();

  await phone.getText('Certified').waitFor();
  expect(await phone.readScreen()).toMatch(/Awarded\s+15 Jun 2026\s+Valid until\s+15 Jun 2027/);
});

test('a worker whom the supervisor adds signs in with the code on the screen', async ({
  phone,
  openPhone,
  supervisor,
}) => {
  await phone.signIn(supervisor);
  await phone.tap('My team', 'Add a worker');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Auma Grace');
  await phone.tap('Save', 'Make a code');
  const codeText = await phone.getControl(/^Sign-in code:/).innerText();

  const workerPhone = await openPhone();
  await workerPhone.tap('Sign in');
  await workerPhone.tapDigits(codeText.replaceAll(/\D/g, ''));
  await workerPhone.tap('Next');

  await expect.poll(() => workerPhone.readScreen(), { timeout: 20_000 }).toContain('Choose a PIN');
});

test("a deactivated worker's children reach the worker whom the supervisor chooses", async ({
  phone,
  server,
  worker,
  supervisor,
}) => {
  const recipient = await seedWorker(server.database, { teamId: worker.teamId, name: 'Ocen Paul' });
  await pushReadings(worker, [140]);
  await phone.signIn(supervisor);

  await phone.tap('My team', /^Nakato Grace/, 'Deactivate worker', 'Deactivate');
  await phone.getText('Reactivate worker').waitFor();
  await phone.tap('Move children', 'All', 'Move 1 child', /^Ocen Paul/, 'Move 1 child');
  await phone.getText('The children are moved.').waitFor();

  const { changes } = await (await server.connect(recipient)).pull();
  expect(changes).toMatchObject({
    child: [{ name: 'Lamaro Faith' }],
    assessment: [{ muacMm: 140 }],
  });
});
