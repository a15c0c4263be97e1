import * as z from 'zod';

import type { Sex } from './records';

/** The Box-Cox power, the median and the coefficient of variation at one age or height. */
export interface LmsParameters {
  l: number;
  m: number;
  s: number;
}

/**
 * Consecutive rows, stored by column so that they compress well. The key of a row is the age in
 * days, or the length or height in tenths of a centimetre.
 */
const lmsTableSchema = z.object({
  firstKey: z.int(),
  l: z.array(z.number()),
  m: z.array(z.number()),
  s: z.array(z.number()),
});

const indicatorTablesSchema = z.object({ F: lmsTableSchema, M: lmsTableSchema });

export const growthStandardsSchema = z
  .object({
    weightForAge: indicatorTablesSchema,
    heightForAge: indicatorTablesSchema,
    weightForLength: indicatorTablesSchema,
    weightForHeight: indicatorTablesSchema,
  })
  .meta({ id: 'GrowthStandards' });

export type LmsTable = z.infer<typeof lmsTableSchema>;
export type GrowthStandards = Record<
  keyof z.infer<typeof growthStandardsSchema>,
  Record<Sex, LmsTable>
>;

function getRow(table: LmsTable, key: number): LmsParameters | null {
  const index = key - table.firstKey;
  const [l, m, s] = [table.l[index], table.m[index], table.s[index]];
  return l === undefined || m === undefined || s === undefined ? null : { l, m, s };
}

/** Interpolates linearly for a fractional `key`. Returns null outside the table. */
export function findLmsParameters(table: LmsTable, key: number): LmsParameters | null {
  const lower = getRow(table, Math.floor(key));
  const upper = getRow(table, Math.ceil(key));
  if (!lower || !upper) return null;
  const interpolate = (name: keyof LmsParameters): number =>
    lower[name] + (key % 1) * (upper[name] - lower[name]);
  return { l: interpolate('l'), m: interpolate('m'), s: interpolate('s') };
}

/** Returns the measurement that has `zScore`; the inverse of the LMS formula. */
export function calculateMeasurementAt({ l, m, s }: LmsParameters, zScore: number): number {
  return m * (1 + l * s * zScore) ** (1 / l);
}
