import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { radius, spacing } from '../tokens/dimensions';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface ToastCardProps {
  message: string;
  icon?: IconName;
}

/** The body of a short notice, in inverse colours so that it stands out on any screen. */
export function ToastCard({ message, icon = 'info' }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon name={icon} size={28} color={colors.page} />
      <Text variant="label" color={colors.page} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    padding: spacing.lg,
    borderRadius: radius.choice,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
}));
