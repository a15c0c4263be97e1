import { BUNDLED_CLIPS } from './clips.generated';

export function findBundledClip(language: string, key: string): number | undefined {
  return BUNDLED_CLIPS[language]?.[key];
}
