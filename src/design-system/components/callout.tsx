import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../tokens/dimensions';
import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface CalloutProps {
  message: string;
  title?: string;
  /** `alert` is outlined and is announced by screen readers. */
  variant?: 'info' | 'alert';
  icon?: IconName;
  /** A picture of about 44 points, in place of `icon`. */
  picture?: ReactNode;
  /** A control at the end of the row, such as an `IconButton`. */
  action?: ReactNode;
}

export function Callout({
  message,
  title,
  variant = 'info',
  icon = variant === 'alert' ? 'error' : 'info',
  picture,
  action,
}: CalloutProps): ReactElement {
  const isAlert = variant === 'alert';
  return (
    <Card variant={isAlert ? 'outlined' : 'tint'} style={styles.callout}>
      {picture ?? <Icon name={icon} size={28} />}
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption" scaleLimit="control">
          {message}
        </Text>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.choice,
  },
  text: { flex: 1 },
});
