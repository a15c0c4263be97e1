import { LANGUAGE_NAME_KEY } from '@domain/language-pack';

import type { LanguagePack } from './pack-store';
import { readRecordings } from './read-recordings';
import { readTranslations } from './read-translations';
import { BUILT_IN_TEXTS, SMS_KEY_PREFIX } from './source-texts';
import { smsTemplatesSchema } from '../sms/message-templates';

export interface PackFiles {
  tablePath: string;
  recordingsDirectory: string;
}

/** Throws an `InputError` unless the files make a complete pack. */
export async function readPack(code: string, files: PackFiles): Promise<LanguagePack> {
  const builtInTexts = BUILT_IN_TEXTS.get(code) ?? {};
  const translations = await readTranslations(files.tablePath, code);
  const allTexts = { ...builtInTexts, ...translations };
  const smsEntries = Object.keys(smsTemplatesSchema.shape).map((name) => [
    name,
    allTexts[SMS_KEY_PREFIX + name],
  ]);
  // A text that equals the built-in one is left out, so that an app update can still correct it.
  const appEntries = Object.entries(translations).filter(
    ([key, text]) => !key.startsWith(SMS_KEY_PREFIX) && text !== builtInTexts[key],
  );
  return {
    code,
    name: allTexts[LANGUAGE_NAME_KEY]!,
    texts: Object.fromEntries(appEntries),
    smsTemplates: smsTemplatesSchema.parse(Object.fromEntries(smsEntries)),
    recordings: await readRecordings(files.recordingsDirectory, allTexts),
  };
}
