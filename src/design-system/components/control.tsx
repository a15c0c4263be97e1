import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { touchTarget } from '../tokens/dimensions';
import { useControlFeedback } from './control-feedback';

/** Longer than the 500 ms default, so that a slow, deliberate tap still counts as a press. */
const LONG_PRESS_DELAY_MS = 700;

/** The props that every pressable component accepts. */
export interface CommonControlProps {
  /** The accessible label, which a long press also speaks. */
  label: string;
  onPress: () => void;
  /** Replaces the default long press, which speaks `label`. */
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ControlProps
  extends
    CommonControlProps,
    Pick<
      PressableProps,
      'role' | 'aria-checked' | 'aria-selected' | 'aria-busy' | 'aria-expanded'
    > {
  /** Replaces the default pressed feedback, which dims the control. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable component: touch target, pressed state, role, label and feedback. */
export function Control({
  label,
  role = 'button',
  onPress,
  onLongPress,
  disabled = false,
  style,
  pressedStyle = styles.dimmed,
  ...pressableProps
}: ControlProps): ReactElement {
  const feedback = useControlFeedback();

  function handlePress(): void {
    feedback.onPress?.();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={handlePress}
      onLongPress={onLongPress ?? (() => feedback.onLongPress?.(label))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [styles.shrunk, pressedStyle],
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchTarget.minimum, minHeight: touchTarget.minimum },
  shrunk: { transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
