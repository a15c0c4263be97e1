import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';

test('the library, an item and its steps', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.sync();
  await phone.navigate('/library');
  await phone.getControl('Guides').waitFor();
  await captureScreenshot(phone, 'library-list');
  await phone.tap('Guides');
  await phone.getControl(/^Free/).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'library-guides');

  await phone.navigate('/library/recipe-kitobero');
  await captureScreenshot(phone, 'library-recipe');
  await phone.getControl(/^Mash until smooth/).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'library-recipe-steps');
  await phone.tap(/^Soak a handful/, 'Pause');
  await captureScreenshot(phone, 'library-player');

  await phone.navigate('/library?ageMonths=7');
  await captureScreenshot(phone, 'library-for-child');
  await phone.navigate('/library?ageMonths=4');
  await captureScreenshot(phone, 'library-infant');
}, 300_000);
