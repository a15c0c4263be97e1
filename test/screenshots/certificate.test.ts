import { buildSignOff } from '../../server/test/training-records';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import { pushPassedModules, pushReadings, seedAward } from '../browser/team-scenario';

test('before the first sync', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.sync();
  await phone.setOnline(false);
  await phone.page.evaluate(() =>
    window.kula.sessionStore.getState().session.database.content.set(null),
  );
  await phone.navigate('/certificate');
  await phone.getControl('Try again').waitFor();
  await captureScreenshot(phone, 'certificate-not-synced');
});

test('before the award', async ({ phone, server, worker, supervisor }) => {
  await phone.signIn(worker);
  await phone.navigate('/certificate');
  await phone.getText('Beginner').waitFor();
  await captureScreenshot(phone, 'certificate-none');

  await pushPassedModules(server, worker, 3);
  await pushReadings(worker, Array(7).fill(140));
  await supervisor.client.push({
    signOff: [buildSignOff({ workerId: worker.id, supervisorId: supervisor.id })],
  });
  await phone.sync();
  await phone.getText('Trainee').waitFor();
  await captureScreenshot(phone, 'certificate-trainee');
  await phone.getText('Making a referral').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'certificate-requirements');
});

test.for([
  ['valid', 300],
  ['expiring', 12],
  ['expired', -20],
] as const)('an award that is %s', async ([state, remainingDays], { phone, server, worker }) => {
  await seedAward(server, worker.id, remainingDays);
  await phone.signIn(worker);
  await phone.navigate('/certificate');
  await phone.getText('Awarded').waitFor();
  await captureScreenshot(phone, `certificate-${state}`);
});
