import { createInstance, type i18n as I18n, type ParseKeys } from 'i18next';

import { isVoiceKey } from '@domain/language-pack';

import { en } from './en';
import { flattenTexts } from './flatten-texts';
import { sw } from './sw';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

/** Only these keys have bundled clips, so only these can be spoken on every phone. */
export type VoiceKey = Extract<TranslationKey, `${string}.voice.${string}`>;

export const DEFAULT_LANGUAGE = 'en';

const NAMESPACE = 'translation';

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
        { [NAMESPACE]: translation },
      ]),
    ),
    initAsync: false,
    // Values are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Unlike `t`, this never falls back to English. Returns '' when `language` lacks `key`. */
export function getOwnText(i18n: I18n, language: string, key: string): string {
  return i18n.getResource(language, NAMESPACE, key) ?? '';
}

/** Returns the keys whose text in `language` is `text`. */
export function findKeysByText(i18n: I18n, language: string, text: string): string[] {
  const texts = flattenTexts(i18n.getResourceBundle(language, NAMESPACE) ?? {});
  return Object.keys(texts).filter((key) => texts[key] === text);
}

/** False when some text on screen may be English although `language` is not. */
export function isFullyTranslated(i18n: I18n, language: string): boolean {
  return Object.keys(flattenTexts(en)).every(
    (key) => isVoiceKey(key) || getOwnText(i18n, language, key) !== '',
  );
}

/** Replaces the texts of an earlier pack. The bundled texts remain where `texts` has none. */
export function setPackTexts(i18n: I18n, language: string, texts: Record<string, string>): void {
  i18n.removeResourceBundle(language, NAMESPACE);
  // addResourceBundle copies its argument, so addResources leaves the bundled texts intact.
  i18n.addResourceBundle(language, NAMESPACE, BUNDLED_TRANSLATIONS[language] ?? {});
  i18n.addResources(language, NAMESPACE, texts);
  // Components render again on this event, and not when resources change.
  if (language === i18n.language) void i18n.changeLanguage(language);
}
