import {
  buildReferenceCurves,
  type GrowthMetric,
  type GrowthPoint,
  type ReferenceCurve,
} from '@domain/growth-series';
import type { LmsTable } from '@domain/growth-standards';
import { MUAC_CUT_OFFS_MM } from '@domain/nutrition-status';

import { type ChartAxis, createChartAxis } from './chart-axis';

/** The top margin holds the oedema and referral markers. */
const MARGIN = { top: 30, right: 14, bottom: 24, left: 34 };
/** Keeps a marker at the extreme of the data inside the plot. */
const VALUE_PADDING: Record<GrowthMetric, number> = { muacMm: 5, weightKg: 0.5, heightCm: 2 };
const AGE_PADDING_MONTHS = 0.5;

export interface ChartSize {
  width: number;
  height: number;
}

export interface PlottedPoint extends GrowthPoint {
  x: number;
  y: number;
}

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  ageAxis: ChartAxis;
  valueAxis: ChartAxis;
  points: PlottedPoint[];
  curves: ReferenceCurve[];
}

/** `points` must not be empty. A point without a value lies on the bottom edge. */
export function calculateChartLayout(
  points: GrowthPoint[],
  metric: GrowthMetric,
  referenceTable: LmsTable | null,
  { width, height }: ChartSize,
): ChartLayout {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const ageAxis = createChartAxis(
    points.flatMap(({ ageMonths }) => [
      ageMonths - AGE_PADDING_MONTHS,
      ageMonths + AGE_PADDING_MONTHS,
    ]),
    plot.left,
    plot.right,
  );
  const curves = referenceTable ? buildReferenceCurves(referenceTable, ageAxis.range) : [];
  const values = [
    ...(metric === 'muacMm' ? Object.values(MUAC_CUT_OFFS_MM) : []),
    ...[...points, ...curves.flatMap((curve) => curve.points)].flatMap(({ value }) => value ?? []),
  ];
  const padding = VALUE_PADDING[metric];
  const valueAxis = createChartAxis(
    values.flatMap((value) => [value - padding, value + padding]),
    plot.bottom,
    plot.top,
  );

  return {
    plot,
    ageAxis,
    valueAxis,
    curves,
    points: points.map((point) => ({
      ...point,
      x: ageAxis.toPixel(point.ageMonths),
      y: point.value === null ? plot.bottom : valueAxis.toPixel(point.value),
    })),
  };
}

/** Every touch selects a point, so a target is as large as the space around its point. */
export function findNearestPointIndex(points: PlottedPoint[], x: number, y: number): number {
  const distances = points.map((point) => Math.hypot(point.x - x, point.y - y));
  return distances.lastIndexOf(Math.min(...distances));
}
