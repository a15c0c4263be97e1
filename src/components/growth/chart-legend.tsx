import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Picture, spacing, StatusShape, Text, useTheme } from '@/design-system';
import { type GrowthPoint, REFERENCE_Z_SCORES } from '@domain/growth-series';

import { CURVE_DASHES } from './chart-background';
import { EVENT_MARKER_SIZE } from './chart-overlay';

const CURVE_LABEL_KEYS = {
  0: 'growth.median',
  [-2]: 'growth.low',
  [-3]: 'growth.veryLow',
} as const;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" tone="muted" scaleLimit="control">
        {label}
      </Text>
    </View>
  );
}

interface ChartLegendProps {
  points: GrowthPoint[];
  hasReferenceCurves: boolean;
}

export function ChartLegend({ points, hasReferenceCurves }: ChartLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {points.some(({ assessment }) => assessment.oedema) && (
        <LegendItem label={t('growth.oedema')}>
          <Picture name="oedemaYes" size={EVENT_MARKER_SIZE} />
        </LegendItem>
      )}
      {points.some(({ isReferred }) => isReferred) && (
        <LegendItem label={t('growth.referred')}>
          <StatusShape status="refer" size={EVENT_MARKER_SIZE} />
        </LegendItem>
      )}
      {hasReferenceCurves &&
        REFERENCE_Z_SCORES.map((zScore) => (
          <LegendItem key={zScore} label={t(CURVE_LABEL_KEYS[zScore])}>
            <Svg width={22} height={4}>
              <Line
                x2={22}
                y1={2}
                y2={2}
                stroke={colors.border}
                strokeWidth={2}
                strokeDasharray={CURVE_DASHES[zScore]}
              />
            </Svg>
          </LegendItem>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
