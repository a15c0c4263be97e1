import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { CENTRE_SERVICES, SEASON_CALENDARS, WORKER_ROLES } from '@domain/team';

import { isoTimestamp } from '../column-types';

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  country: text().notNull(),
  timeZone: text().notNull(),
  seasonCalendar: text({ enum: SEASON_CALENDARS }).notNull(),
  /** Counts changes to the team's villages and centres: see `markTeamContentChanged`. */
  contentRevision: integer().notNull().default(0),
});

const teamId = uuid()
  .notNull()
  .references(() => teams.id);

export const workers = pgTable(
  'workers',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId,
    name: text().notNull(),
    role: text({ enum: WORKER_ROLES }).notNull(),
    supervisorId: uuid().references((): AnyPgColumn => workers.id),
    phone: text(),
    language: text().notNull(),
    villageIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    createdAt: isoTimestamp().notNull(),
    deactivatedAt: isoTimestamp(),
    lastSyncAt: isoTimestamp(),
    /** The sync counter: see `incrementRevision`. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [index().on(table.teamId)],
);

export const villages = pgTable(
  'villages',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId,
    name: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [index().on(table.teamId)],
);

/** Names are not unique within a team. Null `services` means unknown. */
export const centres = pgTable(
  'centres',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId,
    name: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    services: text({ enum: CENTRE_SERVICES }).array(),
    phone: text(),
  },
  (table) => [index().on(table.teamId)],
);
