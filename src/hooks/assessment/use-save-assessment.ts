import { useRef, useState } from 'react';

import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { getDraftKey } from '@/services/assessment/assessment-draft';
import type { ValidAnswers } from '@/services/assessment/assessment-form';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import { createAssessment } from '@/services/assessment/create-assessment';
import type { Assessment } from '@domain/records';

const SLOW_SAVE_MS = 300;

interface AssessmentSaver {
  /** Stays false during a quick save, which a spinner would only delay. */
  isSlow: boolean;
  /** Appends the assessment and passes it to `onSaved`. A failure is spoken and keeps the form. */
  save(answers: ValidAnswers): Promise<void>;
}

export function useSaveAssessment(
  subject: AssessmentSubject,
  onSaved: (assessment: Assessment) => void,
): AssessmentSaver {
  const { worker, database } = useWorkerSession();
  const { haptics } = useServices();
  const { showSaveError } = useNotice();
  const [isSlow, setIsSlow] = useState(false);
  const isSavingRef = useRef(false);

  async function save(answers: ValidAnswers): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SAVE_MS);
    try {
      const fields = createAssessment(subject, answers, worker.id, database.clock.now());
      onSaved(await database.assessments.append(fields));
    } catch (error) {
      isSavingRef.current = false;
      setIsSlow(false);
      showSaveError(error);
      return;
    } finally {
      clearTimeout(timer);
    }
    haptics.play('success');
    // A draft that stays is not resumed, as its id is now an assessment's.
    database.silentValues
      .delete(getDraftKey(subject.child.id, subject.replaced?.id ?? null))
      .catch(() => undefined);
  }

  return { isSlow, save };
}
