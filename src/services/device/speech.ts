import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

export interface Speech {
  /** Returns the identifier of an installed voice for an ISO 639 `language`, or null. */
  findVoice(language: string): Promise<string | null>;
  /** Resolves when the utterance ends or is stopped, and rejects when the engine fails. */
  speak(text: string, language: string, voiceId: string): Promise<void>;
  stop(): Promise<void>;
}

const SPEECH_RATE = 0.9;

export const expoSpeech: Speech = {
  async findVoice(language) {
    const voices = await getAvailableVoicesAsync();
    const voice = voices.find((candidate) => candidate.language.split(/[-_]/)[0] === language);
    return voice?.identifier ?? null;
  },
  speak: (text, language, voiceId) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language,
        voice: voiceId,
        rate: SPEECH_RATE,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stop,
};
