import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/dimensions';
import { Text } from './text';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message?: string;
  /** The control that resolves the state. */
  action?: ReactNode;
}

/** Fills its parent. Also serves the error, offline and permission-denied states. */
export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {picture}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.sm, maxWidth: 320 },
});
