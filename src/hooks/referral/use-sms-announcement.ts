import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useVoice } from '@/providers/voice-provider';
import type { Referral } from '@domain/records';

/** Says when a referral's queued SMS has been sent or has failed. */
export function useSmsAnnouncement({ smsState, smsDropReason }: Referral): void {
  const voice = useVoice();
  const isFocused = useIsFocused();

  const previousState = useRef(smsState);
  useEffect(() => {
    const hasLeftQueue = previousState.current === 'queued' && smsState !== 'queued';
    previousState.current = smsState;
    if (!hasLeftQueue || !isFocused || smsDropReason === 'cancelled') return;
    // Waits for the notice that the referral was saved.
    voice.speakOnArrival(() => `referral.voice.sms.${smsState}`);
  }, [isFocused, smsDropReason, smsState, voice]);
}
