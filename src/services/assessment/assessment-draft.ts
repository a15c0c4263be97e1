import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import { defineValueKey, type ValueKey } from '@/services/database/value-store';

import type { AssessmentAnswers } from './assessment-form';

export type AssessmentStep = 'oedema' | 'dangerSigns' | 'muac' | 'review' | 'weight' | 'height';

export interface AssessmentDraft {
  /** The id that the saved assessment gets, so that a repeated save adds nothing. */
  id: string;
  editedAt: string;
  step: AssessmentStep;
  answers: AssessmentAnswers;
}

const MAX_PAUSE_MS = millisecondsInHour;

export function getDraftKey(childId: string, replacesId: string | null): ValueKey<AssessmentDraft> {
  return defineValueKey(`assessmentDraft:${replacesId ?? childId}`);
}

/**
 * After a long pause the child may have changed, so each question is shown again with its answer.
 * Returns null for an earlier day's answers, which must not be saved as today's.
 */
export function resumeDraft(draft: AssessmentDraft, now: Date): AssessmentDraft | null {
  if (Math.abs(now.getTime() - Date.parse(draft.editedAt)) < MAX_PAUSE_MS) return draft;
  return isSameDay(draft.editedAt, now) ? { ...draft, step: 'oedema' } : null;
}
