import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedProgress, spacing } from '@/design-system';

const STEP_COUNT = 4;

export function StepMarkers({ stepNumber }: { stepNumber: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.markers}>
      <SegmentedProgress
        segmentCount={STEP_COUNT}
        filledCount={stepNumber}
        label={t('assessment.progress', { step: stepNumber, total: STEP_COUNT })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ markers: { paddingTop: 2, paddingRight: spacing.sm } });
