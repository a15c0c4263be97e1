import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { spacing } from '../tokens/dimensions';
import { Control } from './control';
import { Icon } from './icon';
import { ListRowContent, listRowStyle, type ListRowContentProps } from './list-row-content';
import { Text } from './text';

interface ListRowProps extends ListRowContentProps {
  /** Short text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. Must not be a control. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, such as an `IconButton`. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

export function ListRow({
  value,
  trailing,
  action,
  onPress,
  onLongPress,
  testID,
  ...contentProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const hasAction = Boolean(action);
  const mainStyle = [listRowStyle, styles.main, hasAction && styles.mainBeforeAction];
  const content = (
    <>
      <ListRowContent {...contentProps} />
      {value !== undefined && (
        <Text variant="label" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && !hasAction && <Icon name="chevronRight" color={colors.textMuted} />)}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, hasAction && styles.rowWithAction]}>
      {onPress ? (
        <Control
          label={[contentProps.label, contentProps.description, value].filter(Boolean).join(', ')}
          onPress={onPress}
          onLongPress={onLongPress}
          style={mainStyle}
        >
          {content}
        </Control>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithAction: { paddingRight: spacing.sm },
  main: { flex: 1 },
  mainBeforeAction: { paddingRight: spacing.xs },
  value: { maxWidth: '45%' },
});
