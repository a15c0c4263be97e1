import type { ReactElement } from 'react';
import { G, Line, Polyline, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { fontFamily, textVariants, useTheme } from '@/design-system';
import { MUAC_CUT_OFFS_MM } from '@domain/nutrition-status';

import type { ChartLayout } from './chart-layout';

const MIN_LABEL_GAP = 14;
export const CURVE_DASHES = { 0: undefined, [-2]: [8, 5], [-3]: [2, 4] };

function AxisLabel(props: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      fontFamily={fontFamily.regular}
      fontSize={textVariants.axis.fontSize}
      fill={colors.textMuted}
      {...props}
    />
  );
}

function MuacBands({ layout: { plot, valueAxis } }: { layout: ChartLayout }): ReactElement {
  const { colors, status } = useTheme();
  const greenY = valueAxis.toPixel(MUAC_CUT_OFFS_MM.green);
  const yellowY = valueAxis.toPixel(MUAC_CUT_OFFS_MM.yellow);
  const middleY = (greenY + yellowY) / 2;
  const span = { x: plot.left, width: plot.right - plot.left };
  return (
    <G>
      <Rect {...span} y={plot.top} height={greenY - plot.top} fill={status.green.band} />
      <Rect {...span} y={greenY} height={yellowY - greenY} fill={status.yellow.band} />
      <Rect {...span} y={yellowY} height={plot.bottom - yellowY} fill={status.red.band} />
      {Object.values(MUAC_CUT_OFFS_MM).map((cutOffMm) => {
        const y = valueAxis.toPixel(cutOffMm);
        // On a wide range the yellow band is thinner than a label, so the two labels move apart.
        const labelY =
          middleY + Math.sign(y - middleY) * Math.max(Math.abs(y - middleY), MIN_LABEL_GAP / 2);
        return (
          <G key={cutOffMm}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.text} opacity={0.5} />
            <AxisLabel
              x={plot.left - 5}
              y={labelY + 4}
              textAnchor="end"
              fontFamily={fontFamily.bold}
              fill={colors.text}
            >
              {cutOffMm}
            </AxisLabel>
          </G>
        );
      })}
    </G>
  );
}

interface ChartBackgroundProps {
  layout: ChartLayout;
  hasMuacBands: boolean;
}

/** The bands or grid, the axis labels, the markers' guide lines and the reference curves. */
export function ChartBackground({ layout, hasMuacBands }: ChartBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const { plot, ageAxis, valueAxis, curves } = layout;
  const cutOffYs = hasMuacBands ? Object.values(MUAC_CUT_OFFS_MM).map(valueAxis.toPixel) : [];
  const isClearOfCutOffs = (tick: number): boolean =>
    cutOffYs.every((y) => Math.abs(y - valueAxis.toPixel(tick)) >= MIN_LABEL_GAP);

  return (
    <G>
      {hasMuacBands && <MuacBands layout={layout} />}
      {valueAxis.ticks.filter(isClearOfCutOffs).map((tick) => {
        const y = valueAxis.toPixel(tick);
        return (
          <G key={tick}>
            {!hasMuacBands && (
              <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.divider} />
            )}
            <AxisLabel x={plot.left - 5} y={y + 4} textAnchor="end">
              {tick}
            </AxisLabel>
          </G>
        );
      })}
      {ageAxis.ticks.map((tick) => (
        <AxisLabel key={tick} x={ageAxis.toPixel(tick)} y={plot.bottom + 20} textAnchor="middle">
          {tick}
        </AxisLabel>
      ))}
      {layout.points
        .filter(({ assessment, isReferred }) => assessment.oedema || isReferred)
        .map(({ assessment, x, y }) => (
          <Line
            key={assessment.id}
            x1={x}
            x2={x}
            y1={plot.top - 6}
            y2={y}
            stroke={colors.brand}
            strokeWidth={1.5}
            strokeDasharray={[3, 3]}
          />
        ))}
      {curves.map(({ zScore, points }) => (
        <Polyline
          key={zScore}
          points={points
            .map(
              ({ ageMonths, value }) => `${ageAxis.toPixel(ageMonths)},${valueAxis.toPixel(value)}`,
            )
            .join(' ')}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray={CURVE_DASHES[zScore]}
        />
      ))}
    </G>
  );
}
