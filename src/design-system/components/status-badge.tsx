import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { spacing } from '../tokens/dimensions';
import { StatusShape, type StatusKind } from './status-shape';
import { Text } from './text';

interface StatusBadgeProps {
  status: StatusKind;
  label: string;
  size?: number;
}

/** The shape of a status with its name. */
export function StatusBadge({ status, label, size = 28 }: StatusBadgeProps): ReactElement {
  const theme = useTheme();
  const labelColors: Record<StatusKind, string> = {
    green: theme.status.green.outline,
    yellow: theme.status.yellow.outline,
    red: theme.status.red.outline,
    refer: theme.colors.brand,
    none: theme.colors.textMuted,
  };
  return (
    <View style={styles.badge}>
      <StatusShape status={status} size={size} />
      <Text variant="label" color={labelColors[status]} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  label: { flexShrink: 1 },
});
