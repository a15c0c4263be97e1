import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { radius, spacing } from '../tokens/dimensions';
import { Control } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A picture of about 28 points, in place of `icon`. */
  picture?: ReactNode;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onBrand : colors.text;
        return (
          <Control
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > 2 && styles.stacked,
              isSelected && styles.selected,
            ]}
          >
            {option.picture ?? (option.icon && <Icon name={option.icon} color={color} />)}
            <Text variant="captionStrong" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Control>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.choice + spacing.xs,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.choice,
  },
  stacked: { flexDirection: 'column', paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
