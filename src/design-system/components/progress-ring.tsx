import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../theme/theme-provider';
import { duration } from '../tokens/dimensions';
import { clampProgress, getProgressAccessibilityProps } from './progress';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: string;
  trackColor?: string;
  /** Duration of the linear transition when `progress` changes. */
  animationMs?: number;
  /** Rendered in the centre of the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 64,
  strokeWidth = Math.round(size / 10),
  color,
  trackColor,
  animationMs = duration.medium,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const halfTurn = `a${ringRadius} ${ringRadius} 0 0 1 0`;
  const clockwisePath = `M${center} ${strokeWidth / 2}${halfTurn} ${2 * ringRadius}${halfTurn} ${-2 * ringRadius}`;

  const animatedProgress = useSharedValue(clampProgress(progress));
  useEffect(() => {
    animatedProgress.set(
      withTiming(clampProgress(progress), { duration: animationMs, easing: Easing.linear }),
    );
  }, [animatedProgress, animationMs, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // A round line cap would draw a dot at zero.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View {...getProgressAccessibilityProps(label, progress)} style={{ width: size, height: size }}>
      <Svg width={size} height={size} fill="none">
        <Circle
          cx={center}
          cy={center}
          r={ringRadius}
          stroke={trackColor ?? colors.divider}
          strokeWidth={strokeWidth}
        />
        <AnimatedPath
          d={clockwisePath}
          stroke={color ?? colors.brand}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
