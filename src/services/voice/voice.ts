import type { i18n as I18n } from 'i18next';

import { listSegments, type Prompt, type PromptSegment } from './prompt';
import type { AudioPlayer } from '../device/audio-player';
import type { Speech } from '../device/speech';

export interface Voice {
  /** Stops whatever is being spoken, then speaks `prompt`. */
  speak(prompt: Prompt): void;
  /** Like `speak`, but the prompt of a screen that opens meanwhile waits until it ends. */
  speakNotice(prompt: Prompt): void;
  speakOnArrival(prompt: Prompt): void;
  stop(): void;
  /** Stops speaking, for a lesson's audio. The signal aborts when anything else is spoken. */
  yieldAudio(): AbortSignal;
}

export function createVoice(
  { speech, audioPlayer }: { speech: Speech; audioPlayer: AudioPlayer },
  i18n: I18n,
): Voice {
  let playback = { controller: new AbortController(), pendingNotice: Promise.resolve() };
  let requestCount = 0;

  async function playSegment(segment: PromptSegment, signal: AbortSignal): Promise<void> {
    if (typeof segment === 'object' && 'recordingUri' in segment) {
      return audioPlayer.playClip(segment.recordingUri, signal);
    }
    const voiceId = await speech.findVoice(i18n.language);
    if (voiceId !== null && !signal.aborted)
      await speech.speak(getText(segment), i18n.language, voiceId);
  }

  function getText(segment: Exclude<PromptSegment, { recordingUri: string }>): string {
    if (typeof segment === 'string') return i18n.t(segment);
    if (typeof segment === 'number') return String(segment);
    return 'text' in segment ? segment.text : [...segment.digits].join(' ');
  }

  /** Stops the current playback; an empty `prompt` starts no other. */
  async function play(prompt: Prompt): Promise<void> {
    requestCount += 1;
    playback.controller.abort();
    playback = { controller: new AbortController(), pendingNotice: Promise.resolve() };
    const { signal } = playback.controller;
    await speech.stop();
    for (const segment of listSegments(prompt)) {
      if (signal.aborted) return;
      // One segment that cannot be played must not silence the rest.
      await playSegment(segment, signal).catch(() => undefined);
    }
  }

  return {
    speak: (prompt) => void play(prompt),
    speakNotice(prompt) {
      const notice = play(prompt);
      playback.pendingNotice = notice;
    },
    speakOnArrival(prompt) {
      const requestNumber = ++requestCount;
      void playback.pendingNotice.then(() =>
        requestNumber === requestCount ? play(prompt) : undefined,
      );
    },
    stop: () => void play([]),
    yieldAudio() {
      void play([]);
      return playback.controller.signal;
    },
  };
}
