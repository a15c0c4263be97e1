import type { Child } from '@domain/records';
import type { Village, Worker } from '@domain/team';

import {
  type ChildFormField,
  type ChildFormValues,
  createEmptyValues,
  toFormValues,
} from './child-form';
import { defineValueKey, type ValueKey } from '../database/value-store';

/** An unfinished form. It is stored on every change, so that it outlives a lock or a restart. */
export interface ChildDraft {
  /** Chosen when the form opens, so that a repeated save writes the same record. */
  childId: string;
  householdId: string;
  initialValues: ChildFormValues;
  values: ChildFormValues;
  /** The question on screen. Null is the overview of the edit form. */
  step: ChildFormField | null;
  /** Set while the system camera is open, during which Android may terminate the app. */
  isTakingPhoto?: boolean;
}

/** `subjectId` is the child being edited, or the sibling of the child being added. */
export function getChildDraftKey(mode: 'add' | 'edit', subjectId = ''): ValueKey<ChildDraft> {
  return defineValueKey(`childDraft:${mode}:${subjectId}`);
}

/** A worker with no assigned village serves all of them. */
export function listWorkerVillages(villages: Village[], worker: Worker): Village[] {
  const assignedVillages = villages.filter(({ id }) => worker.villageIds.includes(id));
  return assignedVillages.length > 0 ? assignedVillages : villages;
}

export function createDraft(
  child: Pick<Child, 'id' | 'householdId'>,
  values: ChildFormValues,
  step: ChildFormField | null,
): ChildDraft {
  return { childId: child.id, householdId: child.householdId, initialValues: values, values, step };
}

/** `caregiverRecording` is a copy under a new path, since an attachment belongs to one child. */
export function createSiblingValues(
  sibling: Child,
  country: string,
  caregiverRecording: ChildFormValues['caregiver']['recording'],
): ChildFormValues {
  return {
    ...createEmptyValues(sibling.caregiverLanguage, sibling.villageId),
    caregiver: { text: sibling.caregiverName, recording: caregiverRecording },
    phone: toFormValues(sibling, country).phone,
  };
}

/** The questions for a new child, without those that `initialValues` already answers. */
export function listRegistrationSteps(
  initialValues: ChildFormValues,
  hasPhone: boolean,
): ChildFormField[] {
  const { caregiver, phone, villageId } = initialValues;
  const isCaregiverKnown = caregiver.text !== '' || caregiver.recording !== null;
  const isPhoneKnown = phone !== '';
  const steps: (ChildFormField | false)[] = [
    'photo',
    'name',
    'sex',
    'birth',
    !isCaregiverKnown && 'caregiver',
    !isPhoneKnown && 'phone',
    !isPhoneKnown && hasPhone && 'language',
    villageId === null && 'villageId',
    'consentAt',
  ];
  return steps.filter((step) => step !== false);
}
