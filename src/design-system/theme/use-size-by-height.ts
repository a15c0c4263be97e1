import { useWindowDimensions } from 'react-native';

import { useIsCompact } from './use-is-compact';

const TALL_HEIGHT_BREAKPOINT = 820;
const ENLARGED_FONT_SCALE = 1.2;

/** Chooses a picture's size so that a screen fills the window and keeps every control in view. */
export function useSizeByHeight(sizes: { compact: number; regular: number; tall: number }): number {
  const { height, fontScale } = useWindowDimensions();
  if (useIsCompact() || fontScale > ENLARGED_FONT_SCALE) return sizes.compact;
  return height < TALL_HEIGHT_BREAKPOINT ? sizes.regular : sizes.tall;
}
