import { createAudioPlayer } from 'expo-audio';

/** A URI, or the module id of a bundled asset. */
export type AudioSource = string | number;

export interface AudioPlayer {
  /** Resolves when the clip ends or `signal` aborts, and rejects when it cannot be played. */
  playClip(source: AudioSource, signal: AbortSignal): Promise<void>;
}

export const expoAudioPlayer: AudioPlayer = {
  async playClip(source, signal) {
    if (signal.aborted) return;
    const player = createAudioPlayer(source);
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) reject(new Error(`Audio playback failed: ${error}`));
          if (didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      player.release();
    }
  },
};
