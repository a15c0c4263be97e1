import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/design-system';

/** Each screen draws its own header, as the native one cannot hold a 56-point speaker button. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: { backgroundColor: useTheme().colors.page },
  };
}
