import { normalizePhoneNumber } from '@domain/phone-number';
import type { Assessment, Child } from '@domain/records';
import { findRaisedAssessment } from '@domain/visit-result';

import type { ChildDraft } from './child-draft';
import { type ChildFormValues, listChangedFields, toFormValues } from './child-form';
import type { Attachment } from '../database/attachment-repository';
import type { Unstamped } from '../database/record-writer';
import type { WorkerDatabase } from '../database/worker-database';

export interface SaveResult {
  /** The count of other children in the household whose phone number changed. */
  updatedSiblingCount: number;
}

type ChildIdentity = Pick<Child, 'id' | 'workerId' | 'householdId' | 'careExitReason'>;

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** `values` must have passed `createChildFormSchema`. */
function toChild(
  { id, workerId, householdId, careExitReason }: ChildIdentity,
  values: ChildFormValues,
  country: string,
): Unstamped<Child> {
  const { name, sex, birth, caregiver, villageId } = values;
  if (sex === null || birth === null || villageId === null) {
    throw new Error('values.sex, values.birth and values.villageId must be set');
  }
  return {
    id,
    workerId,
    householdId,
    villageId,
    name: collapseWhitespace(name.text),
    nameAudioPath: name.recording?.path ?? null,
    sex,
    birthDate: birth.date,
    ageEstimated: birth.isEstimated,
    caregiverName: collapseWhitespace(caregiver.text),
    caregiverNameAudioPath: caregiver.recording?.path ?? null,
    caregiverPhone: normalizePhoneNumber(values.phone, country),
    caregiverLanguage: values.language,
    consentAt: values.consentAt,
    photoPath: values.photo?.path ?? null,
    careExitReason,
    deleted: false,
  };
}

export function toNewChild(draft: ChildDraft, workerId: string, country: string): Unstamped<Child> {
  const identity = { ...draft, id: draft.childId, workerId, careExitReason: null };
  return toChild(identity, draft.values, country);
}

/** Applies only the fields that the worker changed, so an edit synced meanwhile is kept. */
export function toEditedChild(
  draft: ChildDraft,
  storedChild: Child,
  country: string,
): Unstamped<Child> {
  const changes = listChangedFields(draft.values, draft.initialValues).map((field) => [
    field,
    draft.values[field],
  ]);
  const values = { ...toFormValues(storedChild, country), ...Object.fromEntries(changes) };
  return toChild(storedChild, values, country);
}

function listNewAttachments({ childId, values }: ChildDraft): Attachment[] {
  return [values.photo, values.name.recording, values.caregiver.recording].flatMap((attachment) =>
    attachment?.base64 ? [{ path: attachment.path, base64: attachment.base64, childId }] : [],
  );
}

/** Saves `child` with its attachments. A changed phone number reaches the whole household. */
export async function saveChild(
  database: WorkerDatabase,
  child: Unstamped<Child>,
  draft: ChildDraft,
): Promise<SaveResult> {
  const { caregiverPhone } = child;
  const isPhoneChanged = draft.values.phone !== draft.initialValues.phone;
  const household = isPhoneChanged
    ? await database.children.listByHousehold(child.householdId)
    : [];
  const updatedSiblings = household
    .filter((sibling) => sibling.id !== child.id && sibling.caregiverPhone !== caregiverPhone)
    .map((sibling) => ({ ...sibling, caregiverPhone }));
  await database.attachments.saveWithChildren(
    [child, ...updatedSiblings],
    listNewAttachments(draft),
  );
  return { updatedSiblingCount: updatedSiblings.length };
}

/**
 * Corrects the latest assessment if the saved birth date or sex of `child` makes it more urgent.
 * Returns the correction, or null when there is none.
 */
export async function correctLatestAssessment(
  database: WorkerDatabase,
  child: Unstamped<Child>,
  identity: Pick<Assessment, 'id' | 'workerId'>,
): Promise<Assessment | null> {
  const assessments = await database.assessments.listByChild(child.id);
  const growthStandards = await database.growthStandards.get();
  const today = database.clock.getToday();
  const raised = findRaisedAssessment({ child, assessments, growthStandards }, today);
  return raised && database.assessments.append({ ...raised, ...identity, replacesId: raised.id });
}
