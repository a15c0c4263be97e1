import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { importGrowthStandards } from './import-growth-standards';
import { writeGrowthStandardFiles } from '../../test/growth-standard-files';
import { createTestDatabase } from '../../test/test-database';

let database, drop, directory;

beforeEach(async () => {
  ({ database, drop } = await createTestDatabase());
  directory = await writeGrowthStandardFiles();
});
afterEach(() => drop());

describe('importGrowthStandards', () => {
  it('changes nothing when the same tables are imported again', async () => {
    await importGrowthStandards(database, directory);

    expect(await importGrowthStandards(database, directory)).toBe('unchanged');
  });

  it('replaces tables that differ', async () => {
    await importGrowthStandards(database, directory);
    const otherDirectory = await writeGrowthStandardFiles((lines) =>
      lines.map((line) => line.replace(/0\.1$/, '0.2')),
    );

    expect(await importGrowthStandards(database, otherDirectory)).toBe('changed');
  });

  it('saves nothing in a dry run', async () => {
    await importGrowthStandards(database, directory, { isDryRun: true });

    expect(await importGrowthStandards(database, directory)).toBe('added');
  });
});
