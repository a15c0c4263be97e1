import { useLocalMutation } from '@/hooks/records/use-local-mutation';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import type { Referral } from '@domain/records';

type Outcome = Referral['outcome'];

/** Returns a function that saves and speaks an outcome. A null outcome takes back a mistaken one. */
export function useSaveOutcome(referralId: string): (outcome: Outcome) => void {
  const voice = useVoice();
  const { haptics } = useServices();
  const { mutate } = useLocalMutation((database, outcome: Outcome) =>
    database.referrals.update(referralId, { outcome }),
  );

  return (outcome) =>
    mutate(outcome, {
      onSuccess() {
        haptics.play('success');
        voice.speak(outcome ? `referral.voice.state.${outcome}` : 'referral.voice.askOutcome');
      },
    });
}
