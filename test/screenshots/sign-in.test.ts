import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import { TEST_PIN } from '../browser/phone';

test('sign-in and PIN set-up', async ({ phone, worker }) => {
  await captureScreenshot(phone, 'sign-in');
  await phone.tap('Sign in');
  await phone.tapDigits('481920');
  await captureScreenshot(phone, 'sign-in-code');
  await phone.tapDigits('375566');
  await phone.tap('Next');
  await phone.getText('That code did not work').waitFor();
  await captureScreenshot(phone, 'sign-in-code-wrong');

  await phone.tap('Back', 'Sign in');
  await phone.tapDigits(await phone.issueCode(worker));
  await phone.tap('Next');
  await phone.getText('Choose a PIN').waitFor();
  await phone.tapDigits('25');
  await captureScreenshot(phone, 'sign-in-pin-setup');
  await phone.tapDigits('80');
  await captureScreenshot(phone, 'sign-in-pin-repeat');
  await phone.tapDigits('1111');
  await captureScreenshot(phone, 'sign-in-pin-mismatch');
  await phone.tapDigits(TEST_PIN + TEST_PIN);
  await phone.getControl('Settings').waitFor();
});

test('unlock and lockout', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.tap('Settings', 'Lock Kula');
  await captureScreenshot(phone, 'sign-in-unlock');
  await phone.tapDigits('0000');
  await captureScreenshot(phone, 'sign-in-unlock-wrong');
  await phone.tap('Forgot your PIN?');
  await captureScreenshot(phone, 'sign-in-forgot-pin');
  await phone.tap('Cancel');
  await phone.tapDigits('0000'.repeat(4));
  await phone.getControl('Quick check').waitFor();
  await captureScreenshot(phone, 'sign-in-locked-out');
});

test('records that cannot be opened', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.page.evaluate(
    (workerId) => localStorage.removeItem(`databaseKey.${workerId}`),
    worker.id,
  );
  await phone.page.reload();
  await phone.getText('Your records did not open').waitFor();
  await captureScreenshot(phone, 'sign-in-unreadable');
  await phone.tap('Sign out');
  await captureScreenshot(phone, 'sign-in-unreadable-sign-out');
});
