import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Control,
  createThemedStyles,
  IconButton,
  radius,
  spacing,
  type StatusKind,
  StatusShape,
  Text,
  useIsCompact,
} from '@/design-system';
import { useAttachmentUri } from '@/hooks/children/use-attachment';
import { useChildAgeMonths } from '@/hooks/children/use-child-age-months';
import { useChildName } from '@/hooks/children/use-child-name';
import { type NamedChild, useSpeakChildName } from '@/hooks/children/use-speak-child-name';
import type { Prompt } from '@/services/voice/prompt';
import type { Child } from '@domain/records';

import { ChildAvatar } from './child-avatar';

export type DisplayedChild = NamedChild & Pick<Child, 'sex' | 'birthDate' | 'photoPath'>;

interface ChildRowProps {
  child: DisplayedChild;
  /** Replaces the age under the name. */
  description?: string;
  status?: StatusKind | null;
  /** Spoken after the name, in place of the age and status. */
  prompt?: Prompt;
  /** Replaces the speaker button. A long press on the row still speaks it. */
  action?: ReactNode;
  onPress: () => void;
}

export function ChildRow({
  child,
  description,
  status,
  prompt,
  action,
  onPress,
}: ChildRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const name = useChildName(child);
  const ageMonths = useChildAgeMonths(child);
  const speakChildName = useSpeakChildName();
  // A name that is only recorded is downloaded with its row, so that it can be heard offline.
  useAttachmentUri(child.id, child.name === '' ? child.nameAudioPath : null);

  const subtitle = description ?? t('common.ageMonths', { count: ageMonths });
  const statusPrompt = status ? [`children.voice.status.${status}` as const] : [];
  const speakRow = (): void =>
    speakChildName(child, prompt ?? [ageMonths, 'common.voice.months', ...statusPrompt]);

  return (
    <View style={styles.row}>
      <Control
        label={[name, subtitle, status && t(`common.status.${status}`)].filter(Boolean).join(', ')}
        onPress={onPress}
        onLongPress={speakRow}
        style={styles.main}
      >
        <ChildAvatar child={child} size={isCompact ? 48 : 60} />
        <View style={styles.text}>
          <Text variant="label" scaleLimit="fixed" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" scaleLimit="fixed" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {status && <StatusShape status={status} size={isCompact ? 32 : 36} />}
      </Control>
      {action ?? (
        <IconButton icon="speaker" label={t('children.sayName', { name })} onPress={speakRow} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1, paddingLeft: spacing.xs },
}));
