import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Control, Picture, type PictureName, spacing, Tag, Text } from '@/design-system';
import type { VisitSection } from '@/hooks/visits/use-visit-sections';
import { useVoice } from '@/providers/voice-provider';
import type { VisitGroup } from '@domain/visits';

const GROUP_PICTURES: Record<VisitGroup, PictureName> = {
  needsReferral: 'healthCentre',
  urgent: 'urgent',
  overdue: 'clock',
  today: 'walking',
  thisWeek: 'calendar',
};

/** A press says the group's name and size. */
export function VisitGroupHeading({ section }: { section: VisitSection }): ReactElement {
  const { group, data } = section;
  const { t } = useTranslation();
  const voice = useVoice();
  const groupName = t(`visits.groups.${group}`);
  return (
    <Control
      label={`${groupName}: ${data.length}`}
      onPress={() => voice.speak([`visits.voice.groups.${group}`, data.length])}
      style={styles.heading}
    >
      <Picture name={GROUP_PICTURES[group]} size={40} />
      <Text variant="label" style={styles.name}>
        {groupName}
      </Text>
      <View>
        <Tag label={String(data.length)} variant={group === 'thisWeek' ? 'neutral' : 'brand'} />
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1 },
});
