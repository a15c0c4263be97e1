import { millisecondsInHour } from 'date-fns/constants';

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

/** Older answers describe an earlier visit and must not be saved as today's. */
const DRAFT_LIFETIME_MS = 12 * millisecondsInHour;

export function getDraftKey(childId: string, replacesId: string | null): ValueKey<AssessmentDraft> {
  return defineValueKey(`assessmentDraft:${replacesId ?? childId}`);
}

export function isDraftCurrent(draft: AssessmentDraft, now: Date): boolean {
  return now.getTime() - Date.parse(draft.editedAt) < DRAFT_LIFETIME_MS;
}
