import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { findCaptionIndex, type Narration } from '@domain/learning-content';

import { useNotice } from '../voice/use-notice';

interface NarrationPlayerOptions {
  narration: Narration;
  audioUri: string;
  initialIndex: number;
  onFinish(): void;
}

export interface NarrationPlayer {
  captionIndex: number;
  positionSec: number;
  isPlaying: boolean;
  play(): void;
  pause(): void;
  playCaption(index: number): void;
}

/** Starts playing on mount, and pauses when the app says anything else. */
export function useNarrationPlayer(options: NarrationPlayerOptions): NarrationPlayer {
  const { narration, audioUri, initialIndex } = options;
  const { audioPlayer } = useServices();
  const voice = useVoice();
  const { showNotice } = useNotice();

  const getStartSec = (index: number): number => narration.captions[index]?.startSec ?? 0;
  const [positionSec, setPositionSec] = useState(getStartSec(initialIndex));
  // Null when paused. Each new object starts the audio again.
  const [playback, setPlayback] = useState<{ startSec: number } | null>({ startSec: positionSec });

  const handleFinish = useEffectEvent(() => {
    setPlayback(null);
    options.onFinish();
  });
  const handleError = useEffectEvent(() => {
    setPlayback(null);
    showNotice('player.voice.audioFailed', 'speakerOff');
  });

  useEffect(() => {
    if (!playback) return;
    const { startSec } = playback;
    const controller = new AbortController();
    const { signal } = controller;
    const pause = (): void => setPlayback(null);
    const voiceSignal = voice.yieldAudio();
    voiceSignal.addEventListener('abort', pause);

    // A player may report a position slightly before the one that it was asked to seek to.
    const onPosition = (sec: number): void => {
      if (!signal.aborted) setPositionSec(Math.max(sec, startSec));
    };
    audioPlayer.playNarration(audioUri, signal, { startSec, onPosition }).then(
      () => signal.aborted || handleFinish(),
      () => signal.aborted || handleError(),
    );
    return () => {
      voiceSignal.removeEventListener('abort', pause);
      controller.abort();
    };
  }, [audioPlayer, audioUri, playback, voice]);

  function playFrom(startSec: number): void {
    setPositionSec(startSec);
    setPlayback({ startSec });
  }

  return {
    captionIndex: findCaptionIndex(narration, positionSec),
    positionSec,
    isPlaying: playback !== null,
    play: () => playFrom(positionSec),
    pause: () => setPlayback(null),
    playCaption: (index) => playFrom(getStartSec(index)),
  };
}
