import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { parseFile } from 'music-metadata';
import { describe, expect, test } from 'vitest';

import {
  filterLibrary,
  learningContentSchema,
  listLibraryPaths,
  listModulePaths,
} from '@domain/learning-content';
import { getSeason } from '@domain/seasons';
import { SEASON_CALENDARS } from '@domain/team';

import { listAudioClips } from './audio-clips';
import { AUDIO_MANIFEST_FILE_NAME, audioManifestSchema, hashPassages } from './audio-manifest';
import { CONTENT_LANGUAGES, readContentSource, readDataFile } from './content-source';
import { loadContent } from './load-content';
import { CONTENT_DIRECTORY } from '../paths';

const catalog = await loadContent(CONTENT_DIRECTORY);
const source = await readContentSource(CONTENT_DIRECTORY);
const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

const sumBytes = (paths: string[]) =>
  paths.reduce((sum, path) => sum + catalog.getFile(path)!.byteCount, 0);

async function listMediaPaths() {
  const paths = await readdir(CONTENT_DIRECTORY, { recursive: true });
  return paths.filter((path) => /\.(svg|mp3)$/.test(path));
}

test('there are five core modules and one optional module', () => {
  expect(catalog.modules.map(({ isCore }) => isCore)).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('there are at least 20 recipes', () => {
  expect(source.library.filter(({ type }) => type === 'recipe').length).toBeGreaterThanOrEqual(20);
});

test('every food guide ends by sending a red child to the health centre', () => {
  for (const { slides } of source.library.filter(({ type }) => type === 'foodGuide')) {
    expect(slides.at(-1)!.en).toContain('Home food does not treat a red child');
  }
});

test('the media files are exactly those that the content refers to', async () => {
  const referencedPaths = CONTENT_LANGUAGES.flatMap((language) =>
    SEASON_CALENDARS.flatMap((calendar) => catalog.getLearningContent(language, calendar).files),
  ).map(({ path }) => path);

  expect(new Set(await listMediaPaths())).toEqual(new Set(referencedPaths));
});

test('all media take less than 25 MB', async () => {
  const paths = await listMediaPaths();
  const stats = await Promise.all(paths.map((path) => stat(join(CONTENT_DIRECTORY, path))));

  expect(stats.reduce((sum, { size }) => sum + size, 0)).toBeLessThan(25e6);
});

describe.each(CONTENT_LANGUAGES)('in %s', (language) => {
  const { modules } = catalog.getLearningContent(language, 'bimodal');
  const lessons = modules.flatMap((module) => module.lessons);

  test('the audio was made from the current text', async () => {
    const manifestPath = join(CONTENT_DIRECTORY, 'audio', language, AUDIO_MANIFEST_FILE_NAME);
    const manifest = await readDataFile(manifestPath, audioManifestSchema);

    const outdatedClips = listAudioClips(source, language).filter(
      ({ name, passages }) => manifest[name]?.textSha256 !== hashPassages(passages),
    );

    expect(outdatedClips).toEqual([]);
  });

  test.each(lessons)('the audio of $id lasts its stated 1 to 3 minutes', async (lesson) => {
    const { format } = await parseFile(join(CONTENT_DIRECTORY, lesson.audioPath));

    expect(format.duration).toBeGreaterThanOrEqual(60);
    expect(format.duration).toBeLessThanOrEqual(180);
    expect(Math.abs(format.duration! - lesson.durationSec)).toBeLessThan(1.5);
  });

  test('each lesson shows at least three different pictures', () => {
    for (const { imagePaths } of lessons) expect(new Set(imagePaths).size).toBeGreaterThan(2);
  });

  test("each lesson's pictures appear in order within its audio", () => {
    for (const { captions, durationSec } of lessons) {
      const times = [...captions.map(({ startSec }) => startSec), durationSec];
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    }
  });

  test('each answer index names an option', () => {
    for (const { optionImages, correctIndex } of modules.flatMap(({ quiz }) => quiz)) {
      expect(optionImages[correctIndex]).toBeDefined();
    }
  });

  test('no two options of a question share a picture', () => {
    for (const { optionImages } of modules.flatMap(({ quiz }) => quiz)) {
      expect(new Set(optionImages).size).toBe(optionImages.length);
    }
  });

  test.each(modules)('$id downloads in at most 1.5 MB', (module) => {
    expect(sumBytes(listModulePaths(module))).toBeLessThanOrEqual(1.5e6);
  });

  describe.each(SEASON_CALENDARS)('for the %s calendar', (calendar) => {
    const content = catalog.getLearningContent(language, calendar);

    test('the content matches the API schema', () => {
      expect(learningContentSchema.parse(content)).toEqual(content);
    });

    test('the library downloads in at most 4 MB', () => {
      expect(sumBytes(listLibraryPaths(content.library))).toBeLessThanOrEqual(4e6);
    });

    test.each(MONTHS)('month %s has a guide, and five recipes for a child of 6 months', (month) => {
      const filter = { season: getSeason(calendar, `2027-${month}-15`), ageMonths: 6 };

      expect(filterLibrary(content.library, { ...filter, type: 'foodGuide' })).toHaveLength(1);
      expect(filterLibrary(content.library, { ...filter, type: 'recipe' }).length).toBeGreaterThan(
        4,
      );
    });
  });
});
