export const palette = {
  ink: '#2B2230',
  white: '#FFFFFF',
  paper: '#FFFCF5',
  indigo: '#303A8C',
  blue: '#5561C9',
  periwinkle: '#9AA1F2',
  mist: '#C5CAF3',
  lavender: '#E0E3F8',
  sand: '#F8E6C9',
  earth: '#EBCD9F',
  sky: '#D7EAF7',
  water: '#4FB0EA',
  orange: '#EE8A3C',
  amber: '#F4B55A',
  clay: '#C4623A',
  wood: '#B97F4B',
  bark: '#7A4E2D',
  plum: '#9C4A8F',
  rose: '#EC8FA8',
  leaf: '#5B9A45',
  darkLeaf: '#39763B',
  steel: '#B9B7C9',
  slate: '#77748F',
  skin: '#A3694B',
  skinLight: '#BC8463',
  adultSkin: '#8B563D',
  skinShade: '#6C3F2C',
} as const;

/** Reserved for nutrition status: tape bands, chart bands and result shapes. */
export const statusColors = { green: '#22B07D', yellow: '#FFD21F', red: '#C81E17' } as const;
export type StatusColor = keyof typeof statusColors;
