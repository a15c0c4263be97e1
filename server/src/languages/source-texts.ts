import { isRecordingRequired, UNIT_POSITION_KEY } from '@domain/language-pack';

import { BUILT_IN_SMS_TEMPLATES } from '../sms/message-templates';
import appTexts from './app-texts.generated.json';

export const SMS_KEY_PREFIX = 'sms.';

export type Texts = Record<string, string>;

export function addSmsKeyPrefix(templates: Texts): Texts {
  return Object.fromEntries(
    Object.entries(templates).map(([name, text]) => [SMS_KEY_PREFIX + name, text]),
  );
}

/** Every text that a pack can translate, by key. */
export const ENGLISH_TEXTS: Texts = {
  ...appTexts.en,
  ...addSmsKeyPrefix(BUILT_IN_SMS_TEMPLATES.en),
};

export const BUILT_IN_TEXTS = new Map<string, Texts>([
  ['en', ENGLISH_TEXTS],
  ['sw', { ...appTexts.sw, ...addSmsKeyPrefix(BUILT_IN_SMS_TEMPLATES.sw) }],
]);

/** A text with a placeholder has no single recording. */
export function isRecordable(key: string): boolean {
  const isSpoken = !key.startsWith(SMS_KEY_PREFIX) && key !== UNIT_POSITION_KEY;
  return isSpoken && ENGLISH_TEXTS[key]?.includes('{{') === false;
}

export function isTranslationRequired(key: string): boolean {
  return isRecordingRequired(key) || key === UNIT_POSITION_KEY || key.startsWith(SMS_KEY_PREFIX);
}
