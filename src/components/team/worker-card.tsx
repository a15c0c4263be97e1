import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCertificateStage, LevelTag } from '@/components/common/certificate/level-tag';
import {
  Icon,
  type IconName,
  Monogram,
  PressableCard,
  spacing,
  Tag,
  Text,
  useTheme,
} from '@/design-system';
import { useCertificationStatus } from '@/hooks/certificate/use-certification-status';
import { useElapsedText } from '@/hooks/team/use-elapsed-text';
import type { WorkerSummary } from '@domain/team-dashboard';
import { listWorkerNeeds, type RankedWorker, type WorkerNeed } from '@domain/worker-needs';

/** The level tag already shows a renewal. */
const NEED_ICONS: Record<Exclude<WorkerNeed, 'renewal'>, IconName> = {
  unreferredChildren: 'urgent',
  urgentReferrals: 'clinic',
  childrenToMove: 'child',
  syncOverdue: 'offline',
  missedReferrals: 'calendarMissed',
  roundedReadings: 'tape',
};

export function useLastSyncText({ deactivatedAt, lastSyncAt }: WorkerSummary): string {
  const { t } = useTranslation();
  const formatElapsed = useElapsedText();
  if (deactivatedAt) return t('team.deactivated');
  return lastSyncAt
    ? t('team.lastSync', { elapsed: formatElapsed(lastSyncAt) })
    : t('team.neverSynced');
}

export function WorkerCard({ summary, needs }: RankedWorker): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  const { worker, certification, monthAssessmentCount } = summary;
  const status = useCertificationStatus(certification, []);
  const lastSyncText = useLastSyncText(summary);
  const monthText = t('team.monthCount', { count: monthAssessmentCount });
  const needLines = listWorkerNeeds(needs)
    .filter((need) => need !== 'renewal')
    .map((need) => ({ need, text: t(`team.needs.${need}`, { count: needs[need] }) }));
  const isUrgent = needs.unreferredChildren + needs.urgentReferrals > 0;

  return (
    <PressableCard
      variant={isUrgent ? 'outlined' : 'plain'}
      label={[
        worker.name,
        ...needLines.map(({ text }) => text),
        monthText,
        t(`certificate.stages.${getCertificateStage(status)}`),
        lastSyncText,
      ].join(', ')}
      onPress={() => router.push(`/team/${worker.id}`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Monogram seed={worker.id} name={worker.name} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {worker.name}
          </Text>
          <Text variant="caption" tone="muted" scaleLimit="control">
            {lastSyncText}
          </Text>
        </View>
        <Icon name="chevronRight" color={colors.textMuted} />
      </View>
      {needLines.length > 0 && (
        <View style={styles.needs}>
          {needLines.map(({ need, text }) => (
            <View key={need} style={styles.need}>
              <Icon name={NEED_ICONS[need]} size={20} />
              <Text variant="captionStrong" tone="brand" style={styles.text}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={styles.tags}>
        <Tag icon="tape" variant="neutral" label={monthText} />
        <LevelTag status={status} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  needs: { gap: spacing.xs },
  need: { flexDirection: 'row', gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
