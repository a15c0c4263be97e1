import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { radius, spacing } from '../tokens/dimensions';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface TagProps {
  label: string;
  icon?: IconName;
  variant?: 'tint' | 'neutral' | 'brand';
}

/** A small label that cannot be pressed, such as a count or a service of a health centre. */
export function Tag({ label, icon, variant = 'tint' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const [backgroundColor, color] = {
    tint: [colors.brandTint, colors.onBrandTint],
    neutral: [colors.inset, colors.text],
    brand: [colors.brand, colors.onBrand],
  }[variant];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.choice,
  },
  label: { flexShrink: 1 },
});
