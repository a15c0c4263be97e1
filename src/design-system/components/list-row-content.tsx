import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, touchTarget } from '../tokens/dimensions';
import { IconDisc } from './icon-disc';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

export interface ListRowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** A picture of about 44 points, in place of `icon`. */
  picture?: ReactNode;
}

export const listRowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: touchTarget.mainAction,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};

/** The picture and text that `ListRow` and `SwitchRow` share. */
export function ListRowContent({
  label,
  description,
  icon,
  picture,
}: ListRowContentProps): ReactElement {
  return (
    <>
      {picture ?? (icon && <IconDisc icon={icon} />)}
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted" scaleLimit="control">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
