import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/design-system';
import { useArrivalPrompt } from '@/hooks/voice/use-arrival-prompt';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

export interface ScreenProps extends ScreenHeaderProps {
  /** The main action, pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. It then gets no padding. */
  isScrollable?: boolean;
  /** False on a screen that starts audio of its own. The speaker button still says `prompt`. */
  speaksOnArrival?: boolean;
  children: ReactNode;
}

/** Also the `contentContainerStyle` of a list that fills a screen. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.list,
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.xs,
  paddingBottom: spacing.md,
};

/** The frame of every route: safe areas, header, spoken prompt, scrolling content and footer. */
export function Screen({
  footer,
  isScrollable = true,
  speaksOnArrival = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useArrivalPrompt(speaksOnArrival ? headerProps.prompt : []);

  const backgroundColor = headerProps.fill?.backgroundColor ?? colors.page;
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {/* Android's edge-to-edge window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={screenContentStyle}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
