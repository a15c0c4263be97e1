import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radius, spacing } from '../tokens/dimensions';
import { Control, type CommonControlProps } from './control';

type CardVariant = 'plain' | 'tint' | 'outlined' | 'brand';

interface CardProps extends ViewProps {
  variant?: CardVariant;
}

export function Card({ variant = 'plain', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

interface PressableCardProps extends CommonControlProps {
  variant?: CardVariant;
  /** Must contain no other control: a screen reader cannot reach a nested one. */
  children: ReactNode;
}

export function PressableCard({
  variant = 'plain',
  style,
  ...controlProps
}: PressableCardProps): ReactElement {
  const styles = useStyles();
  return <Control style={[styles.card, styles[variant], style]} {...controlProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.screen, gap: spacing.md, borderRadius: radius.card },
  plain: { backgroundColor: colors.card },
  tint: { backgroundColor: colors.brandTint },
  outlined: { backgroundColor: colors.card, borderWidth: 2, borderColor: colors.brand },
  brand: { backgroundColor: colors.brand },
}));
