import type { VoiceKey } from '@/locales';

/** Write a quantity as a number and then its unit's key; each language applies its own order. */
export type PromptSegment =
  | VoiceKey
  | number
  /** Already translated text. It has a clip only if it is the whole text of a key. */
  | { text: string }
  /** The name of a person or a place, which any voice may read. */
  | { name: string }
  /** A language's name, spoken in that language where the phone can. */
  | { name: string; language: string }
  /** Read one digit at a time, as in a phone number. */
  | { digits: string }
  | { recordingUri: string };

export type Prompt = PromptSegment | PromptSegment[];

export function listSegments(prompt: Prompt): PromptSegment[] {
  return Array.isArray(prompt) ? prompt : [prompt];
}
