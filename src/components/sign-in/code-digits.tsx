import type { ReactElement } from 'react';
import { View } from 'react-native';

import { borderWidth, createThemedStyles, radius, spacing, Text } from '@/design-system';
import { SIGN_IN_CODE_LENGTH } from '@domain/team';

const GROUP_LENGTH = 4;
const GROUP_START_INDEXES = Array.from(
  { length: SIGN_IN_CODE_LENGTH / GROUP_LENGTH },
  (_, index) => index * GROUP_LENGTH,
);

/** The code in groups of four digits, as the supervisor's phone shows it. */
export function CodeDigits({ code, label }: { code: string; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${[...code].join(' ')}`}
      style={styles.groups}
    >
      {GROUP_START_INDEXES.map((startIndex) => {
        const isActive = code.length >= startIndex && code.length < startIndex + GROUP_LENGTH;
        return (
          <View key={startIndex} style={[styles.group, isActive && styles.active]}>
            {Array.from({ length: GROUP_LENGTH }, (_, offset) => code[startIndex + offset]).map(
              (digit, offset) => (
                <View key={offset} style={styles.cell}>
                  {digit ? (
                    <Text variant="title" allowFontScaling={false}>
                      {digit}
                    </Text>
                  ) : (
                    <View style={styles.dot} />
                  )}
                </View>
              ),
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  groups: { flexDirection: 'row', gap: spacing.sm },
  group: {
    flex: 1,
    flexDirection: 'row',
    height: 60,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.choice,
    borderWidth: borderWidth.selected,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.brand },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
}));
