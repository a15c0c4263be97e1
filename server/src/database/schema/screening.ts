import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  CARE_EXIT_REASONS,
  DANGER_SIGNS,
  MISSING_MUAC_REASONS,
  MUAC_SOURCES,
  NUTRITION_STATUSES,
  REFERRAL_OUTCOMES,
  REFERRAL_REASONS,
  SEXES,
  SMS_DROP_REASONS,
  SMS_STATES,
  URGENCIES,
} from '@domain/records';

import { bytea, isoTimestamp } from '../column-types';
import { syncColumns } from './sync';
import { centres, teams, villages } from './teams';

/** `workerId` always equals `ownerId`. */
export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey(),
    workerId: uuid().notNull(),
    householdId: uuid().notNull(),
    villageId: uuid()
      .notNull()
      .references(() => villages.id),
    name: text().notNull(),
    nameAudioPath: text(),
    sex: text({ enum: SEXES }).notNull(),
    birthDate: date().notNull(),
    ageEstimated: boolean().notNull(),
    caregiverName: text().notNull(),
    caregiverNameAudioPath: text(),
    caregiverPhone: text(),
    caregiverLanguage: text().notNull(),
    consentAt: isoTimestamp(),
    photoPath: text(),
    careExitReason: text({ enum: CARE_EXIT_REASONS }),
    deleted: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...syncColumns,
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    index('children_deleted_index')
      .on(table.ownerId)
      .where(sql`${table.deleted}`),
    index('children_in_care_index')
      .on(table.ownerId)
      .where(sql`not ${table.deleted} and ${table.careExitReason} is null`),
  ],
);

const childId = uuid()
  .notNull()
  .references(() => children.id);

/** `workerId` is the author, and `ownerId` follows the child. */
export const assessments = pgTable(
  'assessments',
  {
    id: uuid().primaryKey(),
    childId,
    workerId: uuid().notNull(),
    replacesId: uuid(),
    takenAt: isoTimestamp().notNull(),
    ageMonths: smallint().notNull(),
    muacMm: smallint(),
    missingMuacReason: text({ enum: MISSING_MUAC_REASONS }),
    muacSource: text({ enum: MUAC_SOURCES }).notNull(),
    ocrConfidence: doublePrecision(),
    oedema: boolean().notNull(),
    dangerSigns: text({ enum: DANGER_SIGNS }).array().notNull(),
    weightKg: doublePrecision(),
    heightCm: doublePrecision(),
    status: text({ enum: NUTRITION_STATUSES }),
    referralReasons: text({ enum: REFERRAL_REASONS }).array().notNull(),
    nextVisit: date().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...syncColumns,
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    index().on(table.childId, table.takenAt),
    index().on(table.workerId, table.takenAt),
    index()
      .on(table.replacesId)
      .where(sql`${table.replacesId} is not null`),
    index('assessments_correction_index')
      .on(table.ownerId)
      .where(sql`${table.replacesId} is not null`),
  ],
);

/** `workerId` is the author, and `ownerId` follows the child. */
export const referrals = pgTable(
  'referrals',
  {
    id: uuid().primaryKey(),
    childId,
    assessmentId: uuid()
      .notNull()
      .references(() => assessments.id),
    workerId: uuid().notNull(),
    centreId: uuid().references(() => centres.id),
    urgency: text({ enum: URGENCIES }).notNull(),
    outcome: text({ enum: REFERRAL_OUTCOMES }),
    smsState: text({ enum: SMS_STATES }).notNull(),
    reminderSmsState: text({ enum: SMS_STATES }),
    smsDropReason: text({ enum: SMS_DROP_REASONS }),
    createdAt: isoTimestamp().notNull(),
    dueBy: date().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...syncColumns,
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    index().on(table.childId),
    index().on(table.dueBy),
  ],
);

/** An index of the children whom the dashboard must examine: see `refreshCaseCandidates`. */
export const caseCandidates = pgTable(
  'case_candidates',
  {
    childId,
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    /** Earlier assessments do not affect the case. */
    since: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.childId] })],
);

/** Tells a former owner's phones to drop a child, and authorises their late uploads for it. */
export const childRemovals = pgTable('child_removals', { childId, ...syncColumns }, (table) => [
  primaryKey({ columns: [table.ownerId, table.childId] }),
]);

/** Photos and recorded names. Access follows the child. */
export const attachments = pgTable(
  'attachments',
  { childId, path: text().notNull(), content: bytea().notNull() },
  (table) => [primaryKey({ columns: [table.childId, table.path] })],
);
