import { expect } from 'vitest';

import { saveGrowthStandards } from '../../server/src/content/content-changes';
import {
  assessByCamera,
  assessByPad,
  denyCamera,
  showSample,
  signInWithChild,
  startAssessment,
  tapStandardMark,
  typeDecimal,
  typeMuac,
} from '../browser/assessment-actions';
import { test } from '../browser/fixtures';
import { buildGrowthStandards } from '../factories/growth-standards';

const FILLS = { red: 'rgb(179, 20, 15)', yellow: 'rgb(255, 210, 31)', page: 'rgb(247, 243, 234)' };

/** Returns the colour that is painted at the left edge of the screen. */
function getScreenFill(phone) {
  return phone.page.evaluate(() =>
    document
      .elementsFromPoint(2, innerHeight / 2)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((colour) => colour !== 'rgba(0, 0, 0, 0)'),
  );
}

const getNextVisit = (phone) =>
  phone.page
    .getByLabel(/^Next visit: /)
    .last()
    .getAttribute('aria-label');

test('check 2: Red result', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker, { ageMonths: 20 }));

  await assessByPad(phone, 112);

  expect(await getScreenFill(phone)).toBe(FILLS.red);
  expect(await phone.getControl('Refer').isVisible()).toBe(true);
  expect(await getNextVisit(phone)).toBe('Next visit: 17 Jun 2026');
});

test('check 3: Yellow result', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker));

  await assessByPad(phone, 120);

  expect(await getScreenFill(phone)).toBe(FILLS.yellow);
  expect(await getNextVisit(phone)).toBe('Next visit: 29 Jun 2026');
});

test('check 4: Oedema overrides MUAC', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker));

  await assessByPad(phone, 130, { oedema: true });

  expect(await getScreenFill(phone)).toBe(FILLS.red);
});

test('check 5: Age outside range', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker, { ageMonths: 4 }));

  await assessByPad(phone, 120);

  expect(await getScreenFill(phone)).toBe(FILLS.page);
  expect(await phone.readScreen()).toContain('Refer for clinical assessment');
});

test('check 6: Out-of-range input', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker));

  await typeMuac(phone, 300);
  await phone.tap('Next');

  await expect.poll(() => phone.readScreen()).toContain('must be from 70 to 250');
  expect(await phone.getControl('Save').isVisible()).toBe(false);
});

test('check 10: Camera denied', async ({ phone, worker }) => {
  await denyCamera(phone);
  await startAssessment(phone, await signInWithChild(phone, worker));

  await phone.tap('No', 'None of these');

  await phone.getControl('Delete digit').waitFor();
  await expect.poll(() => phone.getSpokenText()).toContain('The camera is not allowed.');
});

test('a first photo leads from Home to a red result in at most 8 taps', async ({
  phone,
  worker,
}) => {
  await startAssessment(phone, await signInWithChild(phone, worker));

  await assessByCamera(phone);

  await expect.poll(() => getScreenFill(phone)).toBe(FILLS.red);
  expect(phone.tapCount).toBeLessThanOrEqual(8);
});

test('a standard tape leads from Home to a result in at most 8 taps', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker));
  await phone.tap('No', 'None of these');
  await showSample(phone, 'Standard 158');

  await phone.tap('Take the photo');
  await tapStandardMark(phone);
  await phone.tap('Yes, that is right', 'Save');

  await expect.poll(() => phone.getSpokenText()).toMatch(/Green\..*Arm size 15[7-9] /);
  expect(phone.tapCount).toBeLessThanOrEqual(8);
});

test('the number pad leads from Home to a result in at most 10 taps', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker));

  await assessByPad(phone, 132);

  expect(phone.tapCount).toBeLessThanOrEqual(10);
});

test('three taps on Save in 500 ms store one record and leave the result open', async ({
  phone,
  worker,
}) => {
  await startAssessment(phone, await signInWithChild(phone, worker));
  await typeMuac(phone, 140);
  await phone.tap('Next');

  await phone.getControl('Save').click({ clickCount: 3, delay: 60 });
  await phone.getText('Green').waitFor();
  await phone.sync();

  expect((await worker.client.pull()).changes.assessment).toHaveLength(1);
  expect(await phone.getControl('Done').isVisible()).toBe(true);
});

test('a MUAC of 128 with a weight-for-height below −3 is referred urgently, offline', async ({
  phone,
  server,
  worker,
}) => {
  await saveGrowthStandards(server.database, buildGrowthStandards());
  const child = await signInWithChild(phone, worker);
  await phone.sync();
  await phone.setOnline(false);

  await startAssessment(phone, child);
  await typeMuac(phone, 128);
  await phone.tap('Next', 'Weight');
  await typeDecimal(phone, '7.5');
  await phone.tap('Next', ...'82', 'Next', 'Save');

  await expect.poll(() => phone.readScreen()).toContain('Much too thin for this height');
  expect(await phone.readScreen()).toContain('Go to the health centre today');
  expect(await getScreenFill(phone)).toBe(FILLS.page);
  expect(await getNextVisit(phone)).toBe('Next visit: 17 Jun 2026');
});
