import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VillageLandmark } from '@/components/common/village-landmark';
import { Chip, spacing } from '@/design-system';
import { useVoice } from '@/providers/voice-provider';
import type { Village } from '@domain/team';

interface VillageChoicesProps {
  villages: Village[];
  villageId: string | null;
  onSelect: (villageId: string) => void;
}

/** Each village has its own emblem and says its name when it is selected. */
export function VillageChoices({
  villages,
  villageId,
  onSelect,
}: VillageChoicesProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  return (
    <View role="radiogroup" aria-label={t('children.village')} style={styles.choices}>
      {villages.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          picture={<VillageLandmark villageId={id} size={36} />}
          style={styles.choice}
          selected={id === villageId}
          onPress={() => {
            voice.speakNotice({ name });
            onSelect(id);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, justifyContent: 'flex-start' },
});
