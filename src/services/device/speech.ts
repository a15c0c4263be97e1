import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';

export interface Speech {
  /** Returns the identifier of a working offline voice for an ISO 639 `language`, or null. */
  findVoice(language: string): Promise<string | null>;
  /** Resolves when the utterance ends or is stopped, and rejects when the engine fails or stalls. */
  speak(text: string, language: string, voiceId: string): Promise<void>;
  stop(): Promise<void>;
}

const SPEECH_RATE = 0.9;

/** An engine without voices may never answer. */
export const VOICE_LIST_TIMEOUT_MS = 2000;
export const START_TIMEOUT_MS = 3000;
/** Generous, since one digit can take a second to say. */
export const END_TIMEOUT_MS_PER_CHARACTER = 300;
/** A voice that failed is skipped for this long, so that not every prompt waits for it. */
export const RETRY_DELAY_MS = 60_000;

/** Android lists voices that need a connection, and iOS lists novelty voices. */
const UNSUITABLE_VOICE_PATTERN = /-network$|^com\.apple\.(speech\.synthesis|eloquence)\./;

export function createExpoSpeech(): Speech {
  let voices: Voice[] = [];
  let firstVoiceLoad: Promise<void> | undefined;
  let resolveUtterance: (() => void) | undefined;
  const failedLanguages = new Set<string>();

  function loadVoices(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
      void getAvailableVoicesAsync()
        .then((loadedVoices) => (voices = loadedVoices))
        .catch(() => undefined)
        .then(() => {
          clearTimeout(timer);
          resolve();
        });
    });
  }

  return {
    async findVoice(language) {
      await (firstVoiceLoad ??= loadVoices());
      if (failedLanguages.has(language)) return null;
      const voice = voices.find(
        (candidate) =>
          candidate.language.split(/[-_]/)[0] === language &&
          !UNSUITABLE_VOICE_PATTERN.test(candidate.identifier),
      );
      return voice?.identifier ?? null;
    },

    async speak(text, language, voiceId) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      try {
        await new Promise<void>((resolve, reject) => {
          function restartTimeout(timeoutMs: number): void {
            clearTimeout(timer);
            timer = setTimeout(() => reject(new Error('Speech timed out')), timeoutMs);
          }
          restartTimeout(START_TIMEOUT_MS);
          resolveUtterance = resolve;
          speak(text, {
            language,
            voice: voiceId,
            rate: SPEECH_RATE,
            onStart: () =>
              restartTimeout(START_TIMEOUT_MS + text.length * END_TIMEOUT_MS_PER_CHARACTER),
            onDone: resolve,
            onStopped: resolve,
            onError: reject,
          });
        });
      } catch (error) {
        failedLanguages.add(language);
        setTimeout(() => failedLanguages.delete(language), RETRY_DELAY_MS);
        // A late start would talk over the clip that replaces this utterance.
        stop().catch(() => undefined);
        throw error;
      } finally {
        clearTimeout(timer);
      }
    },

    stop() {
      // An utterance that is stopped before it starts may get no event, and would then time out.
      resolveUtterance?.();
      return stop();
    },
  };
}
