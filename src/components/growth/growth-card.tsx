import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, spacing, StatusShape, Text } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useToday } from '@/hooks/records/use-today';
import { useVoice } from '@/providers/voice-provider';
import { getDisplayStatus } from '@domain/assessment-result';
import { toCalendarDate } from '@domain/calendar-date';
import type { GrowthMetric, GrowthPoint } from '@domain/growth-series';
import type { LmsTable } from '@domain/growth-standards';
import { MUAC_RANGE_MM } from '@domain/limits';

import { ChartLegend } from './chart-legend';
import { GrowthChart } from './growth-chart';
import { buildPointPrompt } from './point-prompt';

interface GrowthCardProps {
  /** Must not be empty. */
  points: GrowthPoint[];
  metric: GrowthMetric;
  referenceTable: LmsTable | null;
}

function formatValue({ value, assessment }: GrowthPoint): string {
  if (value !== null) return String(value);
  return assessment.missingMuacReason === 'tooThin' ? `<${MUAC_RANGE_MM.min}` : '–';
}

/** The selected visit's value above the chart. The arrows reach points that overlap. */
export function GrowthCard({ points, metric, referenceTable }: GrowthCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const voice = useVoice();
  const today = useToday();
  const lastIndex = points.length - 1;
  const [requestedIndex, setRequestedIndex] = useState(lastIndex);
  const selectedIndex = Math.min(requestedIndex, lastIndex);
  const point = points[selectedIndex]!;
  const status = getDisplayStatus(point.assessment);
  const unit = t(`growth.units.${metric}`);

  function selectPoint(index: number): void {
    setRequestedIndex(index);
    voice.speak(buildPointPrompt(points[index]!, metric, today));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevronLeft"
          label={t('growth.earlier')}
          disabled={selectedIndex === 0}
          onPress={() => selectPoint(selectedIndex - 1)}
        />
        <View accessible aria-live="polite" style={styles.hero}>
          <View style={[styles.row, styles.value]}>
            {metric === 'muacMm' && (
              <StatusShape status={status} size={32} label={t(`common.status.${status}`)} />
            )}
            <Text variant="numeral">
              {formatValue(point)}
              <Text variant="label" tone="muted">{` ${unit}`}</Text>
            </Text>
          </View>
          <Text variant="caption" tone="muted" scaleLimit="control" align="center">
            {formatDate(toCalendarDate(point.assessment.takenAt))}
          </Text>
        </View>
        <IconButton
          icon="chevronRight"
          label={t('growth.later')}
          disabled={selectedIndex === lastIndex}
          onPress={() => selectPoint(selectedIndex + 1)}
        />
      </View>
      <GrowthChart
        points={points}
        metric={metric}
        referenceTable={referenceTable}
        selectedIndex={selectedIndex}
        onSelect={selectPoint}
        tooltipText={`${formatValue(point)} ${unit}`}
        summary={t('growth.summary', {
          pointCount: points.length,
          first: formatValue(points[0]!),
          last: formatValue(points[lastIndex]!),
          unit,
        })}
      />
      <Text variant="caption" tone="muted" scaleLimit="control" align="center">
        {t('growth.ageAxis')}
      </Text>
      <ChartLegend points={points} hasReferenceCurves={referenceTable !== null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  hero: { flex: 1, alignItems: 'center' },
  value: { gap: spacing.sm },
});
