import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/common/call-button';
import { Screen } from '@/components/common/screen';
import { Button, Callout, Card, Monogram, spacing, Text } from '@/design-system';
import type { PromptSegment } from '@/services/voice/prompt';
import { listWorkerNeeds } from '@domain/worker-needs';

import { CopyAgeNotice } from './copy-age-notice';
import { OpenCases } from './open-cases';
import { QualityCard } from './quality-card';
import { StatRow } from './stat-row';
import { WorkerGate, type WorkerScreenProps } from './team-gate';
import { TrainingProgress } from './training-progress';
import { WorkerAccess } from './worker-access';
import { useLastSyncText } from './worker-card';

function MainAction({ summary }: Pick<WorkerScreenProps, 'summary'>): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { worker, deactivatedAt, childCount, sessionCount, lastSyncAt } = summary;
  const openPage = (page: string) => () => router.push(`/team/${worker.id}/${page}`);
  if (deactivatedAt) {
    if (childCount === 0) return null;
    return <Button icon="child" label={t('team.move.title')} onPress={openPage('move')} />;
  }
  if (worker.role === 'worker' && sessionCount === 0 && lastSyncAt === null) {
    return <Button icon="key" label={t('team.code.issue')} onPress={openPage('code')} />;
  }
  return <Button icon="verified" label={t('team.signOff.title')} onPress={openPage('sign-off')} />;
}

function WorkerDetail({ summary, needs, team }: WorkerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { worker, deactivatedAt } = summary;
  const lastSyncText = useLastSyncText(summary);
  const villageNames = team.content.villages
    .filter(({ id }) => worker.villageIds.includes(id))
    .map(({ name }) => name);
  const prompt: PromptSegment[] = [
    { name: worker.name },
    'team.voice.totals.assessments',
    summary.monthAssessmentCount,
    ...listWorkerNeeds(needs).map((need) => `team.voice.needs.${need}` as const),
  ];

  return (
    <Screen title={worker.name} prompt={prompt} footer={<MainAction summary={summary} />}>
      <CopyAgeNotice team={team} />
      <Card style={styles.profile}>
        <View style={styles.identity}>
          <Monogram seed={worker.id} name={worker.name} size={56} />
          <View style={styles.text}>
            <Text variant="label">{lastSyncText}</Text>
            <Text variant="caption" tone="muted" scaleLimit="control" numberOfLines={2}>
              {villageNames.join(', ') || t('children.allVillages')}
            </Text>
          </View>
          <CallButton phone={worker.phone} name={worker.name} />
        </View>
        <StatRow
          stats={[
            {
              icon: 'tape',
              value: summary.monthAssessmentCount,
              label: t('team.totals.assessments'),
            },
            {
              icon: 'clinic',
              value: needs.urgentReferrals,
              label: t('team.totals.urgentReferrals'),
            },
            { icon: 'child', value: summary.childCount, label: t('team.totals.children') },
          ]}
        />
      </Card>
      {deactivatedAt && needs.childrenToMove > 0 && (
        <Callout variant="alert" message={t('team.voice.needs.childrenToMove')} />
      )}
      <OpenCases summary={summary} />
      <TrainingProgress summary={summary} modules={team.content.modules} />
      <QualityCard summary={summary} />
      <WorkerAccess summary={summary} />
    </Screen>
  );
}

export function WorkerScreen(): ReactElement {
  return <WorkerGate>{(props) => <WorkerDetail {...props} />}</WorkerGate>;
}

const styles = StyleSheet.create({
  profile: { gap: spacing.lg, padding: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
