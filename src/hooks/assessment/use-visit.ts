import type { UseQueryResult } from '@tanstack/react-query';

import { useSnapshotQuery } from '@/hooks/records/use-snapshot-query';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { getEffectiveAssessments } from '@domain/assessment-history';
import type { GrowthStandards } from '@domain/growth-standards';
import type { Assessment, Child } from '@domain/records';

import { type AssessmentDraft, getDraftKey, isDraftCurrent } from './assessment-draft';
import { EMPTY_ANSWERS, toAnswers } from './assessment-form';
import {
  DEFAULT_MUAC_PREFERENCES,
  MUAC_PREFERENCES_KEY,
  type MuacPreferences,
} from './muac-preferences';

/** What an assessment starts from. */
export interface Visit {
  child: Child;
  assessments: Assessment[];
  /** The assessment that is being corrected. */
  replaced: Assessment | null;
  growthStandards: GrowthStandards | null;
  draft: Omit<AssessmentDraft, 'editedAt'>;
  preferences: MuacPreferences;
}

/** The data is null when the child does not exist, or `replacesId` is unknown or replaced. */
export function useVisit(childId: string, replacesId: string | null): UseQueryResult<Visit | null> {
  const { database } = useWorkerSession();
  const { crypto } = useServices();

  async function readVisit(): Promise<Visit | null> {
    const [child, assessments, growthStandards, storedDraft, preferences] = await Promise.all([
      database.children.get(childId),
      database.assessments.listByChild(childId),
      database.growthStandards.get(),
      database.drafts.get(getDraftKey(childId, replacesId)),
      database.drafts.get(MUAC_PREFERENCES_KEY),
    ]);
    const replaced =
      getEffectiveAssessments(assessments).find(({ id }) => id === replacesId) ?? null;
    if (!child || child.deleted || (replacesId !== null && !replaced)) return null;

    const isResumable =
      storedDraft !== null &&
      isDraftCurrent(storedDraft, database.clock.now()) &&
      !assessments.some(({ id }) => id === storedDraft.id);
    const answers = replaced ? toAnswers(replaced) : EMPTY_ANSWERS;
    return {
      child,
      assessments,
      replaced,
      growthStandards,
      draft: isResumable ? storedDraft : { id: crypto.createUuid(), step: 'oedema', answers },
      preferences: preferences ?? DEFAULT_MUAC_PREFERENCES,
    };
  }

  return useSnapshotQuery([childId, replacesId], readVisit);
}
