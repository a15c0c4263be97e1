import { type AudioPlayer as NativePlayer, createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** A URI, or the module id of a bundled asset. */
export type AudioSource = string | number;

export interface NarrationOptions {
  startSec: number;
  onPosition(positionSec: number): void;
}

export interface AudioPlayer {
  /** Resolves when the clip ends or `signal` aborts, and rejects when it cannot be played. */
  playClip(source: AudioSource, signal: AbortSignal): Promise<void>;
  /** Like `playClip`, and keeps the screen on: the audio would pause when it went off. */
  playNarration(uri: string, signal: AbortSignal, options: NarrationOptions): Promise<void>;
}

async function playUntilEnd(
  source: AudioSource,
  signal: AbortSignal,
  startPlayback: (player: NativePlayer) => void | Promise<void>,
): Promise<void> {
  if (signal.aborted) return;
  const player = createAudioPlayer(source);
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Audio playback failed: ${error}`));
        if (didJustFinish) resolve();
      });
      startPlayback(player)?.catch(reject);
    });
  } finally {
    player.pause();
    player.release();
  }
}

function waitUntilLoaded(player: NativePlayer): Promise<void> {
  return new Promise((resolve) => {
    if (player.isLoaded) resolve();
    player.addListener('playbackStatusUpdate', ({ isLoaded }) => isLoaded && resolve());
  });
}

let narrationCount = 0;

export const expoAudioPlayer: AudioPlayer = {
  playClip: (source, signal) => playUntilEnd(source, signal, (player) => player.play()),

  async playNarration(uri, signal, { startSec, onPosition }) {
    // A tag of its own, as the narration before a seek ends after this one has started.
    const keepAwakeTag = `narration-${++narrationCount}`;
    const keepAwake = activateKeepAwakeAsync(keepAwakeTag).catch(() => undefined);
    try {
      await playUntilEnd(uri, signal, async (player) => {
        await waitUntilLoaded(player);
        await player.seekTo(startSec);
        if (signal.aborted) return;
        player.addListener('playbackStatusUpdate', ({ currentTime }) => onPosition(currentTime));
        player.play();
      });
    } finally {
      void keepAwake.then(() => deactivateKeepAwake(keepAwakeTag)).catch(() => undefined);
    }
  },
};
