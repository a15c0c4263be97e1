import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, spacing, Text } from '@/design-system';

interface VerdictProps {
  isCorrect: boolean;
  label: string;
  /** The worker's own answer, in place of the tick or cross. */
  picture?: ReactNode;
}

/** A tick or a cross with its wording. Never green or red, which mean nutrition status alone. */
export function Verdict({ isCorrect, label, picture }: VerdictProps): ReactElement {
  return (
    <View accessible role="alert" style={styles.row}>
      {picture ?? <IconDisc icon={isCorrect ? 'check' : 'close'} size={56} />}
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
