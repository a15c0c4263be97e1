import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerButton } from '@/components/common/speaker-button';
import {
  Card,
  createThemedStyles,
  Icon,
  ProgressBar,
  radius,
  spacing,
  Text,
} from '@/design-system';
import { calculateDigitPreference, MIN_RATED_READING_COUNT } from '@domain/digit-preference';
import type { WorkerSummary } from '@domain/team-dashboard';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
/** Below this share of camera readings, the supervisor is asked to practise it with the worker. */
const LOW_CAMERA_SHARE = 0.5;
const MIN_CAMERA_TIP_READING_COUNT = 20;

function DigitChart({ counts }: { counts: number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCount = Math.max(...counts);
  const description = counts.map((count, digit) => `${digit}: ${count}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${t('team.quality.chart')}. ${description}`}>
      <View style={styles.bars}>
        {counts.map((count, digit) => (
          <View key={digit} style={styles.column}>
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * count) / maxCount) },
              ]}
            />
            <Text variant="axis" tone="muted" align="center">
              {digit}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted" align="center">
        {t('team.quality.chart')}
      </Text>
    </View>
  );
}

/** Words the figures as something to practise together, never as a mark. */
export function QualityCard({ summary }: { summary: WorkerSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { finalDigitCounts, cameraReadingCount } = summary;
  const readingCount = finalDigitCounts.reduce((total, count) => total + count, 0);
  const rating = calculateDigitPreference(finalDigitCounts)?.rating ?? 'unrated';
  const adviceKey = `team.voice.quality.${rating}` as const;
  const cameraShare = cameraReadingCount / readingCount;
  const cameraText = t('team.quality.cameraShare', { percent: Math.round(cameraShare * 100) });
  const readingsText = t('team.quality.readings', {
    done: readingCount,
    total: MIN_RATED_READING_COUNT,
  });
  const hasCameraTip =
    readingCount >= MIN_CAMERA_TIP_READING_COUNT && cameraShare < LOW_CAMERA_SHARE;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="muted" style={styles.heading}>
        {t('team.quality.title')}
      </Text>
      <Card>
        <View style={styles.row}>
          <Text variant="heading" style={styles.text}>
            {t(`team.quality.ratings.${rating}`)}
          </Text>
          <SpeakerButton prompt={hasCameraTip ? [adviceKey, 'team.voice.cameraTip'] : adviceKey} />
        </View>
        <Text variant="caption">{t(adviceKey)}</Text>
        {rating === 'unrated' ? (
          <>
            <Text variant="captionStrong">{readingsText}</Text>
            <ProgressBar progress={readingCount / MIN_RATED_READING_COUNT} label={readingsText} />
          </>
        ) : (
          <DigitChart counts={finalDigitCounts} />
        )}
        {readingCount > 0 && (
          <>
            <View style={[styles.row, styles.camera]}>
              <Icon name="camera" size={22} />
              <Text variant="captionStrong" style={styles.text}>
                {cameraText}
              </Text>
            </View>
            <ProgressBar progress={cameraShare} label={cameraText} />
            {hasCameraTip && <Text variant="caption">{t('team.voice.cameraTip')}</Text>}
          </>
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  camera: { marginTop: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: radius.small / 2, backgroundColor: colors.brand },
}));
