import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/theme-provider';
import { duration, radius } from '../tokens/dimensions';
import { clampProgress } from './progress';
import { Text } from './text';

const TAPE_HEIGHT = 28;
const MARKER_WIDTH = 20;
const MARKER_OVERHANG = 12;
const TICK_INTERVAL_MM = 5;
const LABEL_WIDTH = 40;

interface TapeScaleProps {
  /** A value outside the drawn range puts the marker at the nearer end; null hides it. */
  valueMm: number | null;
  /** The lowest yellow value. */
  redBelowMm: number;
  /** The lowest green value. */
  greenFromMm: number;
  label: string;
  minMm?: number;
  maxMm?: number;
  /** False draws a neutral tape, for a child to whom the cut-offs do not apply. */
  hasColors?: boolean;
}

/** A drawn MUAC tape with a marker at `valueMm`. Fills the width of its parent; 62 points high. */
export function TapeScale({
  valueMm,
  redBelowMm,
  greenFromMm,
  label,
  minMm = 90,
  maxMm = 160,
  hasColors = true,
}: TapeScaleProps): ReactElement {
  const { colors, status } = useTheme();
  const [width, setWidth] = useState(0);

  // The value n covers the interval from n to n + 1, so its marker never sits on a colour boundary.
  const getOffset = (mm: number): number => clampProgress((mm - minMm) / (maxMm - minMm)) * width;
  const neutral = { fill: colors.inset, onFill: colors.text };
  const zones = [
    { fromMm: minMm, toMm: redBelowMm, ...(hasColors ? status.red : neutral) },
    { fromMm: redBelowMm, toMm: greenFromMm, ...(hasColors ? status.yellow : neutral) },
    { fromMm: greenFromMm, toMm: maxMm, ...(hasColors ? status.green : neutral) },
  ];

  function createTicksPath(fromMm: number, toMm: number): string {
    let path = '';
    for (let mm = fromMm; mm < toMm; mm += 1) {
      if (mm > minMm && mm % TICK_INTERVAL_MM === 0) {
        path += `M${getOffset(mm)} ${TAPE_HEIGHT}v${mm % (2 * TICK_INTERVAL_MM) === 0 ? -13 : -8}`;
      }
    }
    return path;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.scale}
    >
      <View style={styles.tape}>
        <Svg width={width} height={TAPE_HEIGHT}>
          {zones.map(({ fromMm, fill }) => (
            <Rect
              key={fromMm}
              x={getOffset(fromMm)}
              width={width}
              height={TAPE_HEIGHT}
              fill={fill}
            />
          ))}
          {zones.map(({ fromMm, toMm, onFill }) => (
            <Path
              key={fromMm}
              d={createTicksPath(fromMm, toMm)}
              stroke={onFill}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
      {width > 0 &&
        [redBelowMm, greenFromMm].map((mm) => (
          <Text
            key={mm}
            variant="axis"
            tone="muted"
            align="center"
            style={[styles.cutOff, { left: getOffset(mm) - LABEL_WIDTH / 2 }]}
          >
            {mm}
          </Text>
        ))}
      {width > 0 && valueMm !== null && <TapeMarker offset={getOffset(valueMm + 0.5)} />}
    </View>
  );
}

function TapeMarker({ offset }: { offset: number }): ReactElement {
  const { colors } = useTheme();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: duration.short }) }],
  }));
  return (
    <Animated.View style={[styles.marker, position]}>
      <Svg width={MARKER_WIDTH} height={MARKER_OVERHANG + TAPE_HEIGHT + 2}>
        <Path
          d={`M1 1h18l-6.5 11v${TAPE_HEIGHT + 1}h-5V12z`}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scale: { alignSelf: 'stretch', height: 62, paddingTop: MARKER_OVERHANG },
  tape: { height: TAPE_HEIGHT, overflow: 'hidden', borderRadius: radius.small },
  cutOff: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
  marker: { position: 'absolute', top: 0, left: -MARKER_WIDTH / 2 },
});
