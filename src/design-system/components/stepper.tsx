import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTarget } from '../tokens/dimensions';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface StepperProps {
  /** Null shows a question mark, and the first press then counts from `min`. */
  value: number | null;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Rendered under the value, such as "months". */
  unit: string;
  /** Stands for `unit`, for a user who cannot read it. */
  icon?: IconName;
  decrementLabel: string;
  incrementLabel: string;
}

export function Stepper({
  value,
  min,
  max,
  onChange,
  unit,
  icon,
  decrementLabel,
  incrementLabel,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={decrementLabel}
        variant="secondary"
        size={touchTarget.mainAction}
        disabled={value !== null && value <= min}
        onPress={() => onChange(value === null ? min : value - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <View style={styles.stepper}>
          {icon && <Icon name={icon} size={28} />}
          <Text variant="numeral">{value ?? '?'}</Text>
        </View>
        <Text variant="caption" tone="muted" scaleLimit="control" align="center">
          {unit}
        </Text>
      </View>
      <IconButton
        icon="add"
        label={incrementLabel}
        variant="secondary"
        size={touchTarget.mainAction}
        disabled={value !== null && value >= max}
        onPress={() => onChange((value ?? min) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1, alignItems: 'center' },
});
