import { type AudioPlayer as NativePlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** A URI, or the module id of a bundled asset. */
export type AudioSource = string | number;

export interface NarrationOptions {
  startSec: number;
  onPosition(positionSec: number): void;
}

export interface AudioPlayer {
  /** Lets clips and the phone's voice be heard while the phone is set to silent. */
  enableSilentModePlayback(): Promise<void>;
  /** Resolves when the clip ends or `signal` aborts, and rejects when it fails or stalls. */
  playClip(source: AudioSource, signal: AbortSignal): Promise<void>;
  /** Like `playClip`, and keeps the screen on: the audio would pause when it went off. */
  playNarration(uri: string, signal: AbortSignal, options: NarrationOptions): Promise<void>;
}

/** Playback has stalled when its position stays the same for this long. */
export const PLAYBACK_STALL_TIMEOUT_MS = 3000;

async function playUntilEnd(
  source: AudioSource,
  signal: AbortSignal,
  startPlayback: (player: NativePlayer) => void | Promise<void>,
): Promise<void> {
  if (signal.aborted) return;
  // On iOS, deactivating the session after a clip would cut off the speech that follows it.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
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
    // `remove` unregisters the player from the module, and `release` frees its decoder.
    player.remove();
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
  enableSilentModePlayback: () => setAudioModeAsync({ playsInSilentMode: true }),

  async playClip(source, signal) {
    let stallTimer: ReturnType<typeof setInterval> | undefined;
    await playUntilEnd(source, signal, (player) => {
      player.play();
      return new Promise((_resolve, reject) => {
        let previousPositionSec = 0;
        stallTimer = setInterval(() => {
          if (player.currentTime === previousPositionSec) reject(new Error('Playback stalled'));
          previousPositionSec = player.currentTime;
        }, PLAYBACK_STALL_TIMEOUT_MS);
      });
    }).finally(() => clearInterval(stallTimer));
  },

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
