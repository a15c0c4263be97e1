import { StyleSheet } from 'react-native';

import { spacing } from '@/design-system';

export const stepStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'stretch', gap: spacing.list },
  centeredRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.list },
  /** Takes the spare height of a step and centres its children in it. */
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  centered: { alignItems: 'center' },
  flexible: { flex: 1 },
});
