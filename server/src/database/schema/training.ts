import { date, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { PRACTICAL_SKILLS } from '@domain/records';

import { isoTimestamp } from '../column-types';
import { syncColumns } from './sync';
import { workers } from './teams';

// In each of these tables `workerId` equals `ownerId`.

export const moduleProgress = pgTable(
  'module_progress',
  {
    id: text().primaryKey(),
    workerId: uuid().notNull(),
    moduleId: text().notNull(),
    lessonsDone: text().array().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...syncColumns,
  },
  (table) => [index().on(table.ownerId, table.revision)],
);

export const quizAttempts = pgTable(
  'quiz_attempts',
  {
    id: uuid().primaryKey(),
    workerId: uuid().notNull(),
    moduleId: text().notNull(),
    moduleVersion: smallint().notNull(),
    answers: smallint().array().notNull(),
    score: smallint().notNull(),
    takenAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...syncColumns,
  },
  (table) => [index().on(table.ownerId, table.revision)],
);

export const signOffs = pgTable(
  'sign_offs',
  {
    id: uuid().primaryKey(),
    workerId: uuid().notNull(),
    supervisorId: uuid()
      .notNull()
      .references(() => workers.id),
    skill: text({ enum: PRACTICAL_SKILLS }).notNull(),
    date: date().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...syncColumns,
  },
  (table) => [index().on(table.ownerId, table.revision)],
);

/** Append-only: a renewal adds a row. */
export const awards = pgTable(
  'awards',
  {
    workerId: uuid()
      .notNull()
      .references(() => workers.id),
    awardedAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.workerId, table.awardedAt] })],
);
