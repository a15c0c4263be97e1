import { buildMuacPrompt } from '@/services/voice/muac-prompt';
import { findMuacDecline } from '@domain/assessment-history';
import type { CalendarDate } from '@domain/calendar-date';
import type { Assessment, Child } from '@domain/records';
import type { ReferralState } from '@domain/referral-state';

import { getChildStatus } from './child-list';
import type { PromptSegment } from '../voice/prompt';
import { buildRelativeDatePrompt } from '../voice/relative-date-prompt';

export function buildAssessmentPrompt(assessment: Assessment | undefined): PromptSegment[] {
  const status = `children.voice.status.${getChildStatus(assessment)}` as const;
  return [status, ...buildMuacPrompt(assessment?.muacMm ?? null)];
}

export function buildNextVisitPrompt(date: CalendarDate, today: CalendarDate): PromptSegment[] {
  const label = date < today ? 'children.voice.visitOverdue' : 'children.voice.nextVisit';
  return [label, ...buildRelativeDatePrompt(date, today)];
}

interface ProfileFacts {
  child: Child;
  /** Newest first. */
  history: Assessment[];
  needsReferral: boolean;
  /** The state of the latest referral. */
  referralState: ReferralState | undefined;
}

export function buildProfilePrompt(
  { child, history, needsReferral, referralState }: ProfileFacts,
  today: CalendarDate,
): PromptSegment[] {
  if (child.careExitReason) return ['children.voice.leftCare'];
  const [latest] = history;
  if (!latest) return [...buildAssessmentPrompt(latest), 'children.voice.assess'];
  const isReferralPending = referralState === 'open' || referralState === 'missed';
  const hasDeclined = findMuacDecline(latest, history) !== null;
  return [
    'children.voice.lastResult',
    ...buildAssessmentPrompt(latest),
    ...(hasDeclined ? (['children.voice.decline'] as const) : []),
    ...(isReferralPending ? [`referral.voice.state.${referralState}` as const] : []),
    ...buildNextVisitPrompt(latest.nextVisit, today),
    needsReferral ? 'children.voice.refer' : 'children.voice.assess',
  ];
}
