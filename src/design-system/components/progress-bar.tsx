import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radius, spacing } from '../tokens/dimensions';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...getProgressAccessibilityProps(label, progress)} style={[styles.bar, styles.track]}>
      <View style={[styles.bar, styles.filled, { width: `${clampProgress(progress) * 100}%` }]} />
    </View>
  );
}

interface SegmentedProgressProps {
  segmentCount: number;
  filledCount: number;
  label: string;
}

/** One segment per step of a flow. */
export function SegmentedProgress({
  segmentCount,
  filledCount,
  label,
}: SegmentedProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...getProgressAccessibilityProps(label, filledCount / segmentCount)} style={styles.row}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.segment,
            index < filledCount ? styles.filled : styles.unfilled,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 8, borderRadius: radius.pill },
  track: { alignSelf: 'stretch', backgroundColor: colors.divider },
  // Translucent, so that it shows on the page and on a tinted card.
  unfilled: { backgroundColor: colors.border, opacity: 0.35 },
  filled: { backgroundColor: colors.brand },
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.xs },
  segment: { flex: 1 },
}));
