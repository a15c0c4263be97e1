import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnapshotQuery } from '@/hooks/records/use-snapshot-query';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ProgrammeContent } from '@/services/api/api-types';
import {
  type ChildDraft,
  createDraft,
  createSiblingValues,
  getChildDraftKey,
  listWorkerVillages,
} from '@/services/children/child-draft';
import { createEmptyValues, toFormValues } from '@/services/children/child-form';
import type { ValueKey } from '@/services/database/value-store';
import type { Village } from '@domain/team';

import { useLoadAttachment } from './use-attachment';

export interface ChildFormSource {
  mode: 'add' | 'edit';
  draftKey: ValueKey<ChildDraft>;
  draft: ChildDraft;
  /** True when `draft` was stored by a form that was never finished. */
  isResumed: boolean;
  villages: Village[];
  country: string;
}

/**
 * Loads what a form starts from, once. `subjectId` is the child to edit, or the sibling of the
 * child to add. The data is null if that child does not exist.
 */
export function useChildFormSource(
  mode: ChildFormSource['mode'],
  subjectId: string | undefined,
  content: ProgrammeContent,
): UseQueryResult<ChildFormSource | null> {
  const { database, worker } = useWorkerSession();
  const { crypto } = useServices();
  const { i18n } = useTranslation();
  const loadAttachment = useLoadAttachment();
  const draftKey = getChildDraftKey(mode, subjectId);
  const { country } = content.team;
  const villages = listWorkerVillages(content.villages, worker);

  /** A draft can outlive its save, and the next child's answers would then overwrite that child. */
  async function readUnsavedDraft(): Promise<ChildDraft | null> {
    const draft = await database.silentValues.get(draftKey);
    const isSaved = mode === 'add' && draft && (await database.children.get(draft.childId));
    return isSaved ? null : draft;
  }

  async function createInitialDraft(): Promise<ChildDraft | null> {
    const id = crypto.createUuid();
    if (subjectId === undefined) {
      const onlyVillageId = villages.length === 1 ? villages[0]!.id : null;
      const values = createEmptyValues(i18n.language, onlyVillageId);
      return createDraft({ id, householdId: crypto.createUuid() }, values, 'photo');
    }
    const subject = await database.children.get(subjectId);
    if (!subject) return null;
    if (mode === 'edit') return createDraft(subject, toFormValues(subject, country), null);

    const { caregiverNameAudioPath, householdId } = subject;
    const base64 =
      caregiverNameAudioPath && (await loadAttachment(subjectId, caregiverNameAudioPath));
    const recording = base64 ? { path: `${crypto.createUuid()}.aac`, base64 } : null;
    const values = createSiblingValues(subject, country, recording);
    return createDraft({ id, householdId }, values, 'photo');
  }

  return useSnapshotQuery([draftKey.name], async () => {
    const storedDraft = await readUnsavedDraft();
    const draft = storedDraft ?? (await createInitialDraft());
    return draft && { mode, draftKey, draft, isResumed: storedDraft !== null, villages, country };
  });
}
