import { useEffect, useState } from 'react';

import { useWorkerSession } from '@/providers/worker-session-provider';
import { getDraftKey, type AssessmentStep } from '@/services/assessment/assessment-draft';
import { assessmentFormSchema } from '@/services/assessment/assessment-form';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import { createAssessment, getTakenAt } from '@/services/assessment/create-assessment';
import { MUAC_PREFERENCES_KEY, type MuacPreferences } from '@/services/assessment/muac-preferences';
import type { CalendarDate } from '@domain/calendar-date';
import type { Assessment } from '@domain/records';
import { getVisitDate } from '@domain/visit-result';

import { useAssessmentForm, type AssessmentForm } from './use-assessment-form';

export interface AssessmentFlow {
  form: AssessmentForm;
  step: AssessmentStep;
  setStep(step: AssessmentStep): void;
  preferences: MuacPreferences;
  setPreferences(preferences: MuacPreferences): void;
  getVisitDate(): CalendarDate;
  /** Returns what Save would store now, or null while the answers are invalid. */
  previewAssessment(): Assessment | null;
}

/** A draft or preference that cannot be written stays in memory; only Save reports a failure. */
const ignoreWriteError = (): void => undefined;

/** Holds the answers of one assessment, and stores them as a draft whenever they change. */
export function useAssessmentFlow(subject: AssessmentSubject): AssessmentFlow {
  const { worker, database } = useWorkerSession();
  const form = useAssessmentForm(subject.draft.answers);
  const [step, setStep] = useState(subject.draft.step);
  const [preferences, setPreferences] = useState(subject.preferences);

  useEffect(() => {
    const draftKey = getDraftKey(subject.child.id, subject.replaced?.id ?? null);
    function storeDraft(): void {
      const editedAt = database.clock.now().toISOString();
      const draft = { id: subject.draft.id, editedAt, step, answers: form.getValues() };
      database.silentValues.set(draftKey, draft).catch(ignoreWriteError);
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [database, form, step, subject]);

  return {
    form,
    step,
    setStep,
    preferences,
    setPreferences(nextPreferences) {
      setPreferences(nextPreferences);
      database.silentValues.set(MUAC_PREFERENCES_KEY, nextPreferences).catch(ignoreWriteError);
    },
    getVisitDate: () =>
      getVisitDate(getTakenAt(subject, database.clock.now()), database.clock.getToday()),
    previewAssessment() {
      const answers = assessmentFormSchema.safeParse(form.getValues()).data;
      if (!answers) return null;
      const now = database.clock.now();
      return {
        ...createAssessment(subject, answers, worker.id, now),
        updatedAt: now.toISOString(),
      };
    },
  };
}
