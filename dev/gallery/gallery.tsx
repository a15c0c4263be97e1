import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets, spacing, ThemeProvider, themes } from '@/design-system';

import { ControlExamples } from './control-examples';
import { DisplayExamples } from './display-examples';
import { FoundationExamples } from './foundation-examples';

const EXAMPLE_COLUMNS = [FoundationExamples, ControlExamples, DisplayExamples];

/** Every design-system component, in columns of phone width, in both themes. */
export function Gallery(): ReactElement | null {
  const [areFontsLoaded] = useFonts(fontAssets);
  if (!areFontsLoaded) return null;
  return (
    <SafeAreaProvider>
      <ScrollView>
        {Object.values(themes).map(({ scheme, colors }) => (
          <ThemeProvider key={scheme} scheme={scheme}>
            <View
              testID={`gallery-${scheme}`}
              style={[styles.columns, { backgroundColor: colors.page }]}
            >
              {EXAMPLE_COLUMNS.map((Examples, index) => (
                <View key={index} style={styles.column}>
                  <Examples />
                </View>
              ))}
            </View>
          </ThemeProvider>
        ))}
      </ScrollView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  column: { width: 360, maxWidth: '100%', gap: spacing.xxxl, padding: spacing.screen },
});
