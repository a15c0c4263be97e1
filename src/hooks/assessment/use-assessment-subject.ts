import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useSnapshotQuery } from '@/hooks/records/use-snapshot-query';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { getDraftKey, resumeDraft } from '@/services/assessment/assessment-draft';
import { EMPTY_ANSWERS, toAnswers } from '@/services/assessment/assessment-form';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import {
  DEFAULT_MUAC_PREFERENCES,
  MUAC_PREFERENCES_KEY,
} from '@/services/assessment/muac-preferences';
import { getEffectiveAssessments } from '@domain/assessment-history';

type RouteParams = { childId: string; replacesId?: string; assessmentId?: string };

/**
 * Reads the subject that the route names. The data is null when the child does not exist, or
 * `replacesId` is unknown or replaced.
 */
export function useAssessmentSubject(): UseQueryResult<AssessmentSubject | null> {
  const { childId, replacesId = null, assessmentId } = useLocalSearchParams<RouteParams>();
  const navigation = useNavigation<{ setParams(params: Partial<RouteParams>): void }>();
  const { database } = useWorkerSession();
  const { crypto } = useServices();

  async function readSubject(): Promise<AssessmentSubject | null> {
    const [childRecords, growthStandards, storedDraft, preferences] = await Promise.all([
      database.children.getRecords(childId),
      database.growthStandards.get(),
      database.silentValues.get(getDraftKey(childId, replacesId)),
      database.silentValues.get(MUAC_PREFERENCES_KEY),
    ]);
    if (!childRecords) return null;
    const saved = childRecords.assessments.find(({ id }) => id === assessmentId) ?? null;
    const assessments = childRecords.assessments.filter((assessment) => assessment !== saved);
    const replaced =
      getEffectiveAssessments(assessments).find(({ id }) => id === replacesId) ?? null;
    if (replacesId !== null && !replaced) return null;

    const isUnsaved = storedDraft !== null && !assessments.some(({ id }) => id === storedDraft.id);
    const resumedDraft = isUnsaved ? resumeDraft(storedDraft, database.clock.now()) : null;
    const answers = replaced ? toAnswers(replaced) : EMPTY_ANSWERS;
    return {
      ...childRecords,
      replaced,
      saved,
      growthStandards,
      draft: resumedDraft ?? { id: saved?.id ?? crypto.createUuid(), step: 'oedema', answers },
      preferences: preferences ?? DEFAULT_MUAC_PREFERENCES,
    };
  }

  const query = useSnapshotQuery([childId, replacesId], readSubject);
  const draftId = query.data?.draft.id;
  // The PIN reopens the route with its parameters, and a saved visit must then show its result.
  useEffect(() => {
    if (draftId) navigation.setParams({ assessmentId: draftId });
  }, [navigation, draftId]);
  return query;
}
