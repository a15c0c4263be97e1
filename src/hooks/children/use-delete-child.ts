import type { ChildForm } from './use-child-form';
import { useLocalMutation } from '../records/use-local-mutation';
import { useNotice } from '../voice/use-notice';

/** Returns a function that deletes the child being edited, with its draft. */
export function useDeleteChild(form: ChildForm, onDeleted: () => void): () => void {
  const { showNotice } = useNotice();
  const { mutate } = useLocalMutation(async (database, childId: string) => {
    await database.children.delete(childId);
    await form.discardDraft();
    showNotice('children.voice.deleted', 'delete');
    onDeleted();
  });
  return () => mutate(form.draft.childId);
}
