import { describe, expect, it } from 'vitest';

import { readGrowthStandards } from './read-growth-standards';
import { writeGrowthStandardFiles } from '../../test/growth-standard-files';
import { createTemporaryDirectory } from '../../test/temporary-files';

describe('readGrowthStandards', () => {
  it('reads sex 1 as male and sex 2 as female', async () => {
    const { weightForAge } = await readGrowthStandards(await writeGrowthStandardFiles());

    expect([weightForAge.M.m[0], weightForAge.F.m[0]]).toEqual([10, 20]);
  });

  it('keys the length table by tenths of a centimetre', async () => {
    const { weightForLength } = await readGrowthStandards(await writeGrowthStandardFiles());

    expect([weightForLength.F.firstKey, weightForLength.F.m.length]).toEqual([450, 651]);
  });

  it('refuses a table with a missing row', async () => {
    const directory = await writeGrowthStandardFiles((lines) => lines.filter((_, i) => i !== 6));

    await expect(readGrowthStandards(directory)).rejects.toThrow(/sex 1 has a missing.* age 5$/);
  });

  it('refuses a table that was cut short', async () => {
    const directory = await writeGrowthStandardFiles((lines) => lines.slice(0, -1));

    await expect(readGrowthStandards(directory)).rejects.toThrow(/sex 2 has a missing.* age 1826$/);
  });

  it('names a missing file', async () => {
    await expect(readGrowthStandards(await createTemporaryDirectory())).rejects.toThrow(
      'weianthro.txt does not exist',
    );
  });
});
