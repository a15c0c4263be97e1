import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, type TextVariant } from '@/design-system';

interface MeasuredValueProps {
  /** An empty string shows a dash. */
  value: string | number;
  unit: string;
  variant?: TextVariant;
}

export function MeasuredValue({
  value,
  unit,
  variant = 'display',
}: MeasuredValueProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Text variant={variant} tone={value === '' ? 'muted' : 'default'}>
        {value === '' ? '–' : value}
      </Text>
      <Text variant="label" tone="muted" scaleLimit="fixed">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
