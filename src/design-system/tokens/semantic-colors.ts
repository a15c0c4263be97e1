import { palette } from './palette';

export interface SemanticColors {
  page: string;
  card: string;
  inset: string;
  text: string;
  textMuted: string;
  border: string;
  divider: string;
  brand: string;
  brandPressed: string;
  onBrand: string;
  brandTint: string;
  onBrandTint: string;
  scrim: string;
}

const { paper, indigo } = palette;

export const lightColors: SemanticColors = {
  page: paper[50],
  card: paper[0],
  inset: paper[200],
  text: paper[850],
  textMuted: paper[700],
  border: paper[600],
  divider: paper[300],
  brand: indigo[600],
  brandPressed: indigo[800],
  onBrand: paper[0],
  brandTint: indigo[50],
  onBrandTint: indigo[800],
  scrim: 'rgba(14, 12, 9, 0.5)',
};

export const darkColors: SemanticColors = {
  page: paper[900],
  card: paper[800],
  inset: paper[950],
  text: paper[100],
  textMuted: paper[400],
  border: paper[500],
  divider: paper[750],
  brand: indigo[200],
  brandPressed: indigo[300],
  onBrand: paper[850],
  brandTint: indigo[700],
  onBrandTint: indigo[100],
  scrim: 'rgba(0, 0, 0, 0.7)',
};
