import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { loadContent } from './load-content';
import { CONTENT_DIRECTORY } from '../paths';

const catalog = await loadContent(CONTENT_DIRECTORY);
const attempt = { moduleId: 'spotting-malnutrition', moduleVersion: 1, answers: [1, 2, 0, 1, 0] };

test('a language without content gets English', () => {
  expect(catalog.getLearningContent('lg', 'bimodal')).toEqual(
    catalog.getLearningContent('en', 'bimodal'),
  );
});

test("a calendar gets none of the other calendar's seasons", () => {
  const { library } = catalog.getLearningContent('en', 'karamoja');

  const seasons = library.flatMap((item) => item.seasons);

  expect(seasons.filter((season) => !season.startsWith('karamoja'))).toEqual([]);
});

test.each(['modules/1-spotting-malnutrition.yaml', '../package.json'])(
  '%s is not served',
  (path) => {
    expect(catalog.getFile(path)).toBeUndefined();
  },
);

test('an attempt is graded against the answer key', () => {
  expect(catalog.gradeAttempt(attempt)).toBe(80);
});

test.each([{ moduleId: 'unknown' }, { moduleVersion: 9 }])(
  'an attempt with %o has no grade',
  (changes) => {
    expect(catalog.gradeAttempt({ ...attempt, ...changes })).toBeNull();
  },
);

describe('edited content', () => {
  let directory: string;

  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), 'kula-content-'));
    await cp(CONTENT_DIRECTORY, directory, { recursive: true });
  });
  afterEach(() => rm(directory, { recursive: true }));

  async function editModule(edit: (text: string) => string) {
    const path = join(directory, 'modules/1-spotting-malnutrition.yaml');
    await writeFile(path, edit(await readFile(path, 'utf8')));
  }

  test('an attempt at a retired version is graded against its own key', async () => {
    await editModule((text) =>
      text.replace('version: 1', 'version: 2\nretiredAnswerKeys: { 1: [1, 2, 0, 1, 0] }'),
    );

    expect((await loadContent(directory)).gradeAttempt(attempt)).toBe(100);
  });

  test('an answer index beyond the options is refused with its file and field', async () => {
    await editModule((text) => text.replace('correctIndex: 1', 'correctIndex: 3'));

    await expect(loadContent(directory)).rejects.toThrow(
      /1-spotting-malnutrition\.yaml[^]*quiz\[0\]\.correctIndex/,
    );
  });

  test('text that an unquoted comma would cut short is refused', async () => {
    await editModule((text) => text.replace('en: Newborn babies', 'en: Newborn, small babies'));

    await expect(loadContent(directory)).rejects.toThrow('Unrecognized key: "small babies"');
  });

  test('a missing file is refused with its path', async () => {
    await rm(join(directory, 'pictures/tape-red.svg'));

    await expect(loadContent(directory)).rejects.toThrow('pictures/tape-red.svg');
  });

  test('a file saved with a byte order mark and CRLF line ends gives the same content', async () => {
    await editModule((text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`);

    expect((await loadContent(directory)).modules).toEqual(catalog.modules);
  });
});
