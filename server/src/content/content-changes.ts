import { eq, sql } from 'drizzle-orm';

import type { GrowthStandards } from '@domain/growth-standards';

import type { Queryable } from '../database/database';
import { growthStandards } from '../database/schema/growth-standards';
import { teams } from '../database/schema/teams';
import { calculateVersion } from '../hashing';

/** Makes the team's phones fetch their content again. Call it after changing villages or centres. */
export async function markTeamContentChanged(database: Queryable, teamId: string): Promise<void> {
  await database
    .update(teams)
    .set({ contentRevision: sql`${teams.contentRevision} + 1` })
    .where(eq(teams.id, teamId));
}

/** Like `markTeamContentChanged`, for what all teams share. */
export async function markAllContentChanged(database: Queryable): Promise<void> {
  await database.update(teams).set({ contentRevision: sql`${teams.contentRevision} + 1` });
}

/** Replaces the growth standards of every team, and returns their version. */
export async function saveGrowthStandards(
  database: Queryable,
  document: GrowthStandards,
): Promise<string> {
  const version = calculateVersion(document);
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${growthStandards} in exclusive mode`);
    await transaction.delete(growthStandards);
    await transaction.insert(growthStandards).values({ version, document });
  });
  return version;
}
