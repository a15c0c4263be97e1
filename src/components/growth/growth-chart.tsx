import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useTheme } from '@/design-system';
import type { GrowthMetric, GrowthPoint } from '@domain/growth-series';
import type { LmsTable } from '@domain/growth-standards';

import { ChartBackground } from './chart-background';
import { calculateChartLayout, type ChartSize, findNearestPointIndex } from './chart-layout';
import { ChartOverlay } from './chart-overlay';

const STATUS_SHAPE_SIZE = 22;
/** Above this count, status shapes would cover one another and the line. */
const MAX_SPARSE_POINT_COUNT = 14;
const INITIAL_SIZE: ChartSize = { width: 300, height: 280 };

interface GrowthChartProps {
  points: GrowthPoint[];
  metric: GrowthMetric;
  referenceTable: LmsTable | null;
  selectedIndex: number;
  onSelect: (index: number) => void;
  tooltipText: string;
  /** Read by a screen reader in place of the drawing. */
  summary: string;
}

export function GrowthChart({
  points,
  metric,
  referenceTable,
  selectedIndex,
  onSelect,
  tooltipText,
  summary,
}: GrowthChartProps): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState(INITIAL_SIZE);
  const layout = useMemo(
    () => calculateChartLayout(points, metric, referenceTable, size),
    [points, metric, referenceTable, size],
  );
  const selectedPoint = layout.points[selectedIndex]!;
  const isMuac = metric === 'muacMm';
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT;
  const lineColor = isMuac ? colors.text : colors.brand;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.chart}
      onLayout={({ nativeEvent }) =>
        setSize(nativeEvent.layout.width > 0 ? nativeEvent.layout : INITIAL_SIZE)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelect(findNearestPointIndex(layout.points, nativeEvent.locationX, nativeEvent.locationY))
      }
    >
      <Svg width={size.width} height={size.height} style={styles.drawing}>
        <ChartBackground layout={layout} hasMuacBands={isMuac} />
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={isSparse ? 16 : 9}
          fill={colors.card}
          stroke={colors.brand}
          strokeWidth={3}
        />
        <Polyline
          points={layout.points
            .filter(({ value }) => value !== null)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={lineColor}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {layout.points.map(({ assessment, x, y }) => (
          <Circle key={assessment.id} cx={x} cy={y} r={isSparse ? 6 : 2.5} fill={lineColor} />
        ))}
      </Svg>
      <ChartOverlay
        layout={layout}
        statusShapeSize={isMuac && isSparse ? STATUS_SHAPE_SIZE : null}
        selectedPoint={selectedPoint}
        tooltipText={tooltipText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, a touch's location is relative to the chart, not to a shape inside it.
  chart: { flexGrow: 1, minHeight: 200, pointerEvents: 'box-only' },
  // Out of the flow, so that the measured size does not depend on the drawing.
  drawing: { position: 'absolute' },
});
