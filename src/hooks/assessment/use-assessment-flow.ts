import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { getDraftKey, type AssessmentStep } from '@/services/assessment/assessment-draft';
import type { ValidAnswers } from '@/services/assessment/assessment-form';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import { createAssessment, getTakenAt } from '@/services/assessment/create-assessment';
import { MUAC_PREFERENCES_KEY, type MuacPreferences } from '@/services/assessment/muac-preferences';
import type { CalendarDate } from '@domain/calendar-date';
import { getVisitDate } from '@domain/visit-result';

import { useAssessmentForm, type AssessmentForm } from './use-assessment-form';
import { usePrefetchResult } from './use-result';
import { useCacheSavedAssessment } from './use-saved-assessment';

export interface AssessmentFlow {
  form: AssessmentForm;
  step: AssessmentStep;
  setStep(step: AssessmentStep): void;
  preferences: MuacPreferences;
  setPreferences(preferences: MuacPreferences): void;
  getVisitDate(): CalendarDate;
  isSaving: boolean;
  /** Appends the assessment and opens its result. A failure is spoken and keeps the form. */
  save(answers: ValidAnswers): Promise<void>;
}

/** A draft or preference that cannot be written stays in memory; only Save reports a failure. */
const ignoreWriteError = (): void => undefined;

/** Holds the answers of one assessment, and stores them as a draft whenever they change. */
export function useAssessmentFlow(subject: AssessmentSubject): AssessmentFlow {
  const { worker, database } = useWorkerSession();
  const { haptics } = useServices();
  const { showSaveError } = useNotice();
  const router = useRouter();
  const cacheSavedAssessment = useCacheSavedAssessment();
  const prefetchResult = usePrefetchResult();
  const form = useAssessmentForm(subject.draft.answers);
  const [step, setStep] = useState(subject.draft.step);
  const [preferences, setPreferences] = useState(subject.preferences);
  const [isSaving, setIsSaving] = useState(false);
  // State would not stop a second tap that arrives before the next render.
  const isSavingRef = useRef(false);

  useEffect(() => {
    const draftKey = getDraftKey(subject.child.id, subject.replaced?.id ?? null);
    function storeDraft(): void {
      const editedAt = database.clock.now().toISOString();
      const draft = { id: subject.draft.id, editedAt, step, answers: form.getValues() };
      database.drafts.set(draftKey, draft).catch(ignoreWriteError);
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [database, form, step, subject]);

  async function save(answers: ValidAnswers): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      const fields = createAssessment(subject, answers, worker.id, database.clock.now());
      // The result's reads follow the write in the queue, ahead of the sync and other screens.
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
    database.drafts
      .delete(getDraftKey(subject.child.id, subject.replaced?.id ?? null))
      .catch(ignoreWriteError);
    router.replace(`/results/${subject.draft.id}`);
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
    getVisitDate: () =>
      getVisitDate(getTakenAt(subject, database.clock.now()), database.clock.getToday()),
    isSaving,
    save,
  };
}
