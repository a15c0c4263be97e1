import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { duration, radius } from '../tokens/dimensions';
import { Control } from './control';
import { Icon } from './icon';
import { ListRowContent, listRowStyle, type ListRowContentProps } from './list-row-content';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 22;
const TRACK_PADDING = 4;

interface SwitchRowProps extends ListRowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that is one switch. The thumb shows a tick or a cross, so the state needs no text. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const trackColor = value ? colors.brand : colors.border;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: duration.instant }) },
    ],
  }));
  return (
    <Control
      role="switch"
      label={contentProps.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={listRowStyle}
    >
      <ListRowContent {...contentProps} />
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, thumbPosition]}>
          <Icon name={value ? 'check' : 'close'} size={18} color={trackColor} />
        </Animated.View>
      </View>
    </Control>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
