import * as z from 'zod';

import type { GrowthStandards } from '@domain/growth-standards';
import { calculateZScores } from '@domain/z-scores';

import { allowEmpty, createKeywordCell, createNumberCell } from '../tables/cells';
import { type CsvRow, formatCsv } from '../tables/format-csv';
import { readTable } from '../tables/read-table';

/** The ranges are wide, because WHO's method scores an implausible measurement and then flags it. */
const surveyRowSchema = z.object({
  sex: allowEmpty(createKeywordCell({ F: 'F', M: 'M', female: 'F', male: 'M' })),
  age_days: allowEmpty(
    createNumberCell({ min: -50_000, max: 50_000 }).refine(Number.isInteger, 'must be whole days'),
  ),
  weight_kg: allowEmpty(createNumberCell({ min: 0.1, max: 999.9 })),
  height_cm: allowEmpty(createNumberCell({ min: 0.1, max: 999.9 })),
  position: allowEmpty(createKeywordCell({ lying: 'lying', standing: 'standing' })),
  oedema: allowEmpty(
    createKeywordCell({ true: true, false: false, yes: true, no: false, y: true, n: false }),
  ),
});

function scoreRow(row: z.output<typeof surveyRowSchema>, standards: GrowthStandards): CsvRow {
  if (row.sex === null || row.age_days === null) return [null, null, null];
  const { weightForAge, heightForAge, weightForHeight } = calculateZScores(
    {
      sex: row.sex,
      ageDays: row.age_days,
      weightKg: row.weight_kg,
      heightCm: row.height_cm,
      position: row.position ?? undefined,
      oedema: row.oedema ?? false,
    },
    standards,
  );
  return [weightForAge, heightForAge, weightForHeight].map((score) => score?.value ?? null);
}

/** Returns a CSV with the z-scores of each row of the survey, empty where there is no score. */
export async function scoreSurvey(surveyPath: string, standards: GrowthStandards): Promise<string> {
  const { rows } = await readTable(surveyPath, { rowSchema: surveyRowSchema });
  return formatCsv([['waz', 'haz', 'whz'], ...rows.map((row) => scoreRow(row.values, standards))]);
}
