import type { SemanticColors } from '../tokens/semantic-colors';

/** `surface` is for buttons on a status fill or over the camera view. */
export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'surface';

interface ButtonColors {
  background: string;
  pressedBackground: string;
  foreground: string;
  border: string;
}

export function getButtonColors(variant: ButtonVariant, colors: SemanticColors): ButtonColors {
  const ghost = {
    background: 'transparent',
    pressedBackground: colors.brandTint,
    foreground: colors.brand,
    border: 'transparent',
  };
  switch (variant) {
    case 'primary':
      return {
        ...ghost,
        background: colors.brand,
        pressedBackground: colors.brandPressed,
        foreground: colors.onBrand,
      };
    case 'secondary':
      return {
        ...ghost,
        background: colors.brandTint,
        pressedBackground: colors.divider,
        foreground: colors.onBrandTint,
      };
    case 'outline':
      return { ...ghost, border: colors.border };
    case 'surface':
      return { ...ghost, background: colors.card };
    case 'ghost':
      return ghost;
  }
}
