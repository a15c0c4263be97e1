import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Picture,
  PressableCard,
  spacing,
  StatusBadge,
  StatusShape,
  TapeScale,
  Text,
} from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useVoice } from '@/providers/voice-provider';
import { buildAssessmentPrompt } from '@/services/children/profile-prompt';
import { getDisplayStatus } from '@domain/assessment-result';
import { toCalendarDate } from '@domain/calendar-date';
import { classifyMuac, MUAC_CUT_OFFS_MM } from '@domain/nutrition-status';
import type { Assessment } from '@domain/records';

export function LatestResultCard({ assessment }: { assessment?: Assessment }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const { formatDate } = useDateFormat();

  if (!assessment) {
    return (
      <Card style={styles.row}>
        <Picture name="measureArm" size={88} />
        <StatusBadge status="none" label={t('common.status.none')} />
      </Card>
    );
  }

  const { muacMm, missingMuacReason } = assessment;
  const status = getDisplayStatus(assessment);
  const statusName = t(`common.status.${status}`);
  const muacText = missingMuacReason
    ? t(`children.profile.missingMuac.${missingMuacReason}`)
    : t('children.profile.muac', { muacMm });
  // A tape in colour would contradict a status that comes from oedema or another finding.
  const isStatusFromMuac = muacMm !== null && classifyMuac(muacMm) === status;

  return (
    <PressableCard
      label={`${t('children.profile.lastResult')}: ${statusName}, ${muacText}`}
      onPress={() => router.push(`/results/${assessment.id}`)}
      onLongPress={() => voice.speak(buildAssessmentPrompt(assessment))}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.reading}>
          <Text variant="caption" tone="muted" scaleLimit="control">
            {formatDate(toCalendarDate(assessment.takenAt))}
          </Text>
          {muacMm === null ? (
            <Text variant="heading">{muacText}</Text>
          ) : (
            <View style={styles.muac}>
              <Text variant="hero">{muacMm}</Text>
              <Text variant="heading" tone="muted" scaleLimit="fixed">
                {t('common.millimetres')}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.status}>
          <StatusShape status={status} size={60} />
          <Text variant="captionStrong" scaleLimit="fixed">
            {statusName}
          </Text>
        </View>
      </View>
      {muacMm !== null && (
        <TapeScale
          label={muacText}
          valueMm={muacMm}
          redBelowMm={MUAC_CUT_OFFS_MM.yellow}
          greenFromMm={MUAC_CUT_OFFS_MM.green}
          hasColors={isStatusFromMuac}
        />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reading: { flex: 1 },
  muac: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  status: { alignItems: 'center' },
});
