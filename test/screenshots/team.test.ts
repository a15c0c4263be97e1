import { revokeSessions } from '../../server/src/auth/sessions';
import { seedTeam, seedWorker } from '../../server/test/seeds';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import { seedTeamScenario } from '../browser/team-scenario';

async function captureAt(phone, text, name) {
  await phone.getText(text).evaluate((element) => element.scrollIntoView());
  await captureScreenshot(phone, name);
}

test('dashboard and worker detail', async ({ phone, server, supervisor }) => {
  await seedTeamScenario(server, supervisor.teamId);
  await phone.signIn(supervisor);
  await phone.tap('My team');
  await phone.getText('Ocen Paul').waitFor();
  await captureScreenshot(phone, 'team');
  await captureAt(phone, 'Lamwaka', 'team-scrolled');

  await phone.tap(/^Ocen Paul/);
  await captureScreenshot(phone, 'team-worker');
  await captureAt(phone, 'Open referrals', 'team-worker-referrals');
  await captureAt(phone, /^Training$/, 'team-worker-training');
  await captureAt(phone, /^Measuring$/, 'team-worker-quality');
  await captureAt(phone, 'Phone and children', 'team-worker-access');
  await phone.tap(/^Lost phone/);
  await captureScreenshot(phone, 'team-revoke');
  await phone.tap('Cancel', 'Deactivate worker');
  await captureScreenshot(phone, 'team-deactivate');

  await phone.tap('Cancel', 'Back', /^Adong Sarah/);
  await captureScreenshot(phone, 'team-worker-on-track');
  await captureAt(phone, /^Measuring$/, 'team-worker-quality-good');
  await phone.tap('Back', /^Okot Moses/);
  await captureScreenshot(phone, 'team-worker-deactivated');
  await captureAt(phone, /^Measuring$/, 'team-worker-quality-unrated');
  await phone.tap('Back', /^Lamwaka/, /^Certificate/);
  await captureScreenshot(phone, 'team-worker-certificate');
});

test('sign-off offline, and moving children', async ({ phone, server, supervisor }) => {
  await seedTeamScenario(server, supervisor.teamId);
  await phone.signIn(supervisor);
  await phone.tap('My team', /^Ocen Paul/, 'Move children', 'Bobi');
  await captureScreenshot(phone, 'team-move-children');
  await phone.tap('Move 3 children');
  await captureScreenshot(phone, 'team-move-recipient');
  await phone.tap(/^Adong Sarah/);
  await captureScreenshot(phone, 'team-move-confirm');

  await phone.tap('Cancel', 'Back', 'Back', 'Sign off a skill', /^Measuring the arm/);
  await captureScreenshot(phone, 'team-sign-off-confirm');
  await phone.tap('Yes, sign off');
  await phone.sync();
  await phone.getText(/^Signed off 15 Jun/).waitFor();
  await phone.setOnline(false);
  await phone.tap(/^Checking for swelling/, 'Yes, sign off');
  await phone.getText('Waiting to be sent').waitFor();
  await captureScreenshot(phone, 'team-sign-off');

  await phone.tap('Back', 'Back', 'Back', 'My team');
  await phone.getText('No network').waitFor();
  await captureScreenshot(phone, 'team-offline');
});

test('a new team and its first worker', async ({ phone, server }) => {
  const { id: teamId } = await seedTeam(server.database);
  await phone.signIn(await seedWorker(server.database, { teamId, role: 'supervisor' }));
  await phone.setOnline(false);
  await phone.tap('My team');
  await phone.getText('No network').waitFor();
  await captureScreenshot(phone, 'team-offline-no-copy');
  await phone.setOnline(true);
  await phone.getText('No workers yet').waitFor();
  await captureScreenshot(phone, 'team-empty');

  await phone.tap('Add a worker');
  await captureScreenshot(phone, 'team-add-worker');
  await phone.page.getByRole('textbox', { name: 'Phone number' }).fill('0772');
  await phone.tap('Save');
  await captureScreenshot(phone, 'team-add-worker-errors');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Auma Grace');
  await phone.page.getByRole('textbox', { name: 'Phone number' }).fill('0772000002');
  await phone.tap('Save');
  await phone.getControl('Make a code').waitFor();
  await captureScreenshot(phone, 'team-code-intro');
  await phone.tap('Make a code');
  await phone.getControl('Done').waitFor();
  await captureScreenshot(phone, 'team-code');
});

test('a server error, no children to move, and a revoked session', async ({
  phone,
  server,
  worker,
  supervisor,
}) => {
  await phone.page.route('**/team', (route) => route.fulfill({ status: 500 }));
  await phone.signIn(supervisor);
  await phone.tap('My team');
  await phone.getControl('Try again').waitFor();
  await captureScreenshot(phone, 'team-server-error');

  await phone.page.unroute('**/team');
  await phone.tap('Try again', new RegExp(`^${worker.name}`));
  // The row is hidden at a child count of zero; only an outdated copy of the team shows it.
  await phone.navigate(`/team/${worker.id}/move`);
  await phone.getText('no children to move').waitFor();
  await captureScreenshot(phone, 'team-move-no-children');

  await revokeSessions(server.database, supervisor.id);
  await phone.restart();
  await phone.tap('My team');
  await phone.getText('Signed out').waitFor();
  await captureScreenshot(phone, 'team-signed-out');
});
