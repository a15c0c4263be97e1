import type { VoiceKey } from '@/locales';
import { buildMuacPrompt } from '@/services/voice/muac-prompt';
import type { PromptSegment } from '@/services/voice/prompt';
import {
  type AssessmentResult,
  type Findings,
  getDisplayStatus,
  getRequiredUrgency,
} from '@domain/assessment-result';

export type Outcome = Findings & AssessmentResult;

function getInstructionKey(outcome: Outcome): VoiceKey {
  const displayStatus = getDisplayStatus(outcome);
  if (displayStatus !== 'refer') return `result.voice.${displayStatus}`;
  return getRequiredUrgency(outcome.referralReasons) === 'urgent'
    ? 'result.voice.referUrgent'
    : 'result.voice.referRoutine';
}

/** Says the colour with its instruction, then each reason, then the arm size. */
export function buildOutcomePrompt(outcome: Outcome): PromptSegment[] {
  return [
    getInstructionKey(outcome),
    ...outcome.referralReasons.map((reason) => `result.voice.reason.${reason}` as const),
    ...buildMuacPrompt(outcome.muacMm),
  ];
}

export function getFeedingAdviceKey(ageMonths: number): VoiceKey {
  if (ageMonths < 9) return 'result.voice.feedingFrom6';
  return ageMonths < 24 ? 'result.voice.feedingFrom9' : 'result.voice.feedingFrom24';
}
