import type { GrowthStandards, LmsTable } from '../../domain/growth-standards';

type GetMedian = (key: number) => number;

function buildTables(firstKey: number, lastKey: number, s: number, getMedian: GetMedian) {
  const keys = Array.from({ length: lastKey - firstKey + 1 }, (_, index) => firstKey + index);
  const table: LmsTable = {
    firstKey,
    l: keys.map(() => 1),
    m: keys.map((key) => Number(getMedian(key).toFixed(4))),
    s: keys.map(() => s),
  };
  return { F: table, M: table };
}

/** Synthetic tables with the extent and the rough shape of WHO's. They are not WHO's values. */
export function buildGrowthStandards(): GrowthStandards {
  const getMedianWeightKg: GetMedian = (heightTenths) => 16 * (heightTenths / 1000) ** 2;
  return {
    weightForAge: buildTables(0, 1826, 0.1, (ageDays) => 3.3 + 0.33 * Math.sqrt(ageDays)),
    heightForAge: buildTables(0, 1826, 0.04, (ageDays) => 50 + 1.38 * Math.sqrt(ageDays)),
    weightForLength: buildTables(450, 1100, 0.08, getMedianWeightKg),
    weightForHeight: buildTables(650, 1200, 0.08, getMedianWeightKg),
  };
}
