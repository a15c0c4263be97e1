import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import {
  fontScaleLimit,
  textVariants,
  type FontScaleLimit,
  type TextVariant,
} from '../tokens/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: 'default' | 'muted' | 'brand';
  /** Overrides `tone`, for text on a filled background. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Overrides the font scale limit of `variant`. */
  scaleLimit?: FontScaleLimit;
}

const TONE_COLOR_KEYS = { default: 'text', muted: 'textMuted', brand: 'brand' } as const;

export function Text({
  variant = 'body',
  tone = 'default',
  color,
  align,
  scaleLimit,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { scaleLimit: variantScaleLimit, ...fontStyle } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimit[scaleLimit ?? variantScaleLimit]}
      style={[
        fontStyle,
        { color: color ?? colors[TONE_COLOR_KEYS[tone]], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
