import type { AudioPlayer, AudioSource } from '@/services/device/audio-player';

export interface FakeAudioPlayer extends AudioPlayer {
  playedSources: AudioSource[];
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const playedSources: AudioSource[] = [];
  return { playedSources, playClip: async (source) => void playedSources.push(source) };
}
