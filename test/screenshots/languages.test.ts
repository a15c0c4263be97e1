import { expect } from 'vitest';

import { runAdmin } from '../../server/test/admin-runner';
import { writePackFiles } from '../../server/test/language-pack-files';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';

test('choosing a language pack', async ({ server, openPhone, worker }) => {
  await runAdmin(server.database, (await writePackFiles()).importArguments);
  const phone = await openPhone();
  await phone.getControl('Luganda').waitFor();
  await captureScreenshot(phone, 'languages-sign-in');

  // The download halts at its 30th file.
  let requestCount = 0;
  await phone.page.route('**/languages/lg/files/*', async (route) => {
    if (++requestCount < 30) await route.continue();
  });
  await phone.tap('Luganda');
  await expect.poll(() => requestCount).toBe(30);
  await captureScreenshot(phone, 'languages-downloading');

  await phone.tap('English');
  await phone.signIn(worker);
  await phone.tap('Settings');
  await captureScreenshot(phone, 'languages-settings');
});
