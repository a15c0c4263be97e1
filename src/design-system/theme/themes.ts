import { darkColors, lightColors, type SemanticColors } from '../tokens/semantic-colors';
import { darkStatusColors, lightStatusColors, type StatusColors } from '../tokens/status-colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: SemanticColors;
  status: StatusColors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, status: lightStatusColors },
  dark: { scheme: 'dark', colors: darkColors, status: darkStatusColors },
};
