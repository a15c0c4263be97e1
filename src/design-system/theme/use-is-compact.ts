import { useWindowDimensions } from 'react-native';

import { COMPACT_HEIGHT_BREAKPOINT } from '../tokens/dimensions';

/** True on short screens, such as 320 × 568. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_BREAKPOINT;
}
