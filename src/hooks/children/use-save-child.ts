import { useRef } from 'react';

import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { type ComparedChild, findLikelyDuplicates } from '@/services/children/find-duplicates';
import {
  correctLatestAssessment,
  saveChild,
  toEditedChild,
  toNewChild,
} from '@/services/children/save-child';
import type { WorkerDatabase } from '@/services/database/worker-database';
import type { Assessment } from '@domain/records';

import type { ChildForm } from './use-child-form';
import { useLocalMutation } from '../records/use-local-mutation';
import { useNotice } from '../voice/use-notice';

interface SaveOptions {
  /** Skips the duplicate check, after the worker has said that this is another child. */
  isConfirmedNew: boolean;
}

interface ChildSaver {
  save(options?: SaveOptions): void;
  isSaving: boolean;
  /** The likely duplicates that stopped the last save. */
  duplicates: ComparedChild[];
  dismissDuplicates(): void;
}

/** Saves a form that has been validated. `onSaved` gets the correction that an edit caused. */
export function useSaveChild(
  form: ChildForm,
  onSaved: (correction: Assessment | null) => void,
): ChildSaver {
  const { worker } = useWorkerSession();
  const { crypto, haptics } = useServices();
  const { showNotice } = useNotice();
  const { draft, source } = form;
  // State would not change until the next render, which a second tap can precede.
  const isSubmitted = useRef(false);

  async function saveUnlessDuplicate(
    database: WorkerDatabase,
    { isConfirmedNew }: SaveOptions,
  ): Promise<ComparedChild[]> {
    const storedChild = await database.children.get(draft.childId);
    if (source.mode === 'edit' && !storedChild) {
      throw new Error(`Child ${draft.childId} was deleted or reassigned during the edit`);
    }
    const child = storedChild
      ? toEditedChild(draft, storedChild, source.country)
      : toNewChild(draft, worker.id, source.country);
    if (!storedChild && !isConfirmedNew) {
      const overviews = await database.children.listOverviews();
      const duplicates = findLikelyDuplicates(
        child,
        overviews.map((overview) => overview.child),
      );
      if (duplicates.length > 0) return duplicates;
    }
    const { updatedSiblingCount } = await saveChild(database, child, draft);
    const affectsResult = form.changedFields.some((field) => field === 'birth' || field === 'sex');
    const identity = { id: crypto.createUuid(), workerId: worker.id };
    const correction = affectsResult
      ? await correctLatestAssessment(database, child, identity)
      : null;
    await form.discardDraft();
    haptics.play('success');
    showNotice(
      updatedSiblingCount > 0 ? 'children.voice.savedForHousehold' : 'children.voice.saved',
      'success',
    );
    onSaved(correction);
    return [];
  }

  const mutation = useLocalMutation(saveUnlessDuplicate);

  return {
    save(options = { isConfirmedNew: false }) {
      if (isSubmitted.current) return;
      isSubmitted.current = true;
      mutation.mutate(options, {
        onSettled(duplicates) {
          isSubmitted.current = duplicates?.length === 0;
        },
      });
    },
    isSaving: mutation.isPending,
    duplicates: mutation.data ?? [],
    dismissDuplicates: mutation.reset,
  };
}
