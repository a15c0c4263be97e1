import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { borderWidth, radius, spacing } from '../tokens/dimensions';
import { Control, type CommonControlProps } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface ChipProps extends CommonControlProps {
  icon?: IconName;
  /** A picture of about 32 points, in place of `icon`. */
  picture?: ReactNode;
  /** Visible text, when it differs from `label`. */
  text?: string;
  /** Omit for a chip that is a plain button. */
  selected?: boolean;
  /** Role of a selectable chip: `radio` for one of several, `checkbox` for a toggle. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  icon,
  picture,
  text,
  selected,
  role = 'radio',
  style,
  ...controlProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Control
      {...controlProps}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {picture ?? (icon && <Icon name={icon} />)}
      <Text
        variant="label"
        color={selected ? colors.onBrandTint : colors.text}
        numberOfLines={1}
        style={styles.label}
      >
        {text ?? controlProps.label}
      </Text>
    </Control>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - borderWidth.control,
    borderRadius: radius.pill,
    borderWidth: borderWidth.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    paddingHorizontal: spacing.lg - borderWidth.selected,
    borderWidth: borderWidth.selected,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  label: { flexShrink: 1 },
}));
