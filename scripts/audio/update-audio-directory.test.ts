import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { updateAudioDirectory } from './update-audio-directory';

let directory: string;
let clipPath: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'kula-audio-'));
  clipPath = join(directory, 'greeting.mp3');
});
afterEach(() => rm(directory, { recursive: true }));

function updateClip(passages: string[] | null) {
  return updateAudioDirectory({
    directory,
    clips: passages ? [{ name: 'greeting', passages }] : [],
    synthesize: async (text) => ({ mp3: Buffer.from(text.join()), startsSec: [0] }),
    measureDurationSec: async () => 10,
  });
}

test('unchanged text is not synthesized again', async () => {
  await updateClip(['Hello']);

  expect((await updateClip(['Hello'])).generated).toEqual([]);
});

test('changed text replaces the synthetic clip', async () => {
  await updateClip(['Hello']);
  await updateClip(['Good day']);

  expect(await readFile(clipPath, 'utf8')).toBe('Good day');
});

test('a recording that replaced a clip survives a change of text', async () => {
  await updateClip(['Hello']);
  await writeFile(clipPath, 'recording');
  await updateClip(['Good day']);
  await updateClip(['Good evening']);

  expect(await readFile(clipPath, 'utf8')).toBe('recording');
});

test('a recording of earlier text is reported', async () => {
  await writeFile(clipPath, 'recording');
  await updateClip(['Hello']);

  expect((await updateClip(['Good day'])).outdatedRecordings).toEqual(['greeting']);
});

test("a recording's passages are timed by their length", async () => {
  await writeFile(clipPath, 'recording');
  await updateClip(['ab', 'cdefghij']);

  const manifest = JSON.parse(await readFile(join(directory, 'manifest.json'), 'utf8'));
  expect(manifest.greeting.startsSec).toEqual([0, 2]);
});

test('a synthetic clip is deleted with its text', async () => {
  await updateClip(['Hello']);
  await updateClip(null);

  expect(existsSync(clipPath)).toBe(false);
});

test('a recording is kept when its text is deleted', async () => {
  await updateClip(['Hello']);
  await writeFile(clipPath, 'recording');
  await updateClip(null);

  expect(existsSync(clipPath)).toBe(true);
});
