import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';

/** Makes prompts audible in silent mode, and stops them when the app goes to the background. */
export function useVoiceLifecycle(): void {
  const { audioPlayer } = useServices();
  const voice = useVoice();

  useEffect(() => {
    // If this fails, prompts still play while the ringer is on.
    audioPlayer.enableSilentModePlayback().catch(() => undefined);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') voice.stop();
    });
    return () => subscription.remove();
  }, [audioPlayer, voice]);
}
