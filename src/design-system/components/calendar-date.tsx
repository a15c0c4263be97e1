import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { borderWidth, spacing } from '../tokens/dimensions';
import { Text } from './text';

interface CalendarDateProps {
  /** The abbreviated, translated month. */
  month: string;
  day: number;
  /** The full date, for screen readers. */
  label: string;
  size?: 'regular' | 'small';
}

export function CalendarDate({
  month,
  day,
  label,
  size = 'regular',
}: CalendarDateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.leaf, styles[size]]}>
      <Text
        variant="captionStrong"
        scaleLimit="fixed"
        color={colors.onBrand}
        align="center"
        numberOfLines={1}
        style={styles.month}
      >
        {month}
      </Text>
      <Text variant={size === 'small' ? 'heading' : 'numeral'} scaleLimit="fixed" align="center">
        {day}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  leaf: {
    overflow: 'hidden',
    paddingBottom: 2,
    borderRadius: spacing.md,
    borderWidth: borderWidth.control,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
  regular: { width: 64 },
  small: { width: 52 },
  month: { backgroundColor: colors.brand },
}));
