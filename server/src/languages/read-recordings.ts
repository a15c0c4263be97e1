import { readdir, readFile, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { isOptionalNumberKey, isRecordingRequired } from '@domain/language-pack';

import { findKey } from './read-translations';
import { ENGLISH_TEXTS, isRecordable, type Texts } from './source-texts';
import { toMatchKey } from '../tables/cells';
import { InputError } from '../tables/input-error';

/** Workers pay for each byte. At 24 kbit/s this is over a minute of speech. */
const MAX_RECORDING_KB = 250;

/** Less than this holds no word at any bit rate. */
const MIN_AUDIO_BYTE_COUNT = 200;

const ID3_HEADER_BYTE_COUNT = 10;
const CONVERSION_HINT = 'convert it with: ffmpeg -i INPUT -ac 1 -ar 16000 -b:a 24k KEY.mp3';

/** Whether a Layer III frame follows the ID3 tag, if there is one. */
function isMp3(bytes: Buffer): boolean {
  const hasTag = bytes.toString('latin1', 0, 3) === 'ID3';
  const tagSize = bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
  const audio = bytes.subarray(hasTag ? ID3_HEADER_BYTE_COUNT + tagSize : 0);
  return audio.length >= MIN_AUDIO_BYTE_COUNT && (audio.readUInt16BE() & 0xffe6) === 0xffe2;
}

/** Returns the bytes, or a description of what is wrong with the file. */
async function readRecording(path: string): Promise<Buffer | string> {
  const stats = await stat(path);
  if (!stats.isFile()) return 'is not a file';
  if (stats.size > MAX_RECORDING_KB * 1000) {
    return `is larger than ${MAX_RECORDING_KB} kB; ${CONVERSION_HINT}`;
  }
  const bytes = await readFile(path);
  return isMp3(bytes) ? bytes : `is not MP3 audio; ${CONVERSION_HINT}`;
}

function findKeyProblem(key: string, texts: Texts): string | undefined {
  if (!isRecordable(key)) return `cannot be used, as ${key} is not spoken from a recording`;
  return texts[key] ? undefined : `has no text: the translation of ${key} is empty`;
}

/** One file copied to two names would say, for example, "green" for a red result. */
function findCopiedRecordings(recordings: Map<string, Buffer>, texts: Texts): string[] {
  const entries = [...recordings].filter(([key]) => isRecordingRequired(key));
  return entries.flatMap(([key, bytes], index) => {
    const original = entries.slice(0, index).find(([, otherBytes]) => otherBytes.equals(bytes));
    if (!original || toMatchKey(texts[original[0]]!) === toMatchKey(texts[key]!)) return [];
    return [`${key}.mp3: is a copy of ${original[0]}.mp3, which has another text`];
  });
}

/**
 * Reads the files named `<key>.mp3`, in the order of the prompt list. `texts` holds every text
 * of the language. Files of other types are ignored, so the originals may stay in `directory`.
 */
export async function readRecordings(
  directory: string,
  texts: Texts,
): Promise<Map<string, Buffer>> {
  const fileNames = await readdir(directory).catch(() => {
    throw new InputError(`${directory} does not exist or is not a directory`);
  });
  const fileNamesByKey = new Map<string, string>();
  const problems: string[] = [];
  for (const fileName of fileNames.filter((name) => /^[^.].*\.mp3$/i.test(name)).sort()) {
    const key = findKey(parse(fileName).name);
    if (!key) problems.push(`${fileName}: is not named after a key of the prompt list`);
    else if (fileNamesByKey.has(key)) problems.push(`${fileName}: is a second file for ${key}`);
    else fileNamesByKey.set(key, fileName);
  }

  const recordings = new Map<string, Buffer>();
  for (const key of Object.keys(ENGLISH_TEXTS)) {
    const fileName = fileNamesByKey.get(key);
    if (fileName) {
      const result = findKeyProblem(key, texts) ?? (await readRecording(join(directory, fileName)));
      if (typeof result === 'string') problems.push(`${fileName}: ${result}`);
      else recordings.set(key, result);
    } else if (
      isRecordingRequired(key) ||
      (isOptionalNumberKey(key) && isNumberWordUsed(key, texts))
    ) {
      problems.push(`${key}.mp3: is missing; every result and number needs an MP3 recording`);
    }
  }
  problems.push(...findCopiedRecordings(recordings, texts));
  if (problems.length > 0) {
    throw new InputError([`${directory} has errors:`, ...problems].join('\n  '));
  }
  return recordings;
}

/** Whether the language uses the optional number word, rather than none or the plain form. */
function isNumberWordUsed(key: string, texts: Texts): boolean {
  const plainKey = key.replace('monthCount.', '');
  return Boolean(texts[key]) && (plainKey === key || texts[key] !== texts[plainKey]);
}
