import { StyleSheet } from 'react-native';

import { spacing } from '@/design-system';

export const listStyles = StyleSheet.create({
  header: { gap: spacing.list },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
