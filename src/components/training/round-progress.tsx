import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedProgress, spacing } from '@/design-system';

interface RoundProgressProps {
  /** From 1. */
  number: number;
  total: number;
  label: string;
}

/** Takes the place of the heading in a quiz or a practice session. */
export function RoundProgress({ number, total, label }: RoundProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <SegmentedProgress segmentCount={total} filledCount={number} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingRight: spacing.md } });
