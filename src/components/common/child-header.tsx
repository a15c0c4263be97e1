import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Control, spacing, Text, useIsCompact } from '@/design-system';
import { useChildAgeMonths } from '@/hooks/children/use-child-age-months';
import { useChildName } from '@/hooks/children/use-child-name';
import { useSpeakChildName } from '@/hooks/children/use-speak-child-name';

import { ChildAvatar } from './child-avatar';
import type { DisplayedChild } from './child-row';

interface ChildHeaderProps {
  child: DisplayedChild;
  /** `regular` fits the title of a screen header; `large` opens a screen's content. */
  size?: 'regular' | 'large';
  /** The text colour on a status fill. */
  color?: string;
  /** False when the screen's title is the name. */
  showsName?: boolean;
  /** Replaces the age under the name. Must contain no control. */
  children?: ReactNode;
}

/** The child's face, name and age. A press speaks the name and age. */
export function ChildHeader({
  child,
  size = 'regular',
  color,
  showsName = true,
  children,
}: ChildHeaderProps): ReactElement {
  const { t } = useTranslation();
  const name = useChildName(child);
  const ageMonths = useChildAgeMonths(child);
  const speakChildName = useSpeakChildName();
  const speakHeader = (): void => speakChildName(child, [ageMonths, 'common.voice.months']);
  const regularAvatarSize = useIsCompact() ? 40 : 48;
  const isLarge = size === 'large';

  return (
    <Control
      label={t('children.sayName', { name })}
      onPress={speakHeader}
      onLongPress={speakHeader}
      style={[styles.header, isLarge && styles.large]}
    >
      <ChildAvatar child={child} size={isLarge ? 88 : regularAvatarSize} />
      <View style={styles.text}>
        {showsName && (
          <Text
            variant={isLarge ? 'heading' : 'label'}
            color={color}
            scaleLimit="fixed"
            numberOfLines={isLarge ? undefined : 1}
          >
            {name}
          </Text>
        )}
        {children ?? (
          <Text variant="caption" tone="muted" color={color} scaleLimit="fixed">
            {t('common.ageMonths', { count: ageMonths })}
          </Text>
        )}
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  large: { gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
