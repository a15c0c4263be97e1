import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Monogram, spacing, Text } from '@/design-system';
import type { Worker } from '@domain/team';

/** Keeps in view whom an action concerns. */
export function WorkerHeading({ worker }: { worker: Worker }): ReactElement {
  return (
    <View style={styles.row}>
      <Monogram seed={worker.id} name={worker.name} size={48} />
      <Text variant="heading" numberOfLines={2} style={styles.name}>
        {worker.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
