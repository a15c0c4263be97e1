import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, spacing, Text } from '@/design-system';

/** A tick or a cross with its wording. Never green or red, which mean nutrition status alone. */
export function Verdict({ isCorrect, label }: { isCorrect: boolean; label: string }): ReactElement {
  return (
    <View accessible role="alert" style={styles.row}>
      <IconDisc icon={isCorrect ? 'check' : 'close'} size={56} />
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
