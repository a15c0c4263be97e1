import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, Picture, radius, StatusShape, Text, useTheme } from '@/design-system';
import { getDisplayStatus } from '@domain/assessment-result';

import type { ChartLayout, PlottedPoint } from './chart-layout';

export const EVENT_MARKER_SIZE = 24;
const TOOLTIP = { width: 84, height: 30, offset: 34 };

interface CenteredProps {
  x: number;
  y: number;
  children: ReactNode;
}

function Centered({ x, y, children }: CenteredProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.centered, { left: x - TOOLTIP.width / 2, top: y - TOOLTIP.height / 2 }]}>
      {children}
    </View>
  );
}

/** Below the point after a fall, where it covers neither the line nor the previous point. */
function calculateTooltipY({ plot, points }: ChartLayout, point: PlottedPoint): number {
  const previousPoint = points[points.indexOf(point) - 1];
  const belowY = point.y + TOOLTIP.offset;
  const hasFallen = previousPoint !== undefined && previousPoint.y < point.y;
  if (hasFallen && belowY + TOOLTIP.height / 2 <= plot.bottom) return belowY;
  return Math.max(point.y - TOOLTIP.offset, TOOLTIP.height / 2);
}

interface ChartOverlayProps {
  layout: ChartLayout;
  /** Null when the points are drawn as plain dots. */
  statusShapeSize: number | null;
  selectedPoint: PlottedPoint;
  tooltipText: string;
}

/** The status shapes, the oedema and referral markers and the tooltip. It receives no touches. */
export function ChartOverlay({
  layout,
  statusShapeSize,
  selectedPoint,
  tooltipText,
}: ChartOverlayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { plot, points } = layout;
  const halfWidth = TOOLTIP.width / 2;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {points.map(({ assessment, isReferred, x, y }) => (
        <View key={assessment.id} style={StyleSheet.absoluteFill}>
          {statusShapeSize !== null && (
            <Centered x={x} y={y}>
              <StatusShape status={getDisplayStatus(assessment)} size={statusShapeSize} />
            </Centered>
          )}
          <Centered x={x} y={EVENT_MARKER_SIZE / 2}>
            {assessment.oedema && <Picture name="oedemaYes" size={EVENT_MARKER_SIZE} />}
            {isReferred && <StatusShape status="refer" size={EVENT_MARKER_SIZE} />}
          </Centered>
        </View>
      ))}
      <Centered
        x={Math.min(Math.max(selectedPoint.x, plot.left + halfWidth), plot.right - halfWidth)}
        y={calculateTooltipY(layout, selectedPoint)}
      >
        <View style={styles.tooltip}>
          <Text variant="captionStrong" allowFontScaling={false} color={colors.page}>
            {tooltipText}
          </Text>
        </View>
      </Centered>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { pointerEvents: 'none' },
  centered: {
    position: 'absolute',
    width: TOOLTIP.width,
    height: TOOLTIP.height,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tooltip: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
