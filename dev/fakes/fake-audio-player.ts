import type { AudioPlayer, AudioSource, NarrationOptions } from '@/services/device/audio-player';

export interface FakeNarration extends NarrationOptions {
  uri: string;
  signal: AbortSignal;
  finish(): void;
  fail(error: Error): void;
}

export interface FakeAudioPlayer extends AudioPlayer {
  playedSources: AudioSource[];
  /** A narration plays until it is aborted, or until the test finishes or fails it. */
  narrations: FakeNarration[];
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const playedSources: AudioSource[] = [];
  const narrations: FakeNarration[] = [];
  return {
    playedSources,
    narrations,
    enableSilentModePlayback: async () => undefined,
    playClip: async (source) => void playedSources.push(source),
    playNarration: (uri, signal, options) =>
      new Promise((finish, fail) => {
        signal.addEventListener('abort', () => finish());
        narrations.push({ uri, signal, ...options, finish, fail });
      }),
  };
}
