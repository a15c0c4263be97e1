import { join } from 'node:path';

import * as z from 'zod';

import type { GrowthStandards, LmsTable } from '@domain/growth-standards';
import type { Range } from '@domain/limits';
import type { Sex } from '@domain/records';
import { STANDARDS_AGE_RANGE_DAYS } from '@domain/z-scores';

import { createKeywordCell, createNumberCell } from '../tables/cells';
import { InputError } from '../tables/input-error';
import { readTable } from '../tables/read-table';

interface IndicatorFile {
  fileName: string;
  keyHeader: string;
  /** In the file's unit: days or centimetres. */
  keyRange: Range;
  rowsPerUnit: number;
}

const BY_AGE = { keyHeader: 'age', keyRange: STANDARDS_AGE_RANGE_DAYS, rowsPerUnit: 1 };

export const INDICATOR_FILES: Record<keyof GrowthStandards, IndicatorFile> = {
  weightForAge: { fileName: 'weianthro.txt', ...BY_AGE },
  heightForAge: { fileName: 'lenanthro.txt', ...BY_AGE },
  weightForLength: {
    fileName: 'wflanthro.txt',
    keyHeader: 'length',
    keyRange: { min: 45, max: 110 },
    rowsPerUnit: 10,
  },
  weightForHeight: {
    fileName: 'wfhanthro.txt',
    keyHeader: 'height',
    keyRange: { min: 65, max: 120 },
    rowsPerUnit: 10,
  },
};

async function readIndicator(
  directory: string,
  { fileName, keyHeader, keyRange, rowsPerUnit }: IndicatorFile,
): Promise<Record<Sex, LmsTable>> {
  const filePath = join(directory, fileName);
  const { rows } = await readTable(filePath, {
    rowSchema: z.object({
      sex: createKeywordCell({ 1: 'M', 2: 'F' }),
      key: createNumberCell({ min: 0, max: 10_000 }),
      l: createNumberCell({ min: -5, max: 5 }).refine((l) => l !== 0, 'must not be 0'),
      m: createNumberCell({ min: 1, max: 150 }),
      s: createNumberCell({ min: 0.001, max: 1 }),
    }),
    headers: { key: [keyHeader] },
  });
  const firstKey = keyRange.min * rowsPerUnit;
  const rowCount = keyRange.max * rowsPerUnit - firstKey + 1;

  // A table is indexed by position, so a missing or repeated row would shift every later one.
  const buildTable = (sex: Sex): LmsTable => {
    const values = rows
      .map((row) => row.values)
      .filter((row) => row.sex === sex)
      .sort((first, second) => first.key - second.key);
    for (let index = 0; index < rowCount; index++) {
      if (Math.round((values[index]?.key ?? NaN) * rowsPerUnit) === firstKey + index) continue;
      throw new InputError(
        `${filePath} must have exactly one row for each sex and ${keyHeader} from ${keyRange.min} to ${keyRange.max}; sex ${sex === 'M' ? 1 : 2} has a missing or repeated row at ${keyHeader} ${(firstKey + index) / rowsPerUnit}`,
      );
    }
    const listColumn = (name: 'l' | 'm' | 's'): number[] =>
      values.slice(0, rowCount).map((row) => row[name]);
    return { firstKey, l: listColumn('l'), m: listColumn('m'), s: listColumn('s') };
  };
  return { F: buildTable('F'), M: buildTable('M') };
}

/** Reads the four LMS tables of the WHO Child Growth Standards, as WHO publishes them. */
export async function readGrowthStandards(directory: string): Promise<GrowthStandards> {
  return {
    weightForAge: await readIndicator(directory, INDICATOR_FILES.weightForAge),
    heightForAge: await readIndicator(directory, INDICATOR_FILES.heightForAge),
    weightForLength: await readIndicator(directory, INDICATOR_FILES.weightForLength),
    weightForHeight: await readIndicator(directory, INDICATOR_FILES.weightForHeight),
  };
}
