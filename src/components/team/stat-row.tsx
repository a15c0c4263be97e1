import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  borderWidth,
  createThemedStyles,
  Icon,
  type IconName,
  spacing,
  Text,
} from '@/design-system';

interface Stat {
  icon: IconName;
  value: number | string;
  label: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ icon, value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <View style={styles.value}>
            <Icon name={icon} size={20} />
            <Text variant="title" scaleLimit="fixed">
              {value}
            </Text>
          </View>
          <Text variant="caption" tone="muted" align="center" scaleLimit="fixed">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.lg },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: borderWidth.divider, borderColor: colors.divider },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
}));
