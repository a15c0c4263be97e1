import type { i18n as I18n } from 'i18next';

import { listPromptParts } from './phrases';
import { playPrompt, type VoiceSources } from './play-prompt';
import { listSegments, type Prompt } from './prompt';

export interface Voice {
  /** Stops whatever is being spoken, then speaks `prompt`. */
  speak(prompt: Prompt): void;
  /** Like `speak`, but the prompt of a screen that opens meanwhile waits until it ends. */
  speakNotice(prompt: Prompt): void;
  /** Calls `getPrompt` once any notice has ended, so that it speaks what the screen shows by then. */
  speakOnArrival(getPrompt: () => Prompt): void;
  stop(): void;
  /** Stops speaking, for a lesson's audio. The signal aborts when anything else is spoken. */
  yieldAudio(): AbortSignal;
}

export function createVoice(sources: VoiceSources, i18n: I18n): Voice {
  let playback = { controller: new AbortController(), pendingNotice: Promise.resolve() };
  let requestCount = 0;

  /** Stops the current playback; an empty `prompt` starts no other. */
  function play(prompt: Prompt): Promise<void> {
    requestCount += 1;
    playback.controller.abort();
    playback = { controller: new AbortController(), pendingNotice: Promise.resolve() };
    // Not awaited: a speech engine that hangs must not hold back the clips.
    sources.speech.stop().catch(() => undefined);
    const parts = listPromptParts(i18n, listSegments(prompt));
    return playPrompt(sources, parts, playback.controller.signal);
  }

  return {
    speak: (prompt) => void play(prompt),
    speakNotice(prompt) {
      const notice = play(prompt);
      playback.pendingNotice = notice;
    },
    speakOnArrival(getPrompt) {
      const requestNumber = ++requestCount;
      void playback.pendingNotice.then(() =>
        requestNumber === requestCount ? play(getPrompt()) : undefined,
      );
    },
    stop: () => void play([]),
    yieldAudio() {
      void play([]);
      return playback.controller.signal;
    },
  };
}
