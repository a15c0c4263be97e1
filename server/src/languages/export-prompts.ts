import {
  isOptionalNumberKey,
  isRecordingRequired,
  isVoiceKey,
  LANGUAGE_NAME_KEY,
  UNIT_POSITION_KEY,
} from '@domain/language-pack';

import { loadPackTexts } from './pack-store';
import {
  BUILT_IN_TEXTS,
  ENGLISH_TEXTS,
  isRecordable,
  isTranslationRequired,
  SMS_KEY_PREFIX,
} from './source-texts';
import type { Queryable } from '../database/database';
import type { CsvRow } from '../tables/format-csv';

const HEADER = ['key', 'kind', 'required', 'english', 'translation', 'recording', 'note'];

/** Each note belongs to the keys that start with its prefix. */
const NOTES_BY_KEY_PREFIX = {
  [LANGUAGE_NAME_KEY]: 'The name of your language, in your language',
  [UNIT_POSITION_KEY]: 'Write "after" for "7 months", or "before" for "months 7", in English',
  'numbers.voice.afterHundreds': 'The word between 100 and 5 in 105, if any',
  'numbers.voice.afterTens': 'The word between 20 and 5 in 25, if any',
  'numbers.voice.monthCount.': 'Only if the number has another form when it counts months',
  [SMS_KEY_PREFIX]: 'Unaccented letters only. Leave the words in { } as they are',
};

function getKind(key: string): string {
  if (key.startsWith(SMS_KEY_PREFIX)) return 'sms';
  if (key.startsWith('numbers.')) return 'number';
  return isVoiceKey(key) ? 'voice' : 'text';
}

function describeRequirement(key: string): string {
  if (isRecordingRequired(key)) return 'translation and recording';
  if (isOptionalNumberKey(key)) return 'recording, if translated';
  return isTranslationRequired(key) ? 'translation' : '';
}

function getNote(key: string, english: string): string {
  const entry = Object.entries(NOTES_BY_KEY_PREFIX).find(([prefix]) => key.startsWith(prefix));
  return entry?.[1] ?? (english.includes('{{') ? 'Leave the words in {{ }} as they are' : '');
}

/** The spreadsheet for a translator, with the language's present texts filled in. */
export async function listPromptRows(database: Queryable, code: string): Promise<CsvRow[]> {
  const texts = { ...BUILT_IN_TEXTS.get(code), ...(await loadPackTexts(database, code)) };
  const rows = Object.entries(ENGLISH_TEXTS).map(([key, english]) => [
    key,
    getKind(key),
    describeRequirement(key),
    english,
    texts[key] ?? '',
    isRecordable(key) ? `${key}.mp3` : '',
    getNote(key, english),
  ]);
  return [HEADER, ...rows];
}
