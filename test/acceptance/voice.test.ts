import { expect } from 'vitest';

import { runAdmin } from '../../server/test/admin-runner';
import {
  buildPackTexts,
  buildSilentMp3,
  writePackFiles,
} from '../../server/test/language-pack-files';
import { signInWithChild } from '../browser/assessment-actions';
import { test } from '../browser/fixtures';
import type { Phone } from '../browser/phone';

declare global {
  interface Window {
    finishedClipUrls: string[];
  }
}

/** Collects each clip that Chromium plays to its end. */
function watchClips({ page }: Phone) {
  return page.evaluate(() => {
    window.finishedClipUrls = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const { src } = this;
      const listeners = new AbortController();
      const addIfFinished = () => {
        if (!this.ended) return;
        window.finishedClipUrls.push(src);
        listeners.abort();
      };
      // The player unloads the element on whichever of these comes first; capturing precedes it.
      for (const type of ['timeupdate', 'pause']) {
        this.addEventListener(type, addIfFinished, { capture: true, signal: listeners.signal });
      }
      return play.call(this);
    };
  });
}

/** Bundled clips, as `language/key`. */
async function listFinishedClips({ page }: Phone) {
  const urls = await page.evaluate(() => window.finishedClipUrls);
  return urls.map((url) => url.replace(/.*\/voice\/(\w+)\/\w+\/(.*)\.\w{32}\.mp3$/, '$1/$2'));
}

/** Downloaded recordings, in hexadecimal. */
async function listFinishedRecordings({ page }: Phone) {
  const byteLists = await page.evaluate(() =>
    Promise.all(
      window.finishedClipUrls.map(async (url) => [
        ...new Uint8Array(await (await fetch(url)).arrayBuffer()),
      ]),
    ),
  );
  return byteLists.map((bytes) => Buffer.from(bytes).toString('hex'));
}

const getRecording = (key: string) => buildSilentMp3(key).toString('hex');

async function openRedResult(phone: Phone, childId: string) {
  const assessmentId = await phone.page.evaluate(async (id) => {
    const { database } = window.kula.sessionStore.getState().session!;
    return (await database.assessments.listByChild(id))[0]!.id;
  }, childId);
  await phone.navigate(`/results/${assessmentId}`);
}

test('a result is spoken in Swahili on a phone with no Swahili voice', async ({
  phone,
  worker,
}) => {
  const child = await signInWithChild(phone, worker, { history: [{ muacMm: 112 }] });
  await phone.page.evaluate(() => (window.voiceLanguages = ['en']));
  await phone.tap('Settings');
  await watchClips(phone);
  await phone.page.evaluate(() => (window.spokenTexts = []));
  await phone.tap('Kiswahili');
  await expect.poll(() => listFinishedClips(phone)).toEqual(['sw/common.voice.languageName']);

  await openRedResult(phone, child.id);

  await expect
    .poll(async () => (await listFinishedClips(phone)).join(' '), { timeout: 60_000 })
    .toMatch(
      /sw\/result.voice.red .*voice.100 sw\/numbers.voice.afterHundreds sw\/numbers.voice.12/,
    );
  expect(await phone.getSpokenText()).not.toContain('Nyekundu');
});

test('an imported language is in the picker before sign-in, and is spoken', async ({
  server,
  openPhone,
  worker,
}) => {
  const pack = await writePackFiles(buildPackTexts({ 'signIn.signIn': 'Yingira' }));
  await runAdmin(server.database, pack.importArguments);
  const phone = await openPhone();
  await watchClips(phone);

  await phone.tap('Luganda');
  await phone.getControl('Yingira').waitFor();
  await expect
    .poll(() => listFinishedRecordings(phone))
    .toContain(getRecording('common.voice.languageName'));

  const child = await signInWithChild(phone, worker, { history: [{ muacMm: 112 }] });
  await phone.restart();
  await phone.setOnline(false);
  await watchClips(phone);
  await openRedResult(phone, child.id);
  await expect
    .poll(() => listFinishedRecordings(phone))
    .toEqual(
      expect.arrayContaining(
        ['result.voice.red', 'numbers.voice.100', 'numbers.voice.12'].map(getRecording),
      ),
    );
});
