import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useLanguageStore } from '@/providers/language-provider';
import { useVoice } from '@/providers/voice-provider';
import { listSegments, type Prompt } from '@/services/voice/prompt';

/**
 * Speaks `prompt` when the screen gains focus and when the first segment changes, as it does
 * between the steps of a flow. A change in a later segment, such as a count, is not spoken.
 */
export function useArrivalPrompt(prompt: Prompt): void {
  const voice = useVoice();
  const languageStore = useLanguageStore();
  const isFocused = useIsFocused();
  const firstSegmentJson = JSON.stringify(listSegments(prompt)[0]);

  const latestPrompt = useRef(prompt);
  useEffect(() => {
    latestPrompt.current = prompt;
  });
  useEffect(() => {
    if (!isFocused || !firstSegmentJson || !languageStore.getState().isAutoplayEnabled) return;
    voice.speakOnArrival(() => latestPrompt.current);
  }, [isFocused, firstSegmentJson, languageStore, voice]);
}
