import { createInstance, type i18n as I18n, type ParseKeys } from 'i18next';

import { en } from './en';
import { sw } from './sw';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

export const DEFAULT_LANGUAGE = 'en';

/** The annotation makes a key that is missing from a language a type error. */
export const BUNDLED_TRANSLATIONS: Record<string, typeof en> = { en, sw };

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(BUNDLED_TRANSLATIONS).map(([language, translation]) => [
        language,
        { translation },
      ]),
    ),
    initAsync: false,
    // Values are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
