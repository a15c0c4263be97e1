import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { isRecordingRequired } from '@domain/language-pack';

import { createTemporaryDirectory } from './temporary-files';
import { ENGLISH_TEXTS, isTranslationRequired, type Texts } from '../src/languages/source-texts';
import { formatCsv } from '../src/tables/format-csv';

/** MPEG-2 Layer III, 16 kbit/s, 16 kHz, mono. */
const FRAME_HEADER = Buffer.from('fff328c0', 'hex');
const FRAME_BYTE_COUNT = 72;
const ANCILLARY_DATA_OFFSET = 13;

/** A playable 0.3 s of silence, made unique by `label`. */
export function buildSilentMp3(label: string) {
  const frame = Buffer.alloc(FRAME_BYTE_COUNT);
  FRAME_HEADER.copy(frame);
  frame.write(label, ANCILLARY_DATA_OFFSET);
  return Buffer.concat(Array(8).fill(frame));
}

/** The smallest valid pack, named Luganda. Its texts are English behind the mark "LG". */
export function buildPackTexts(overrides: Texts = {}): Texts {
  const entries = Object.entries(ENGLISH_TEXTS).filter(([key]) => isTranslationRequired(key));
  return {
    ...Object.fromEntries(entries.map(([key, english]) => [key, `LG ${english}`])),
    'common.voice.languageName': 'Luganda',
    'numbers.unitPosition': 'before',
    'sms.urgentReferral': 'LG {child} {centre} {dueDate} {visitDate}',
    'sms.routineReferral': 'LG {child} {centre} {dueDate} {visitDate}',
    'sms.unnamedChild': 'omwana wo',
    ...overrides,
  };
}

/** Writes a table with a recording for each required key, and returns the command that imports it. */
export async function writePackFiles(texts = buildPackTexts(), code = 'lg') {
  const directory = await createTemporaryDirectory();
  const tablePath = join(directory, 'prompts.csv');
  const recordingsDirectory = join(directory, 'recordings');
  await writeFile(tablePath, formatCsv([['key', 'translation'], ...Object.entries(texts)]));
  await mkdir(recordingsDirectory);
  const getRecordingPath = (key: string) => join(recordingsDirectory, `${key}.mp3`);
  const addRecording = (key: string) => writeFile(getRecordingPath(key), buildSilentMp3(key));
  await Promise.all(Object.keys(ENGLISH_TEXTS).filter(isRecordingRequired).map(addRecording));
  const importArguments = ['language', 'import', code, tablePath, recordingsDirectory];
  return { tablePath, recordingsDirectory, getRecordingPath, addRecording, importArguments };
}
