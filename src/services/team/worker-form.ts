import * as z from 'zod';

import type { TranslationKey } from '@/locales';
import { normalizePhoneNumber } from '@domain/phone-number';
import type { Worker } from '@domain/team';
import { type NewWorker, newWorkerSchema } from '@domain/team-dashboard';

import type { TeamApi } from '../api/team-api';
import { defineValueKey } from '../database/value-store';

/** Validation messages are translation keys, so that they can be both shown and spoken. */
const ERRORS = {
  name: 'team.voice.nameMissing',
  phone: 'team.voice.phoneInvalid',
} as const satisfies Record<string, TranslationKey>;

export type WorkerFormErrorKey = (typeof ERRORS)[keyof typeof ERRORS];

/** `phone` is as typed, and empty for no phone. */
export type WorkerFormValues = Omit<NewWorker, 'phone'> & { phone: string };

export const WORKER_DRAFT_KEY = defineValueKey<WorkerFormValues>('newWorkerDraft');

export function createWorkerFormSchema(country: string): z.ZodType<NewWorker, WorkerFormValues> {
  return newWorkerSchema.extend({
    name: z.string().trim().min(1, ERRORS.name).pipe(newWorkerSchema.shape.name),
    phone: z
      .string()
      .trim()
      .refine((text) => text === '' || normalizePhoneNumber(text, country), ERRORS.phone)
      .transform((text) => normalizePhoneNumber(text, country)),
  });
}

/**
 * A draft keeps its id, so a retry adds one worker. If a reply was lost and the draft was then
 * rewritten for someone else, the id already belongs to the first person and a new one is needed.
 */
export async function enrolWorker(
  api: Pick<TeamApi, 'addWorker'>,
  newWorker: NewWorker,
  crypto: { createUuid(): string },
): Promise<Worker> {
  const worker = await api.addWorker(newWorker);
  if (worker.name === newWorker.name) return worker;
  return api.addWorker({ ...newWorker, id: crypto.createUuid() });
}
