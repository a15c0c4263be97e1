import * as z from 'zod';

import { languageCodeSchema, sha256Schema } from './fields';

export const LANGUAGE_NAME_KEY = 'common.voice.languageName';

/** A setting rather than a text: whether a unit is spoken `before` or `after` its number. */
export const UNIT_POSITION_KEY = 'numbers.unitPosition';

/** The words for which a language may have no use. */
const OPTIONAL_NUMBER_KEY_PATTERN = /^numbers\.voice\.(afterHundreds|afterTens|monthCount\.\d+)$/;

/** With `result.voice.*` and the numbers, these make up everything that a result says. */
const RESULT_WORD_KEY_PATTERN =
  /^common\.voice\.(armSize|millimetres|today|tomorrow|futureDays(Prefix|Suffix))$/;

export function isVoiceKey(key: string): boolean {
  return key.includes('.voice.');
}

export function isOptionalNumberKey(key: string): boolean {
  return OPTIONAL_NUMBER_KEY_PATTERN.test(key);
}

/** A pack without a recording for one of these keys is refused. */
export function isRecordingRequired(key: string): boolean {
  return (
    key === LANGUAGE_NAME_KEY ||
    key.startsWith('result.voice.') ||
    RESULT_WORD_KEY_PATTERN.test(key) ||
    (key.startsWith('numbers.voice.') && !isOptionalNumberKey(key))
  );
}

/** A file is named by its SHA-256, so an update downloads only what has changed. */
export const languageFileNameSchema = z.string().regex(/^[0-9a-f]{64}\.(json|mp3)$/);

export const languageSummarySchema = z
  .object({
    code: languageCodeSchema,
    name: z.string(),
    manifestSha256: sha256Schema.describe('The file <manifestSha256>.json holds the manifest'),
  })
  .meta({ id: 'LanguageSummary' });

/** Both records are by translation key. A recording is the file `<sha256>.mp3`. */
export const languageManifestSchema = z.object({
  texts: z.record(z.string(), z.string()),
  recordings: z.record(z.string(), z.object({ sha256: sha256Schema, byteCount: z.number() })),
});

export type LanguageSummary = z.infer<typeof languageSummarySchema>;
export type LanguageManifest = z.infer<typeof languageManifestSchema>;
