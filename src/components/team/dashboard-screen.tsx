import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Screen, screenContentStyle } from '@/components/common/screen';
import { Button, Card, EmptyState, Picture, Text } from '@/design-system';
import { useToday } from '@/hooks/records/use-today';
import type { PromptSegment } from '@/services/voice/prompt';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';
import { toCalendarDate } from '@domain/calendar-date';
import type { RankedWorker } from '@domain/worker-needs';

import { CopyAgeNotice } from './copy-age-notice';
import { listStyles } from './list-styles';
import { StatRow } from './stat-row';
import { type LoadedTeam, TeamGate } from './team-gate';
import { WorkerCard } from './worker-card';

function Dashboard({ team }: { team: LoadedTeam }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const sumBy = (getCount: (worker: RankedWorker) => number): number =>
    team.workers.reduce((total, worker) => total + getCount(worker), 0);
  const totals = [
    {
      name: 'assessments',
      icon: 'tape',
      value: sumBy(({ summary }) => summary.monthAssessmentCount),
    },
    { name: 'urgentReferrals', icon: 'clinic', value: sumBy(({ needs }) => needs.urgentReferrals) },
    { name: 'unreferred', icon: 'urgent', value: sumBy(({ needs }) => needs.unreferredChildren) },
  ] as const;
  const isEmpty = team.workers.length === 0;

  const prompt: PromptSegment[] = isEmpty
    ? ['team.voice.empty']
    : [
        'team.voice.dashboard',
        ...totals.flatMap(({ name, value }) => [`team.voice.totals.${name}` as const, value]),
      ];
  if (team.errorKind) {
    prompt.push(
      'team.voice.oldCopy',
      ...buildRelativeDatePrompt(toCalendarDate(team.serverTime), today),
    );
  }

  return (
    <Screen
      title={t('team.title')}
      prompt={prompt}
      isScrollable={false}
      footer={
        <Button
          icon="addPerson"
          label={t('team.addWorker')}
          onPress={() => router.push('/team/new')}
        />
      }
    >
      <FlatList
        data={team.workers}
        keyExtractor={({ summary }) => summary.worker.id}
        renderItem={({ item }) => <WorkerCard {...item} />}
        refreshing={false}
        onRefresh={team.refresh}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <View style={listStyles.header}>
            <CopyAgeNotice team={team} />
            {!isEmpty && (
              <>
                <Card>
                  <StatRow
                    stats={totals.map((total) => ({
                      ...total,
                      label: t(`team.totals.${total.name}`),
                    }))}
                  />
                </Card>
                <Text role="heading" variant="label" tone="muted">
                  {t('team.workersHeading')}
                </Text>
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            picture={<Picture name="team" size={160} />}
            title={t('team.emptyTitle')}
            message={t('team.voice.empty')}
          />
        }
      />
    </Screen>
  );
}

export function DashboardScreen(): ReactElement {
  return <TeamGate>{(team) => <Dashboard team={team} />}</TeamGate>;
}
