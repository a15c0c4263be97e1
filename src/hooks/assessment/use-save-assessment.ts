import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { getDraftKey } from '@/services/assessment/assessment-draft';
import type { ValidAnswers } from '@/services/assessment/assessment-form';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import { createAssessment } from '@/services/assessment/create-assessment';

import { usePrefetchResult } from './use-result';
import { useCacheSavedAssessment } from './use-saved-assessment';

interface AssessmentSaver {
  isSaving: boolean;
  /** Appends the assessment and opens its result. A failure is spoken and keeps the form. */
  save(answers: ValidAnswers): Promise<void>;
}

export function useSaveAssessment(subject: AssessmentSubject): AssessmentSaver {
  const { worker, database } = useWorkerSession();
  const { haptics } = useServices();
  const { showSaveError } = useNotice();
  const router = useRouter();
  const cacheSavedAssessment = useCacheSavedAssessment();
  const prefetchResult = usePrefetchResult();
  const [isSaving, setIsSaving] = useState(false);
  // State would not stop a second tap that arrives before the next render.
  const isSavingRef = useRef(false);

  async function save(answers: ValidAnswers): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      const fields = createAssessment(subject, answers, worker.id, database.clock.now());
      // The result's read follows the write in the queue, ahead of the sync and other screens.
      const [assessment] = await Promise.all([
        database.assessments.append(fields),
        prefetchResult(fields),
      ]);
      cacheSavedAssessment(assessment);
    } catch (error) {
      isSavingRef.current = false;
      setIsSaving(false);
      showSaveError(error);
      return;
    }
    haptics.play('success');
    // A draft that stays is not resumed, as its id is now an assessment's.
    database.silentValues
      .delete(getDraftKey(subject.child.id, subject.replaced?.id ?? null))
      .catch(() => undefined);
    router.replace(`/results/${subject.draft.id}`);
  }

  return { isSaving, save };
}
