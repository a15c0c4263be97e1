import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/create-themed-styles';
import { duration, radius, spacing } from '../tokens/dimensions';
import { IconButton } from './icon-button';
import { Text } from './text';

const SLIDE_DISTANCE = 48;

interface BottomSheetProps {
  visible: boolean;
  /** Called by the close button, the scrim and the Android back button. */
  onClose: () => void;
  title: string;
  closeLabel: string;
  /** A control at the top right, such as the speaker button. */
  headerAction?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({ visible, ...sheetProps }: BottomSheetProps): ReactElement | null {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  closeLabel,
  headerAction,
  footer,
  children,
}: Omit<BottomSheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useSharedValue(0);
  useEffect(() => {
    // The keyboard of the screen below would cover the sheet.
    Keyboard.dismiss();
    entrance.set(withTiming(1, { duration: duration.short }));
  }, [entrance]);
  const fadeIn = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const slideIn = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fadeIn]}>
          <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }, slideIn]}
        >
          <View style={styles.header}>
            <IconButton icon="close" label={closeLabel} onPress={onClose} />
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {headerAction}
          </View>
          <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.list, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
