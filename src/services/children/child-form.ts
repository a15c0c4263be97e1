import * as z from 'zod';

import type { TranslationKey } from '@/locales';
import type { CalendarDate } from '@domain/calendar-date';
import { attachmentPathSchema, calendarDateSchema, idSchema, nameSchema } from '@domain/fields';
import { formatPhoneNumber, normalizePhoneNumber } from '@domain/phone-number';
import { type Child, SEXES } from '@domain/records';

/** Validation messages are translation keys, so that they can be both shown and spoken. */
const ERRORS = {
  name: 'children.voice.errors.nameMissing',
  sex: 'children.voice.errors.sexMissing',
  age: 'children.voice.errors.ageMissing',
  futureBirthDate: 'children.voice.errors.birthDateInFuture',
  phone: 'children.voice.phoneInvalid',
  village: 'children.voice.errors.villageMissing',
  consent: 'children.voice.errors.consentMissing',
} as const satisfies Record<string, TranslationKey>;

export type ChildFormErrorKey = (typeof ERRORS)[keyof typeof ERRORS];

/** `base64` is null for an attachment that is already saved with the child. */
const attachmentSchema = z.object({ path: attachmentPathSchema, base64: z.string().nullable() });

const personNameSchema = z
  .object({ text: nameSchema, recording: attachmentSchema.nullable() })
  .refine(({ text, recording }) => text.trim() !== '' || recording !== null, ERRORS.name);

const birthSchema = z.object({ date: calendarDateSchema, isEstimated: z.boolean() });

const childFormSchema = z.object({
  photo: attachmentSchema.nullable(),
  name: personNameSchema,
  sex: z.enum(SEXES).nullable().refine(Boolean, ERRORS.sex),
  birth: birthSchema.nullable().refine(Boolean, ERRORS.age),
  caregiver: personNameSchema,
  /** As typed; empty for no phone. */
  phone: z.string(),
  language: z.string(),
  villageId: idSchema.nullable().refine(Boolean, ERRORS.village),
  consentAt: z.string().nullable(),
});

export type ChildFormValues = z.infer<typeof childFormSchema>;
export type ChildFormField = keyof ChildFormValues;
export type FormAttachment = z.infer<typeof attachmentSchema>;
export type PersonName = z.infer<typeof personNameSchema>;

/** Only a new child requires consent: a stored child whose `consentAt` is null can be edited. */
export function createChildFormSchema(
  today: CalendarDate,
  country: string,
  isConsentRequired: boolean,
): typeof childFormSchema {
  const { birth, phone, consentAt } = childFormSchema.shape;
  return childFormSchema.extend({
    birth: birth.refine((value) => value === null || value.date <= today, ERRORS.futureBirthDate),
    phone: phone.refine((text) => text === '' || normalizePhoneNumber(text, country), ERRORS.phone),
    consentAt: isConsentRequired ? consentAt.refine(Boolean, ERRORS.consent) : consentAt,
  });
}

export function createEmptyValues(language: string, villageId: string | null): ChildFormValues {
  return {
    photo: null,
    name: { text: '', recording: null },
    sex: null,
    birth: null,
    caregiver: { text: '', recording: null },
    phone: '',
    language,
    villageId,
    consentAt: null,
  };
}

function toSavedAttachment(path: string | null): FormAttachment | null {
  return path === null ? null : { path, base64: null };
}

export function toFormValues(child: Child, country: string): ChildFormValues {
  return {
    photo: toSavedAttachment(child.photoPath),
    name: { text: child.name, recording: toSavedAttachment(child.nameAudioPath) },
    sex: child.sex,
    birth: { date: child.birthDate, isEstimated: child.ageEstimated },
    caregiver: {
      text: child.caregiverName,
      recording: toSavedAttachment(child.caregiverNameAudioPath),
    },
    phone: formatPhoneNumber(child.caregiverPhone ?? '', country).replace(/[^\d+]/g, ''),
    language: child.caregiverLanguage,
    villageId: child.villageId,
    consentAt: child.consentAt,
  };
}

export function listChangedFields(
  values: ChildFormValues,
  initialValues: ChildFormValues,
): ChildFormField[] {
  return childFormSchema
    .keyof()
    .options.filter(
      (field) => JSON.stringify(values[field]) !== JSON.stringify(initialValues[field]),
    );
}
