import * as z from 'zod';

import {
  attachmentPathSchema,
  calendarDateSchema,
  e164PhoneSchema,
  heightCmSchema,
  idSchema,
  languageCodeSchema,
  muacMmSchema,
  nameSchema,
  slugSchema,
  timestampSchema,
  weightKgSchema,
} from './fields';

export const SEXES = ['F', 'M'] as const;
export const CARE_EXIT_REASONS = ['moved', 'died', 'agedOut'] as const;
export const NUTRITION_STATUSES = ['green', 'yellow', 'red'] as const;
export const MUAC_SOURCES = ['camera', 'manual'] as const;
export const MISSING_MUAC_REASONS = ['tooThin', 'cannotMeasure'] as const;
export const DANGER_SIGNS = [
  'convulsions',
  'cannotFeed',
  'vomitsEverything',
  'unusuallySleepy',
] as const;
/** In descending order of severity. */
export const REFERRAL_REASONS = [
  'dangerSign',
  'oedema',
  'tooThin',
  'severeMuac',
  'severeWasting',
  'moderateMuac',
  'moderateWasting',
  'severeUnderweight',
  'outsideAgeRange',
  'cannotMeasure',
] as const;
export const URGENCIES = ['urgent', 'routine'] as const;
export const REFERRAL_OUTCOMES = ['attended', 'missed'] as const;
export const SMS_STATES = ['queued', 'sent', 'delivered', 'failed', 'noPhone'] as const;
/** Why the server stopped trying to send a message. */
export const SMS_DROP_REASONS = ['expired', 'refused', 'undelivered', 'cancelled'] as const;
export const PRACTICAL_SKILLS = ['muacTechnique', 'oedemaCheck', 'referral'] as const;

export type Sex = (typeof SEXES)[number];
export type CareExitReason = (typeof CARE_EXIT_REASONS)[number];
export type NutritionStatus = (typeof NUTRITION_STATUSES)[number];
export type MissingMuacReason = (typeof MISSING_MUAC_REASONS)[number];
export type DangerSign = (typeof DANGER_SIGNS)[number];
export type ReferralReason = (typeof REFERRAL_REASONS)[number];
export type Urgency = (typeof URGENCIES)[number];
export type SmsState = (typeof SMS_STATES)[number];
export type PracticalSkill = (typeof PRACTICAL_SKILLS)[number];

export const childSchema = z
  .object({
    id: idSchema,
    /** The current owner. Only a supervisor's reassignment changes it. */
    workerId: idSchema,
    householdId: idSchema,
    villageId: idSchema,
    /** Empty when the name was recorded instead of typed; likewise `caregiverName`. */
    name: nameSchema,
    nameAudioPath: attachmentPathSchema.nullable(),
    sex: z.enum(SEXES),
    birthDate: calendarDateSchema,
    ageEstimated: z.boolean(),
    caregiverName: nameSchema,
    caregiverNameAudioPath: attachmentPathSchema.nullable(),
    caregiverPhone: e164PhoneSchema.nullable(),
    caregiverLanguage: languageCodeSchema,
    consentAt: timestampSchema.nullable(),
    photoPath: attachmentPathSchema.nullable(),
    careExitReason: z.enum(CARE_EXIT_REASONS).nullable(),
    deleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Child' });

/** Append-only. `status`, `referralReasons` and `nextVisit` are the result that the worker saw. */
export const assessmentSchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    /** The author, who may no longer own the child. */
    workerId: idSchema,
    /** The assessment that this one corrects. A correction keeps the original's `takenAt`. */
    replacesId: idSchema.nullable(),
    takenAt: timestampSchema,
    ageMonths: z.int().min(0).max(32_767),
    muacMm: muacMmSchema.nullable(),
    missingMuacReason: z.enum(MISSING_MUAC_REASONS).nullable(),
    muacSource: z.enum(MUAC_SOURCES),
    ocrConfidence: z.number().min(0).max(1).nullable(),
    oedema: z.boolean(),
    dangerSigns: z.array(z.enum(DANGER_SIGNS)).max(DANGER_SIGNS.length),
    weightKg: weightKgSchema.nullable(),
    heightCm: heightCmSchema.nullable(),
    status: z.enum(NUTRITION_STATUSES).nullable(),
    referralReasons: z.array(z.enum(REFERRAL_REASONS)).max(REFERRAL_REASONS.length),
    nextVisit: calendarDateSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    (assessment) => (assessment.muacMm === null) !== (assessment.missingMuacReason === null),
    {
      path: ['muacMm'],
      error: 'Exactly one of muacMm and missingMuacReason must be set',
    },
  )
  .meta({ id: 'Assessment' });

/** The state is not stored: see `deriveReferralState`. The server owns the three SMS fields. */
export const referralSchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    assessmentId: idSchema,
    workerId: idSchema,
    /** Null when the team lists no centre. */
    centreId: idSchema.nullable(),
    urgency: z.enum(URGENCIES),
    outcome: z.enum(REFERRAL_OUTCOMES).nullable(),
    smsState: z.enum(SMS_STATES),
    /** Null until the missed-referral reminder is queued. */
    reminderSmsState: z.enum(SMS_STATES).nullable(),
    smsDropReason: z.enum(SMS_DROP_REASONS).nullable(),
    createdAt: timestampSchema,
    dueBy: calendarDateSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Referral' });

/** `lessonsDone` merges as a union. The best score and the pass derive from quiz attempts. */
export const moduleProgressSchema = z
  .object({
    /** `<workerId>:<moduleId>`, so that two phones of one worker write the same record. */
    id: z.string().regex(/^[0-9a-f-]{36}:[a-z0-9-]{1,64}$/),
    workerId: idSchema,
    moduleId: slugSchema,
    lessonsDone: z.array(slugSchema).max(100),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ModuleProgress' });

/** Append-only. The server replaces `score` with its own grade of `answers`. */
export const quizAttemptSchema = z
  .object({
    id: idSchema,
    workerId: idSchema,
    moduleId: slugSchema,
    moduleVersion: z.int().min(1).max(32_767),
    answers: z.array(z.int().min(0).max(9)).max(100),
    score: z.int().min(0).max(100),
    takenAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'QuizAttempt' });

/** Append-only. */
export const signOffSchema = z
  .object({
    id: idSchema,
    workerId: idSchema,
    supervisorId: idSchema,
    skill: z.enum(PRACTICAL_SKILLS),
    date: calendarDateSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'PracticalSignOff' });

export type Child = z.infer<typeof childSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;
export type Referral = z.infer<typeof referralSchema>;
export type ModuleProgress = z.infer<typeof moduleProgressSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type PracticalSignOff = z.infer<typeof signOffSchema>;
