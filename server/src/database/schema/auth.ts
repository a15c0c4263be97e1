import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../column-types';
import { workers } from './teams';

const workerId = uuid()
  .notNull()
  .references(() => workers.id);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    codeHash: text().primaryKey(),
    workerId,
    expiresAt: isoTimestamp().notNull(),
    /** The installation that redeemed the code, and alone may repeat the request. */
    installationId: text(),
  },
  (table) => [index().on(table.workerId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    workerId,
    installationId: text().notNull(),
    /** Set until the token's first use proves that the phone received it. */
    codeHash: text().references(() => signInCodes.codeHash, { onDelete: 'set null' }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('sessions_installation_unique').on(table.workerId, table.installationId),
    index().on(table.codeHash),
  ],
);

/** One row for each client address and each installation with a recent sign-in attempt. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    clientKey: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
