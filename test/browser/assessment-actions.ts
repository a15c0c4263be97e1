import { estimateBirthDate } from '@domain/child-age';
import type { Assessment, Child } from '@domain/records';

import type { Phone } from './phone';
import type { Actor } from '../../server/test/server-fixtures';

/** The date on which the test server's clock starts. */
const TODAY = '2026-06-15';

/** Gives the worker one child, with the `history` of assessments, and signs in. */
export async function signInWithChild(
  phone: Phone,
  worker: Actor,
  { ageMonths = 20, history = [] as Partial<Assessment>[] } = {},
): Promise<Child> {
  const child = worker.buildChild({ birthDate: estimateBirthDate(ageMonths, TODAY) });
  const assessment = history.map((fields) => worker.buildAssessment(child, fields));
  await worker.client.push({ child: [child], assessment });
  await phone.signIn(worker);
  return child;
}

/** From Home, opens the first step of the child's assessment. */
export function startAssessment(phone: Phone, child: Child): Promise<void> {
  return phone.tap('Measure', new RegExp(`^${child.name},`));
}

/** From the first step, answers up to the MUAC and types it, whichever method is remembered. */
export async function typeMuac(
  phone: Phone,
  muacMm: number,
  { oedema = false } = {},
): Promise<void> {
  await phone.tap(oedema ? 'Yes' : 'No', 'None of these');
  await phone.getControl('Problem').waitFor();
  if (await phone.getControl('Type the number').isVisible()) await phone.tap('Type the number');
  await phone.tapDigits(String(muacMm));
}

/** From the first step, saves an assessment by number pad and ends on its result. */
export async function assessByPad(
  phone: Phone,
  muacMm: number,
  options?: { oedema: boolean },
): Promise<void> {
  await typeMuac(phone, muacMm, options);
  await phone.tap('Next', 'Save');
  await phone.getText('Next visit').waitFor();
}

/** From the first step, saves a phone's first photo, of the red sample, and ends on its result. */
export async function assessByCamera(phone: Phone): Promise<void> {
  await phone.tap(
    'No',
    'None of these',
    'Take the photo',
    'It fits exactly',
    'Yes, that is right',
    'Save',
  );
  await phone.getText('Next visit').waitFor();
}

/** Types a decimal number on the pad. */
export function typeDecimal(phone: Phone, text: string): Promise<void> {
  return phone.tap(...[...text].map((key) => (key === '.' ? 'Point' : key)));
}

/** Puts a sample photo in front of the fake camera. This is not one of the worker's taps. */
export async function showSample(phone: Phone, sampleName: string): Promise<void> {
  const label = phone.getText(/^Fake camera/);
  while (!(await label.innerText()).includes(sampleName)) await label.click();
}

/** Taps the point between the arrows of the "Standard 158" sample. */
export async function tapStandardMark(phone: Phone): Promise<void> {
  const image = phone.page.getByLabel('Photo of the tape').locator('img');
  await image.waitFor({ state: 'attached' });
  await phone.page.getByLabel('Photo of the tape').hover();
  const { x, y, width, height } = (await image.boundingBox())!;
  await phone.page.mouse.click(x + (453 / 960) * width, y + (375 / 720) * height);
  phone.tapCount += 1;
}

export function denyCamera(phone: Phone): Promise<void> {
  return phone.page.evaluate(
    () => void Object.assign(window.kula.services.tapeCamera, { state: 'denied' }),
  );
}
