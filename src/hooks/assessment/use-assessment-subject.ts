import type { UseQueryResult } from '@tanstack/react-query';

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

/** The data is null when the child does not exist, or `replacesId` is unknown or replaced. */
export function useAssessmentSubject(
  childId: string,
  replacesId: string | null,
): UseQueryResult<AssessmentSubject | null> {
  const { database } = useWorkerSession();
  const { crypto } = useServices();

  async function readSubject(): Promise<AssessmentSubject | null> {
    const [child, assessments, growthStandards, storedDraft, preferences] = await Promise.all([
      database.children.get(childId),
      database.assessments.listByChild(childId),
      database.growthStandards.get(),
      database.silentValues.get(getDraftKey(childId, replacesId)),
      database.silentValues.get(MUAC_PREFERENCES_KEY),
    ]);
    const replaced =
      getEffectiveAssessments(assessments).find(({ id }) => id === replacesId) ?? null;
    if (!child || child.deleted || (replacesId !== null && !replaced)) return null;

    const isUnsaved = storedDraft !== null && !assessments.some(({ id }) => id === storedDraft.id);
    const resumedDraft = isUnsaved ? resumeDraft(storedDraft, database.clock.now()) : null;
    const answers = replaced ? toAnswers(replaced) : EMPTY_ANSWERS;
    return {
      child,
      assessments,
      replaced,
      growthStandards,
      draft: resumedDraft ?? { id: crypto.createUuid(), step: 'oedema', answers },
      preferences: preferences ?? DEFAULT_MUAC_PREFERENCES,
    };
  }

  return useSnapshotQuery([childId, replacesId], readSubject);
}
