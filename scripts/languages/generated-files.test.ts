import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { listAppTexts } from './list-app-texts';
import { AUDIO_MANIFEST_FILE_NAME, hashPassages } from '../../server/src/content/audio-manifest';
import serverTexts from '../../server/src/languages/app-texts.generated.json';
import { CLIP_MAP_PATH, formatClipMap, listPromptClipSets } from '../audio/prompt-clips';

/** What the 9 MB limit of the Android export leaves for clips. */
const MAX_CLIP_BYTE_COUNT = 2.8e6;

const clipSets = listPromptClipSets();
const clipPaths = clipSets.flatMap(({ directory, clips }) =>
  clips.map(({ name }) => join(directory, `${name}.mp3`)),
);

test("the server's copy of the texts is current (npm run generate:texts)", () => {
  expect(serverTexts).toEqual(listAppTexts());
});

describe('the bundled clips (npm run generate:audio)', () => {
  test('none is missing', () => {
    expect(clipPaths.filter((path) => !existsSync(path))).toEqual([]);
  });

  test('each says the current text', () => {
    const outdatedClips = clipSets.flatMap(({ directory, clips }) => {
      const manifest = JSON.parse(readFileSync(join(directory, AUDIO_MANIFEST_FILE_NAME), 'utf8'));
      return clips.filter(
        ({ name, passages }) => manifest[name]?.textSha256 !== hashPassages(passages),
      );
    });
    expect(outdatedClips).toEqual([]);
  });

  test('the asset map names each of them', () => {
    expect(readFileSync(CLIP_MAP_PATH, 'utf8')).toBe(formatClipMap(clipSets));
  });

  test('they fit the size limit', () => {
    const byteCount = clipPaths.reduce((sum, path) => sum + statSync(path).size, 0);
    expect(byteCount).toBeLessThanOrEqual(MAX_CLIP_BYTE_COUNT);
  });
});
