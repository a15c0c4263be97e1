import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme-provider';
import { borderWidth, radius, spacing, touchTarget } from '../tokens/dimensions';
import { fontFamily, fontScaleLimit, textVariants } from '../tokens/typography';
import { Field } from './field';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  error?: string;
  /** Rendered inside the input, before the text. */
  icon?: IconName;
  /** A control beside the input, such as an `IconButton`. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  action,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={fontScaleLimit.control}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.brand}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputWithIcon,
            (isFocused || error !== undefined) && styles.highlighted,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {action}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderRadius: radius.choice,
    borderWidth: borderWidth.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: textVariants.body.fontSize,
  },
  inputWithIcon: { paddingLeft: 48 },
  highlighted: { borderWidth: borderWidth.selected, borderColor: colors.brand },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
}));
