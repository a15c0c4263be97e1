import type { Range } from '@domain/limits';

const TICK_STEPS = [1, 2, 3, 5, 10, 20, 50, 100];
const MAX_INTERVAL_COUNT = 6;

export interface ChartAxis {
  range: Range;
  ticks: number[];
  toPixel(value: number): number;
}

/** Returns a linear axis that covers `values` and begins and ends on a round tick. */
export function createChartAxis(values: number[], startPixel: number, endPixel: number): ChartAxis {
  const lowest = Math.max(0, Math.min(...values));
  const highest = Math.max(...values, lowest + 1);
  const countIntervals = (step: number): number =>
    Math.ceil(highest / step) - Math.floor(lowest / step);
  const step =
    TICK_STEPS.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT) ?? highest;
  const min = Math.floor(lowest / step) * step;
  const max = min + countIntervals(step) * step;
  return {
    range: { min, max },
    ticks: Array.from({ length: countIntervals(step) + 1 }, (_, index) => min + index * step),
    toPixel: (value) => startPixel + ((value - min) / (max - min)) * (endPixel - startPixel),
  };
}
