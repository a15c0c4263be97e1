import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { borderWidth, radius, spacing } from '../tokens/dimensions';
import { Text } from './text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  divider: {
    height: borderWidth.divider,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.divider,
  },
}));
