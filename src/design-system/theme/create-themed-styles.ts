import { StyleSheet } from 'react-native';

import { useTheme } from './theme-provider';
import { themes, type Theme } from './themes';

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
  };
  return function useThemedStyles() {
    return styleSheets[useTheme().scheme];
  };
}
