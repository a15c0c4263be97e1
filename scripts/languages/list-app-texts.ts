import { en } from '@/locales/en';
import { flattenTexts } from '@/locales/flatten-texts';
import { sw } from '@/locales/sw';

/** The bundled texts, by language and then by key. */
export function listAppTexts(): Record<'en' | 'sw', Record<string, string>> {
  return { en: flattenTexts(en), sw: flattenTexts(sw) };
}
