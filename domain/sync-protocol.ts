import * as z from 'zod';

import { idSchema } from './fields';
import {
  assessmentSchema,
  childSchema,
  moduleProgressSchema,
  quizAttemptSchema,
  referralSchema,
  signOffSchema,
} from './records';

/** Parents precede the records that refer to them; pushes follow this order. */
export const SYNC_ENTITIES = [
  'child',
  'assessment',
  'referral',
  'moduleProgress',
  'quizAttempt',
  'signOff',
] as const;

export type SyncEntity = (typeof SYNC_ENTITIES)[number];

export const RECORD_SCHEMAS = {
  child: childSchema,
  assessment: assessmentSchema,
  referral: referralSchema,
  moduleProgress: moduleProgressSchema,
  quizAttempt: quizAttemptSchema,
  signOff: signOffSchema,
} satisfies Record<SyncEntity, z.ZodType>;

export type SyncRecord<Entity extends SyncEntity> = z.infer<(typeof RECORD_SCHEMAS)[Entity]>;

export const MAX_PUSH_ITEM_COUNT = 200;

/** `record` is validated per item against `RECORD_SCHEMAS`, so one bad item blocks no other. */
export const pushItemSchema = z
  .object({ id: idSchema, entity: z.enum(SYNC_ENTITIES), record: z.unknown() })
  .meta({ id: 'PushItem' });

const PUSH_FAILURE_REASONS = ['invalid', 'forbidden', 'missingParent'] as const;

export const pushResultSchema = z
  .object({
    /** The SyncItem's id, which changes with each edit of the record. */
    id: idSchema,
    status: z.enum(['applied', 'superseded', 'retry', 'rejected']),
    /** Present for `retry` and `rejected`. */
    reason: z.enum(PUSH_FAILURE_REASONS).optional(),
    /** Names the field or parent at fault, never its value. */
    detail: z.string().optional(),
  })
  .meta({ id: 'PushResult' });

export type PushItem = z.infer<typeof pushItemSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
