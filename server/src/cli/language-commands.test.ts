import { copyFile, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { describe, expect } from 'vitest';

import { runAdmin } from '../../test/admin-runner';
import { buildPackTexts, writePackFiles } from '../../test/language-pack-files';
import { test as serverTest } from '../../test/server-fixtures';
import { languagePacks } from '../database/schema/languages';
import { listLanguages, loadPackTexts } from '../languages/pack-store';
import { BUILT_IN_TEXTS } from '../languages/source-texts';

const test = serverTest.extend<{ runCommand: (args: string[]) => Promise<string> }>({
  async runCommand({ server }, provide) {
    await server.database.delete(languagePacks);
    await provide((args) => runAdmin(server.database, args));
  },
});

const parseRows = (csv: string) => parse<Record<string, string>>(csv, { columns: true, bom: true });

describe('language export', () => {
  test('lists app text, voice prompts, number words and SMS templates', async ({ runCommand }) => {
    const rows = parseRows(await runCommand(['language', 'export', 'lg']));
    expect(new Set(rows.map(({ kind }) => kind))).toEqual(
      new Set(['text', 'voice', 'number', 'sms']),
    );
  });

  test('names the recording that a result requires', async ({ runCommand }) => {
    const rows = parseRows(await runCommand(['language', 'export', 'lg']));
    expect(rows.find(({ key }) => key === 'result.voice.red')).toMatchObject({
      required: 'translation and recording',
      translation: '',
      recording: 'result.voice.red.mp3',
    });
  });

  test('gives a file that imports as the same pack', async ({ runCommand, server }) => {
    const pack = await writePackFiles(buildPackTexts({ 'common.back': '=Ddayo, "ŋŋ"' }));
    await runCommand(pack.importArguments);
    const languages = await listLanguages(server.database);
    await runCommand(['language', 'export', 'lg', '--output', pack.tablePath]);
    await runCommand(pack.importArguments);
    expect(await listLanguages(server.database)).toEqual(languages);
  });
});

describe('language import', () => {
  test('saves a pack that list then shows', async ({ runCommand }) => {
    await runCommand((await writePackFiles()).importArguments);
    expect(await runCommand(['language', 'list'])).toBe('code,name\nlg,Luganda\n');
  });

  test('saves nothing in a dry run', async ({ runCommand, server }) => {
    await runCommand([...(await writePackFiles()).importArguments, '--dry-run']);
    expect(await listLanguages(server.database)).toEqual([]);
  });

  test('adds recordings to Swahili and stores only the corrected texts', async ({
    runCommand,
    server,
  }) => {
    const swahili = BUILT_IN_TEXTS.get('sw')!;
    const pack = await writePackFiles({ ...swahili, 'common.back': 'Nyuma' }, 'sw');
    for (const word of ['afterTens', 'afterHundreds'])
      await pack.addRecording(`numbers.voice.${word}`);
    for (const count of [1, 2, 3, 4, 5, 8, 11, 12, 13, 14, 15, 18]) {
      await pack.addRecording(`numbers.voice.monthCount.${count}`);
    }
    await runCommand(pack.importArguments);
    const texts = await loadPackTexts(server.database, 'sw');
    expect(Object.keys(texts).filter((key) => !key.startsWith('sms.'))).toEqual(['common.back']);
  });

  test('straightens the apostrophe that a spreadsheet curls in an SMS', async ({
    runCommand,
    server,
  }) => {
    const pack = await writePackFiles(buildPackTexts({ 'sms.unnamedChild': 'ow’awaka' }));
    await runCommand(pack.importArguments);
    expect((await loadPackTexts(server.database, 'lg'))['sms.unnamedChild']).toBe("ow'awaka");
  });

  test.for([
    ['common.ageMonths_other', 'Emyezi', /must have \{\{count\}\}, but has none/],
    ['common.ageMonths_other', 'Emyezi {count}', /must have \{\{count\}\}, but has \{count\}/],
    ['common.back', '$t(common.next)', /must have no placeholder/],
    ['common.back', '#VALUE!', /formula error/],
    ['common.bak', 'Ddayo', /column "key": must be a key/],
    ['result.voice.red', '', /result.voice.red must be translated/],
    ['numbers.unitPosition', 'mberi', /must be "before" or "after"/],
    ['sms.reminder', 'Twala {child}', /Use each of/],
    ['common.voice.languageName', 'Kiswahili', /but sw is Kiswahili/],
  ] as const)(
    'refuses %s translated as "%s", naming the row',
    async ([key, text, error], { runCommand }) => {
      const texts = buildPackTexts({ [key]: text });
      const result = runCommand((await writePackFiles(texts)).importArguments);
      await expect(result).rejects.toThrow(error);
      await expect(result).rejects.toThrow(`row ${Object.keys(texts).indexOf(key) + 2}, column`);
    },
  );

  test('refuses a key that has two rows', async ({ runCommand }) => {
    const { tablePath, importArguments } = await writePackFiles();
    await writeFile(tablePath, `${await readFile(tablePath)}result.voice.red,Kiragala\n`);
    await expect(runCommand(importArguments)).rejects.toThrow(/column "key": repeats row/);
  });

  test('refuses a table without a row for a result', async ({ runCommand }) => {
    const { 'result.voice.red': _red, ...texts } = buildPackTexts();
    await expect(runCommand((await writePackFiles(texts)).importArguments)).rejects.toThrow(
      'has no row for the required keys result.voice.red',
    );
  });

  test('refuses another language under the code of Swahili', async ({ runCommand }) => {
    const pack = await writePackFiles(buildPackTexts(), 'sw');
    await expect(runCommand(pack.importArguments)).rejects.toThrow('but sw is Kiswahili');
  });

  test.for(['result.voice.red', 'numbers.voice.7'])(
    'refuses a pack without a recording of %s',
    async (key, { runCommand, server }) => {
      const pack = await writePackFiles();
      await rm(pack.getRecordingPath(key));
      await expect(runCommand(pack.importArguments)).rejects.toThrow(`${key}.mp3: is missing`);
      expect(await listLanguages(server.database)).toEqual([]);
    },
  );

  test('refuses a translated conjunction without a recording', async ({ runCommand }) => {
    const pack = await writePackFiles(buildPackTexts({ 'numbers.voice.afterTens': 'mu' }));
    await expect(runCommand(pack.importArguments)).rejects.toThrow('afterTens.mp3: is missing');
  });

  test('refuses one recording for two results', async ({ runCommand }) => {
    const { getRecordingPath, importArguments } = await writePackFiles();
    await copyFile(getRecordingPath('result.voice.green'), getRecordingPath('result.voice.red'));
    await expect(runCommand(importArguments)).rejects.toThrow('is a copy of result.voice.red.mp3');
  });

  test('refuses a WAV file that was renamed', async ({ runCommand }) => {
    const pack = await writePackFiles();
    await writeFile(pack.getRecordingPath('result.voice.red'), 'RIFF'.padEnd(4000));
    await expect(runCommand(pack.importArguments)).rejects.toThrow('red.mp3: is not MP3 audio');
  });

  test('refuses a recording with a misspelled name', async ({ runCommand }) => {
    const pack = await writePackFiles();
    await pack.addRecording('common.bak');
    await expect(runCommand(pack.importArguments)).rejects.toThrow(
      'common.bak.mp3: is not named after',
    );
  });

  test('accepts upper-case file names beside the files that macOS adds', async ({ runCommand }) => {
    const { getRecordingPath, recordingsDirectory, importArguments } = await writePackFiles();
    const upperCasePath = join(recordingsDirectory, 'RESULT.VOICE.RED.MP3');
    await rename(getRecordingPath('result.voice.red'), upperCasePath);
    await writeFile(getRecordingPath('._result.voice.red'), 'resource fork');
    expect(await runCommand(importArguments)).toContain('Saved.');
  });
});

describe('language remove', () => {
  test('removes the pack', async ({ runCommand, server }) => {
    await runCommand((await writePackFiles()).importArguments);
    await runCommand(['language', 'remove', 'lg']);
    expect(await listLanguages(server.database)).toEqual([]);
  });

  test('refuses a code that has no pack', async ({ runCommand }) => {
    await expect(runCommand(['language', 'remove', 'lg'])).rejects.toThrow('no pack with code lg');
  });
});
