/** The 4 px grid. `screen` pads screens and cards; `list` separates list items. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 20,
  list: 12,
} as const;

export const radius = { small: 8, choice: 16, card: 24, sheet: 28, pill: 999 } as const;

export const touchTarget = { minimum: 56, mainAction: 64, padKey: 72, compactPadKey: 64 } as const;

export const borderWidth = { divider: 1, control: 1.5, selected: 3 } as const;

/** Durations in milliseconds. */
export const duration = { instant: 120, short: 200, medium: 300, long: 450 } as const;

/** Windows shorter than this many points get the compact layout. */
export const COMPACT_HEIGHT_BREAKPOINT = 620;
