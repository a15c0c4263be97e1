import type { TranslationKey } from '@/locales';

export type PromptSegment =
  | TranslationKey
  | number
  /** Already translated text, or a typed name. */
  | { text: string }
  /** Read one digit at a time, as in a phone number. */
  | { digits: string }
  | { recordingUri: string };

export type Prompt = PromptSegment | PromptSegment[];

export function listSegments(prompt: Prompt): PromptSegment[] {
  return Array.isArray(prompt) ? prompt : [prompt];
}
