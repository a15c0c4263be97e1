import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { borderWidth, radius, spacing, touchTarget } from '../tokens/dimensions';
import { getButtonColors, type ButtonVariant } from './button-colors';
import { Control, type CommonControlProps } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface ButtonProps extends CommonControlProps {
  /** Required, because the user may be unable to read `label`. */
  icon: IconName;
  variant?: ButtonVariant;
  /** Defaults to `large` for the primary variant and to `regular` for the others. */
  size?: 'large' | 'regular';
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  icon,
  variant = 'primary',
  size = variant === 'primary' ? 'large' : 'regular',
  loading = false,
  disabled,
  style,
  ...controlProps
}: ButtonProps): ReactElement {
  const { background, pressedBackground, foreground, border } = getButtonColors(
    variant,
    useTheme().colors,
  );
  const isLarge = size === 'large';
  return (
    <Control
      {...controlProps}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      pressedStyle={{ backgroundColor: pressedBackground }}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon name={icon} size={isLarge ? 30 : 26} color={foreground} />
      )}
      <Text variant="label" color={foreground} align="center" style={styles.label}>
        {controlProps.label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: borderWidth.control,
  },
  large: { minHeight: touchTarget.mainAction },
  label: { flexShrink: 1 },
});
