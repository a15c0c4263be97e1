import { StyleSheet } from 'react-native';

import { spacing } from '@/design-system';

/** For a `FlatList` that fills a `Screen`. */
export const listStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.list,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: { gap: spacing.list },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
