import { json, pgTable, text } from 'drizzle-orm/pg-core';

import type { GrowthStandards } from '@domain/growth-standards';

/** Holds at most one row: see `saveGrowthStandards`. */
export const growthStandards = pgTable('growth_standards', {
  version: text().primaryKey(),
  document: json().$type<GrowthStandards>().notNull(),
});
