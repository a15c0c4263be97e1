import { useNavigation, useRouter } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, spacing, Text } from '@/design-system';
import type { Prompt } from '@/services/voice/prompt';

import { SpeakerButton } from './speaker-button';

export interface ScreenHeaderProps {
  /** A node replaces the heading, such as a child's face with step markers. */
  title: ReactNode;
  /** What the speaker button says. */
  prompt: Prompt;
  /** Replaces going back one route; null hides the back button. */
  onBack?: (() => void) | null;
  /** A control to the left of the speaker button. */
  headerAccessory?: ReactNode;
  /** Fills the whole screen, as a result does; the header's controls then sit on discs. */
  fill?: { backgroundColor: string; color: string };
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  prompt,
  onBack,
  headerAccessory,
  fill,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'));
  const hasBackButton = onBack !== null;

  return (
    <View
      style={[styles.header, hasBackButton && (fill ? styles.withBackDisc : styles.withBackButton)]}
    >
      {hasBackButton && (
        <IconButton
          icon="back"
          variant={fill ? 'surface' : 'ghost'}
          label={t('common.back')}
          onPress={onBack ?? goBack}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="heading"
            color={fill?.color}
            scaleLimit="fixed"
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {headerAccessory}
      <SpeakerButton prompt={prompt} variant={fill ? 'surface' : 'secondary'} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  withBackButton: { paddingLeft: spacing.xs },
  withBackDisc: { gap: spacing.sm },
  title: { flex: 1 },
});
