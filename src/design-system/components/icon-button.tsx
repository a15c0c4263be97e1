import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { borderWidth, radius, touchTarget } from '../tokens/dimensions';
import { getButtonColors, type ButtonVariant } from './button-colors';
import { Control, type CommonControlProps } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';

interface IconButtonProps extends CommonControlProps {
  icon: IconName;
  variant?: ButtonVariant;
  /** Diameter in points, at least 56. */
  size?: number;
}

export function IconButton({
  icon,
  variant = 'ghost',
  size = touchTarget.minimum,
  style,
  ...controlProps
}: IconButtonProps): ReactElement {
  const buttonColors = getButtonColors(variant, useTheme().colors);
  return (
    <Control
      {...controlProps}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          backgroundColor: buttonColors.background,
          borderColor: buttonColors.border,
        },
        style,
      ]}
      pressedStyle={{ backgroundColor: buttonColors.pressedBackground }}
    >
      <Icon name={icon} size={size / 2} color={buttonColors.foreground} />
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidth.control,
  },
});
