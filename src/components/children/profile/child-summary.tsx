import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChildHeader } from '@/components/common/child-header';
import { VillageLandmark } from '@/components/common/village-landmark';
import { IconButton, spacing, Text } from '@/design-system';
import { useChildAgeMonths } from '@/hooks/children/use-child-age-months';
import type { ChildProfile } from '@/hooks/children/use-child-profile';

/** The child's face, age, sex and village, beside the button that edits them. */
export function ChildSummary({ profile }: { profile: ChildProfile }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { child, village } = profile;
  const ageMonths = useChildAgeMonths(child);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ChildHeader child={child} size="large" showsName={false}>
          <Text variant="label">{t('common.ageMonths', { count: ageMonths })}</Text>
          {child.name !== '' && (
            <Text variant="caption" tone="muted" scaleLimit="control">
              {t(`children.sex.${child.sex}`)}
            </Text>
          )}
          {village && (
            <View style={[styles.row, styles.village]}>
              <VillageLandmark villageId={village.id} size={24} />
              <Text variant="caption" tone="muted" scaleLimit="control" style={styles.fill}>
                {village.name}
              </Text>
            </View>
          )}
        </ChildHeader>
      </View>
      <IconButton
        icon="edit"
        label={t('children.profile.edit')}
        onPress={() => router.push(`/children/${child.id}/edit`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  village: { gap: spacing.sm },
  fill: { flex: 1 },
});
