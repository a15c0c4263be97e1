import { buildDemoRecords } from '../../dev/demo/demo-records';
import { revokeSessions } from '../../server/src/auth/sessions';
import { seedWorker } from '../../server/test/seeds';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';

test('Home with visits, offline, and after a 401', async ({ phone, worker, server, staff }) => {
  const records = buildDemoRecords(worker.id, 10, server.clock.now());
  await worker.client.push({
    child: records.child.map((child) => ({ ...child, villageId: staff.village.id })),
    assessment: records.assessment,
  });
  await phone.signIn(worker);
  await captureScreenshot(phone, 'home');

  await revokeSessions(server.database, worker.id);
  await phone.sync();
  await phone.getControl('Sign in again').waitFor();
  await captureScreenshot(phone, 'home-sign-in-again');

  await phone.setOnline(false);
  await phone.page.evaluate(
    (childId) =>
      window.kula.sessionStore
        .getState()
        .session.database.children.update(childId, { name: 'Akello Mercy' }),
    records.child[0].id,
  );
  await phone.tap('Settings', 'Sign out');
  await captureScreenshot(phone, 'settings-sign-out-unsynced');
});

test('Home of a new supervisor with a long name, and Settings', async ({
  phone,
  server,
  staff,
}) => {
  const name = 'Rubangakene Emmanuel Christopher Okello';
  await phone.signIn(
    await seedWorker(server.database, { teamId: staff.team.id, role: 'supervisor', name }),
  );
  await captureScreenshot(phone, 'home-supervisor');
  await phone.tap('Settings');
  await captureScreenshot(phone, 'settings');
  await phone.tap('Sign out');
  await captureScreenshot(phone, 'settings-sign-out');
  await phone.tap('Cancel');
  await phone.navigate('/no-such-route');
  await captureScreenshot(phone, 'not-found');
});

test('a query that fails', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.page.evaluate(() => {
    const { children } = window.kula.sessionStore.getState().session.database;
    children.get = () =>
      new Promise((_resolve, reject) =>
        window.addEventListener('fail', () => reject(new Error('I/O error'))),
      );
  });
  await phone.navigate(`/children/${worker.id}/growth`);
  await captureScreenshot(phone, 'loading');
  await phone.page.evaluate(() => window.dispatchEvent(new Event('fail')));
  await phone.getControl('Try again').waitFor();
  await captureScreenshot(phone, 'error');
});
