import { revokeSessions } from '../../server/src/auth/sessions';
import type { Actor } from '../../server/test/server-fixtures';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import type { Phone } from '../browser/phone';

async function saveVisit(phone: Phone, worker: Actor, name: string, workerId = worker.id) {
  const child = worker.buildChild({ name, workerId });
  await phone.page.evaluate(
    async (visit) => {
      const { database } = window.kula.sessionStore.getState().session!;
      await database.children.save(visit.child);
      await database.assessments.append(visit.assessment);
    },
    { child, assessment: worker.buildAssessment(child) },
  );
}

async function openSyncStatus(phone: Phone, worker: Actor) {
  await phone.page.evaluate(() => localStorage.setItem('freeByteCount', '0'));
  await phone.signIn(worker);
  await phone.navigate('/sync');
}

async function captureState(phone: Phone, heading: string, name: string) {
  await phone.getText(heading).waitFor();
  await captureScreenshot(phone, name);
}

test('sync states', async ({ phone, worker, supervisor, server }) => {
  await openSyncStatus(phone, worker);
  await captureState(phone, 'Everything is sent', 'sync-synced');

  await phone.setOnline(false);
  await saveVisit(phone, worker, 'Akello Mercy');
  await captureState(phone, 'No network', 'sync-offline');

  await phone.page.route('**/sync/push', () => undefined);
  await phone.setOnline(true);
  await captureState(phone, 'Waiting to send', 'sync-pending');
  await phone.tap('Sync now');
  await captureState(phone, 'Sending', 'sync-sending');

  await phone.page.route('**/sync/push', (route) => route.fulfill({ status: 503 }));
  await phone.page.evaluate(() => window.kula.sessionStore.getState().session!.api.abortRequests());
  await captureState(phone, 'Could not send', 'sync-unreachable');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await saveVisit(phone, worker, 'Namubiru Nakiwala Proscovia Immaculate', supervisor.id);
  await phone.page.getByLabel('Waiting: 0').waitFor();
  await captureState(phone, 'Some work was not sent', 'sync-rejected');
  await phone.getText(/waiting for another record/).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'sync-rejected-items');

  await revokeSessions(server.database, worker.id);
  await phone.tap('Sync now');
  await phone.getText('Sign in again').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'sync-needs-sign-in');
});

test('sync after deactivation', async ({ phone, worker, supervisor }) => {
  await openSyncStatus(phone, worker);
  await supervisor.client.request('POST', `/team/workers/${worker.id}/deactivate`);
  await phone.tap('Sync now');
  await captureState(phone, 'Your account is closed', 'sync-deactivated');
});

test('sync with a full disk', async ({ phone, worker }) => {
  await openSyncStatus(phone, worker);
  await phone.page.evaluate(() => {
    const { pullStore } = window.kula.sessionStore.getState().session!.database;
    pullStore.applyPage = () => Promise.reject(new Error('database or disk is full'));
  });
  await phone.tap('Sync now');
  await captureState(phone, 'The phone is full', 'sync-storage-full');
});
