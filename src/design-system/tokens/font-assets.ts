import type { FontSource } from 'expo-font';

import { IconFont } from './icon-font';
import { fontFamily } from './typography';

/** The argument for `useFonts`. Includes the icon font, so that no control renders without its icon. */
export const fontAssets: Record<string, FontSource> = {
  [fontFamily.regular]: require('../../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fontFamily.bold]: require('../../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  ...IconFont.font,
};
