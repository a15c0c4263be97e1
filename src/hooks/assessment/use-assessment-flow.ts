import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';

import { type AssessmentStep, getDraftKey } from './assessment-draft';
import { type AssessmentForm, useAssessmentForm, type ValidAnswers } from './assessment-form';
import { createAssessment, getTakenAt } from './create-assessment';
import { MUAC_PREFERENCES_KEY, type MuacPreferences } from './muac-preferences';
import type { Visit } from './use-visit';

export interface AssessmentFlow {
  form: AssessmentForm;
  step: AssessmentStep;
  setStep(step: AssessmentStep): void;
  preferences: MuacPreferences;
  setPreferences(preferences: MuacPreferences): void;
  getTakenAt(): string;
  isSaving: boolean;
  /** Appends the assessment and opens its result. A failure is spoken and keeps the form. */
  save(answers: ValidAnswers): Promise<void>;
}

/** A draft or preference that cannot be written stays in memory; only Save reports a failure. */
const ignoreWriteError = (): void => undefined;

/** Holds the answers of one assessment, and stores them as a draft whenever they change. */
export function useAssessmentFlow(visit: Visit): AssessmentFlow {
  const { worker, database } = useWorkerSession();
  const { haptics } = useServices();
  const { showSaveError } = useNotice();
  const router = useRouter();
  const form = useAssessmentForm(visit.draft.answers);
  const [step, setStep] = useState(visit.draft.step);
  const [preferences, setPreferences] = useState(visit.preferences);
  const [isSaving, setIsSaving] = useState(false);
  // State would not stop a second tap that arrives before the next render.
  const isSavingRef = useRef(false);

  useEffect(() => {
    const draftKey = getDraftKey(visit.child.id, visit.replaced?.id ?? null);
    function storeDraft(): void {
      const editedAt = database.clock.now().toISOString();
      const draft = { id: visit.draft.id, editedAt, step, answers: form.getValues() };
      database.drafts.set(draftKey, draft).catch(ignoreWriteError);
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [database, form, step, visit]);

  async function save(answers: ValidAnswers): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      const takenAt = getTakenAt(visit, database.clock.now());
      await database.assessments.append(
        createAssessment(visit, answers, { workerId: worker.id, takenAt }),
      );
    } catch (error) {
      isSavingRef.current = false;
      setIsSaving(false);
      showSaveError(error);
      return;
    }
    haptics.play('success');
    database.drafts
      .delete(getDraftKey(visit.child.id, visit.replaced?.id ?? null))
      .catch(ignoreWriteError);
    router.replace(`/results/${visit.draft.id}`);
  }

  return {
    form,
    step,
    setStep,
    preferences,
    setPreferences(nextPreferences) {
      setPreferences(nextPreferences);
      database.drafts.set(MUAC_PREFERENCES_KEY, nextPreferences).catch(ignoreWriteError);
    },
    getTakenAt: () => getTakenAt(visit, database.clock.now()),
    isSaving,
    save,
  };
}
