import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme/theme-provider';
import { duration, radius, spacing } from '../tokens/dimensions';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block with the dimensions of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radius.card,
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.divider;
  const opacity = useSharedValue(0.7);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: 2 * duration.long }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor }, pulse]} />;
}

interface SkeletonListProps {
  /** The accessible label, such as "Loading". */
  label: string;
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonList({
  label,
  rowCount = 4,
  rowHeight = 80,
}: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.list } });
