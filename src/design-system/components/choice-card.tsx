import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { borderWidth, radius, spacing } from '../tokens/dimensions';
import { Control, type CommonControlProps } from './control';
import { Icon } from './icon';
import { Text } from './text';

interface ChoiceCardProps extends CommonControlProps {
  picture: ReactNode;
  description?: string;
  /** Omit for a card that acts at once, like a button. */
  selected?: boolean;
  /** Role of a selectable card: `radio` for one of several, `checkbox` for any of several. */
  role?: 'radio' | 'checkbox';
  /** `row` puts the picture beside the label; `column` puts it above and shares the width of a row. */
  layout?: 'row' | 'column';
  /** Rendered under the label. Must contain no other control. */
  children?: ReactNode;
}

export function ChoiceCard({
  picture,
  description,
  selected,
  role = 'radio',
  layout = 'row',
  style,
  children,
  ...controlProps
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRow = layout === 'row';
  const align = isRow ? 'left' : 'center';
  const isSelectable = selected !== undefined;
  return (
    <Control
      {...controlProps}
      role={isSelectable ? role : 'button'}
      aria-checked={selected}
      style={[styles.card, styles[layout], selected && styles.selected, style]}
    >
      {picture}
      <View style={isRow ? styles.rowContent : styles.columnContent}>
        <Text variant="label" align={align}>
          {controlProps.label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted" scaleLimit="control" align={align}>
            {description}
          </Text>
        )}
        {children}
      </View>
      {(selected || (isSelectable && isRow)) && (
        <View style={!isRow && styles.cornerMark}>
          <Icon
            name={selected ? 'success' : 'unselected'}
            size={28}
            color={selected ? colors.brand : colors.border}
          />
        </View>
      )}
    </Control>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    padding: spacing.md - borderWidth.control,
    borderRadius: radius.choice,
    borderWidth: borderWidth.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    padding: spacing.md - borderWidth.selected,
    borderWidth: borderWidth.selected,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
  rowContent: { flex: 1, gap: 2 },
  columnContent: { alignSelf: 'stretch' },
  cornerMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
}));
