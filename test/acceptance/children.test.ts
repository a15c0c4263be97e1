import { expect } from 'vitest';

import { FAKE_RECORDING_BASE64 } from '../../dev/fakes/fake-name-recorder';
import { attachments, children } from '../../server/src/database/schema/screening';
import { registerChild } from '../browser/child-actions';
import { test } from '../browser/fixtures';

test('check 1: Empty start', async ({ phone, worker }) => {
  await phone.signIn(worker);
  await phone.tap('Children');
  await expect.poll(() => phone.readScreen()).toContain('No children yet');
  await expect.poll(() => phone.getSpokenText()).toContain('You have no children yet.');
});

test('check 12: Delete child', async ({ phone, worker, server }) => {
  const [deletedChild, otherChild] = ['Akello Mercy', 'Okello Sam'].map((name) =>
    worker.buildChild({ name }),
  );
  await worker.client.push({ child: [deletedChild, otherChild] });
  await phone.signIn(worker);
  await phone.tap('Children', /^Akello Mercy,/, 'Edit', 'Delete child', 'Delete');

  await phone.getControl(/^Okello Sam,/).waitFor();
  await expect.poll(() => phone.readScreen()).not.toContain('Akello Mercy');
  await expect
    .poll(() => server.database.select().from(children))
    .toContainEqual(expect.objectContaining({ id: deletedChild.id, deleted: true }));
});

test('a second phone gets back every child, with photos and recorded names', async ({
  phone,
  openPhone,
  worker,
  server,
}) => {
  const readPhoto = (device) =>
    device.page.locator('img[src^="data:image/jpeg"]').first().getAttribute('src');
  await worker.client.push({ child: [worker.buildChild({ name: 'Okello Sam', sex: 'M' })] });
  await phone.signIn(worker);
  await phone.setOnline(false);
  await phone.tap('Children');
  await registerChild(phone, { name: null, hasPhoto: true });
  await phone.tap('Back');
  await phone.setOnline(true);
  // The photo, the child's name and the caregiver's name.
  await expect.poll(() => server.database.$count(attachments)).toBe(3);

  const secondPhone = await openPhone();
  await secondPhone.page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recordSource() {
      window.spokenTexts.push(this.src);
      return play.call(this);
    };
  });
  await secondPhone.signIn(worker);
  await secondPhone.tap('Children', 'Say the name: Girl');

  expect(await secondPhone.readScreen()).toContain('Okello Sam');
  expect(await readPhoto(secondPhone)).toBe(await readPhoto(phone));
  await expect.poll(() => secondPhone.getSpokenText()).toContain(FAKE_RECORDING_BASE64);
});

test('deleting a child deletes the photo on the server', async ({ phone, worker, server }) => {
  await phone.signIn(worker);
  await phone.tap('Children');
  await registerChild(phone, { hasPhoto: true });
  await expect.poll(() => server.database.$count(attachments)).toBe(1);
  await phone.tap('Edit', 'Delete child', 'Delete');
  await expect.poll(() => server.database.$count(attachments)).toBe(0);
});
