import { saveGrowthStandards } from '../content/content-changes';
import type { Queryable } from '../database/database';
import { growthStandards } from '../database/schema/growth-standards';
import { calculateVersion } from '../hashing';
import { readGrowthStandards } from './read-growth-standards';

/** Stores WHO's four tables from `directory` for every team, and returns what that did to them. */
export async function importGrowthStandards(
  database: Queryable,
  directory: string,
  { isDryRun = false } = {},
): Promise<'added' | 'changed' | 'unchanged'> {
  const standards = await readGrowthStandards(directory);
  const [stored] = await database
    .select({ version: growthStandards.version })
    .from(growthStandards);
  if (stored?.version === calculateVersion(standards)) return 'unchanged';
  if (!isDryRun) await saveGrowthStandards(database, standards);
  return stored ? 'changed' : 'added';
}
