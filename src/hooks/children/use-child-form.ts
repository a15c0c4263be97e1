import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ChildDraft } from '@/services/children/child-draft';
import {
  type ChildFormErrorKey,
  type ChildFormField,
  type ChildFormValues,
  createChildFormSchema,
  listChangedFields,
} from '@/services/children/child-form';

import type { ChildFormSource } from './use-child-form-source';
import { useToday } from '../records/use-today';
import { useNotice } from '../voice/use-notice';

export interface ChildForm {
  source: ChildFormSource;
  methods: UseFormReturn<ChildFormValues>;
  draft: ChildDraft;
  changedFields: ChildFormField[];
  isDirty: boolean;
  showStep(step: ChildFormField | null): void;
  /** Resolves to false after showing and speaking the first error among `fields`. */
  validateFields(fields: ChildFormField[]): Promise<boolean>;
  storeDraft(options?: Pick<ChildDraft, 'isTakingPhoto'>): Promise<void>;
  /** Deletes the stored draft and stops storing it. */
  discardDraft(): Promise<void>;
}

/** The state of the add and edit forms, which is stored as a draft on every change. */
export function useChildForm(source: ChildFormSource): ChildForm {
  const { database } = useWorkerSession();
  const { haptics } = useServices();
  const voice = useVoice();
  const { showSaveError } = useNotice();
  const schema = createChildFormSchema(useToday(), source.country, source.mode === 'add');
  const methods = useForm<ChildFormValues>({
    defaultValues: source.draft.values,
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const values = useWatch({ control: methods.control }) as ChildFormValues;
  const [step, showStep] = useState(source.draft.step);
  const draft = { ...source.draft, values, step, isTakingPhoto: false };
  const changedFields = listChangedFields(values, draft.initialValues);

  const isDiscarded = useRef(false);
  const hasReportedWriteError = useRef(false);

  async function storeDraft({ isTakingPhoto = false } = {}): Promise<void> {
    if (isDiscarded.current) return;
    const currentValues = methods.getValues();
    const hasChanges = listChangedFields(currentValues, draft.initialValues).length > 0;
    try {
      await (hasChanges || isTakingPhoto
        ? database.silentValues.set(source.draftKey, {
            ...draft,
            values: currentValues,
            isTakingPhoto,
          })
        : database.silentValues.delete(source.draftKey));
    } catch (error) {
      // One notice is enough: the write is repeated on every keystroke.
      if (!hasReportedWriteError.current) showSaveError(error);
      hasReportedWriteError.current = true;
    }
  }

  const storeCurrentDraft = useEffectEvent(storeDraft);
  useEffect(() => {
    void storeCurrentDraft();
  }, [values, step]);

  return {
    source,
    methods,
    draft,
    changedFields,
    isDirty: changedFields.length > 0,
    showStep,
    storeDraft,
    async validateFields(fields) {
      await methods.trigger(fields);
      for (const field of fields) {
        const { error } = methods.getFieldState(field);
        if (!error) continue;
        showStep(field);
        haptics.play('error');
        voice.speakNotice(error.message as ChildFormErrorKey);
        return false;
      }
      return true;
    },
    async discardDraft() {
      isDiscarded.current = true;
      await database.silentValues.delete(source.draftKey).catch(showSaveError);
    },
  };
}
