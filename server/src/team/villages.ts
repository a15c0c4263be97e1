import { eq } from 'drizzle-orm';

import type { Village } from '@domain/team';

import type { Queryable } from '../database/database';
import { villages } from '../database/schema/teams';

/** In order of name. */
export function listVillages(database: Queryable, teamId: string): Promise<Village[]> {
  return database.select().from(villages).where(eq(villages.teamId, teamId)).orderBy(villages.name);
}
