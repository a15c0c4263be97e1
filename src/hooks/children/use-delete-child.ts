import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ChildForm } from './use-child-form';
import { useWorkerSession } from '../session/use-worker-session';
import { useNotice } from '../voice/use-notice';

export function useDeleteChild(
  form: ChildForm,
  onDeleted: () => void,
): UseMutationResult<void, unknown, void> {
  const { database } = useWorkerSession();
  const { showNotice, showSaveError } = useNotice();
  return useMutation({
    async mutationFn() {
      await database.children.delete(form.draft.childId);
      await form.discardDraft();
    },
    networkMode: 'always',
    onError: showSaveError,
    onSuccess() {
      showNotice('children.voice.deleted', 'delete');
      onDeleted();
    },
  });
}
