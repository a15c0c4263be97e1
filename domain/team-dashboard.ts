import * as z from 'zod';

import { certificationSchema } from './certification';
import {
  e164PhoneSchema,
  idSchema,
  languageCodeSchema,
  nameSchema,
  slugSchema,
  timestampSchema,
} from './fields';
import { assessmentSchema, childSchema, referralSchema, signOffSchema } from './records';
import { workerSchema } from './team';

/** Measurement quality covers this many of a worker's latest readings. */
export const QUALITY_READING_COUNT = 200;

const unresolvedReferralSchema = z
  .object({
    child: childSchema,
    referral: referralSchema.pick({ id: true, urgency: true, createdAt: true }),
    state: z.enum(['open', 'missed']),
  })
  .meta({ id: 'UnresolvedReferral' });

const unreferredChildSchema = z
  .object({ child: childSchema, assessment: assessmentSchema })
  .meta({ id: 'UnreferredChild' });

/** Deleted children count nowhere. Children who left care count only as past assessments. */
const workerSummarySchema = z
  .object({
    worker: workerSchema,
    deactivatedAt: timestampSchema.nullable(),
    /** Accurate to the hour. */
    lastSyncAt: timestampSchema.nullable(),
    /** The phones that are signed in. */
    sessionCount: z.int(),
    childCount: z.int(),
    /** In the current calendar month of the team's time zone. */
    monthAssessmentCount: z.int(),
    /** Urgent ones first, then the oldest. */
    unresolvedReferrals: z.array(unresolvedReferralSchema),
    /** Children who need an urgent referral and have none, the longest waiting first. */
    unreferredChildren: z.array(unreferredChildSchema),
    /** Only the modules that the worker has started. */
    modules: z.array(
      z.object({ moduleId: slugSchema, lessonsDoneCount: z.int(), bestScore: z.int().nullable() }),
    ),
    /** The latest sign-off of each skill. */
    signOffs: z.array(signOffSchema),
    certification: certificationSchema,
    /** Indexed by final digit: see `calculateDigitPreference`. */
    finalDigitCounts: z.array(z.int()).length(10),
    /** How many of those readings came from the camera. */
    cameraReadingCount: z.int(),
  })
  .meta({ id: 'WorkerSummary' });

/** `workers` holds every member of the team except the caller, in order of name. */
export const teamDashboardSchema = z
  .object({ serverTime: timestampSchema, workers: z.array(workerSummarySchema) })
  .meta({ id: 'TeamDashboard' });

export const newWorkerSchema = z
  .object({
    /** Chosen by the phone, so that repeating the request adds one worker. */
    id: idSchema,
    name: nameSchema.trim().min(1),
    phone: e164PhoneSchema.nullable(),
    language: languageCodeSchema,
    villageIds: z.array(idSchema).max(1000),
  })
  .meta({ id: 'NewWorker' });

export type UnresolvedReferral = z.infer<typeof unresolvedReferralSchema>;
export type UnreferredChild = z.infer<typeof unreferredChildSchema>;
export type WorkerSummary = z.infer<typeof workerSummarySchema>;
export type TeamDashboard = z.infer<typeof teamDashboardSchema>;
export type NewWorker = z.infer<typeof newWorkerSchema>;

/** The dashboard's "open red referrals": every urgent one that is open or missed. */
export function countUrgentReferrals({ unresolvedReferrals }: WorkerSummary): number {
  return unresolvedReferrals.filter(({ referral }) => referral.urgency === 'urgent').length;
}
