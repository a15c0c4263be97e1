import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useVoice } from '@/providers/voice-provider';
import type { Referral } from '@domain/records';
import { useWorkerSession } from '@/providers/worker-session-provider';

/** The sync that uploads a referral ends before the SMS leaves, and the next is 15 minutes away. */
const PULL_DELAYS_MS = [8_000, 25_000, 90_000];

/** Pulls the SMS state of a referral that was just made, and says when the SMS has gone or failed. */
export function useSmsUpdates({ createdAt, smsState, smsDropReason }: Referral): void {
  const { database, syncEngine } = useWorkerSession();
  const voice = useVoice();
  const isFocused = useIsFocused();
  const isFinal = smsState === 'delivered' || smsState === 'noPhone' || smsDropReason !== null;

  useEffect(() => {
    if (isFinal) return undefined;
    const ageMs = database.clock.now().getTime() - Date.parse(createdAt);
    const timers = PULL_DELAYS_MS.filter((delayMs) => delayMs > ageMs).map((delayMs) =>
      setTimeout(() => syncEngine.requestSync(), delayMs - ageMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [createdAt, database, isFinal, syncEngine]);

  const previousState = useRef(smsState);
  useEffect(() => {
    const hasLeftQueue = previousState.current === 'queued' && smsState !== 'queued';
    previousState.current = smsState;
    if (!hasLeftQueue || !isFocused || smsDropReason === 'cancelled') return;
    // Waits for the notice that the referral was saved.
    voice.speakOnArrival(`referral.voice.sms.${smsState}`);
  }, [isFocused, smsDropReason, smsState, voice]);
}
