import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Picture, PressableCard, SegmentedProgress, spacing, Text } from '@/design-system';
import type { TrainingState } from '@/hooks/training/use-training-records';
import { isRenewalDue } from '@domain/certification';

interface CertificateCardProps {
  certification: TrainingState['certification'];
  passedCount: number;
  coreCount: number;
}

export function CertificateCard({
  certification: { level, awardState },
  passedCount,
  coreCount,
}: CertificateCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const heading = t(`training.level.${isRenewalDue(awardState) ? 'renew' : level}`);
  const progressLabel = t('training.modulesPassed', { passedCount, coreCount });

  return (
    <PressableCard
      variant="tint"
      label={`${t('training.certificate')}, ${heading}, ${progressLabel}`}
      onPress={() => router.push('/certificate')}
      style={styles.card}
    >
      <Picture name={level === 'certified' ? 'medal' : 'certificate'} size={72} />
      <View style={styles.text}>
        <Text variant="label" scaleLimit="fixed">
          {heading}
        </Text>
        <SegmentedProgress
          segmentCount={coreCount}
          filledCount={passedCount}
          label={progressLabel}
        />
        <Text variant="caption" tone="muted" scaleLimit="control">
          {progressLabel}
        </Text>
      </View>
      <Icon name="chevronRight" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
