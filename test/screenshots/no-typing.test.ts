import { captureScreenshot } from '../browser/capture-screenshot';
import { enterAge, recordName } from '../browser/child-actions';
import { test } from '../browser/fixtures';

/** One screenshot for each step, in order. Review them with VARIANTS=no-letters. */
test('registering, finding, assessing and referring with no text typed', async ({
  phone,
  worker,
}) => {
  let stepNumber = 0;
  async function captureAndTap(name: string, ...labels: (string | RegExp)[]) {
    await phone.getControl(labels[0]).waitFor();
    stepNumber += 1;
    await captureScreenshot(phone, `no-typing-${String(stepNumber).padStart(2, '0')}-${name}`);
    await phone.tap(...labels);
  }
  await phone.signIn(worker);

  await captureAndTap('home', 'Children');
  await captureAndTap('children', 'Add child');
  await captureAndTap('photo', 'Next');
  await recordName(phone);
  await captureAndTap('name', 'Next');
  await captureAndTap('sex', 'Girl', 'Next');
  await enterAge(phone, 20);
  await captureAndTap('age', 'Next');
  await phone.getText('Caregiver’s name').waitFor();
  await recordName(phone);
  await captureAndTap('caregiver', 'Next');
  await phone.tapDigits('0730000000');
  await captureAndTap('phone', 'Next');
  await captureAndTap('phone-check', 'Yes');
  await captureAndTap('language', 'Next');
  await captureAndTap('consent', 'Agrees', 'Save');
  await phone.getControl('Edit').waitFor();
  await phone.tap('Back', 'Back', 'Measure');

  await captureAndTap('find', /^Girl, 20 months/);
  await captureAndTap('oedema', 'No');
  await captureAndTap('danger-signs', 'None of these');
  await captureAndTap('camera', 'Type the number', ...'112');
  await captureAndTap('muac', 'Next');
  await captureAndTap('review', 'Save');
  await captureAndTap('result', 'Refer');
  await captureAndTap('refer', 'Save referral');
  await captureAndTap('profile', /^Referral, Test HC III/);
  await captureAndTap('referral-card', 'Went');
}, 300_000);
