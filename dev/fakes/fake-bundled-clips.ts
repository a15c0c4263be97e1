import { BUNDLED_TRANSLATIONS } from '@/locales';
import { isVoiceKey } from '@domain/language-pack';

/** Jest gives every asset the same module id, so tests get a name such as `sw/result.voice.red`. */
export function findFakeBundledClip(language: string, key: string): string | undefined {
  return language in BUNDLED_TRANSLATIONS && isVoiceKey(key) ? `${language}/${key}` : undefined;
}
