import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/dimensions';
import { PressableCard } from './card';
import type { CommonControlProps } from './control';
import { Text } from './text';

interface PictureTileProps extends CommonControlProps {
  picture: ReactNode;
  /** Rendered in the top right corner, such as a `Tag` with a count. */
  badge?: ReactNode;
  variant?: 'plain' | 'tint';
}

/** A navigation tile. Tiles in one row share its width. */
export function PictureTile({
  picture,
  badge,
  style,
  ...cardProps
}: PictureTileProps): ReactElement {
  return (
    <PressableCard {...cardProps} style={[styles.tile, style]}>
      {picture}
      <Text variant="label" align="center">
        {cardProps.label}
      </Text>
      {badge !== undefined && <View style={styles.badge}>{badge}</View>}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
