import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/common/not-found-screen';
import { useCurrentWorker } from '@/hooks/session/use-current-worker';
import { type TeamCopy, type TeamQuery, useTeam } from '@/hooks/team/use-team';
import type { RankedWorker } from '@domain/worker-needs';

import { PendingScreen } from './pending-screen';

export type LoadedTeam = TeamCopy & Omit<TeamQuery, 'copy'>;

export interface WorkerScreenProps extends RankedWorker {
  team: LoadedTeam;
}

interface TeamGateProps {
  children: (team: LoadedTeam) => ReactElement;
}

function TeamLoader({ children }: TeamGateProps): ReactElement {
  const { t } = useTranslation();
  const { copy, ...query } = useTeam();
  if (copy) return children({ ...copy, ...query });
  return (
    <PendingScreen title={t('team.title')} errorKind={query.errorKind} onRetry={query.refresh} />
  );
}

/** Renders its child with the latest copy of the team, for a supervisor only. */
export function TeamGate({ children }: TeamGateProps): ReactElement {
  const worker = useCurrentWorker();
  return worker.role === 'supervisor' ? <TeamLoader>{children}</TeamLoader> : <NotFoundScreen />;
}

/** Renders its child with the worker that the route's `workerId` names. */
export function WorkerGate({
  children,
}: {
  children: (props: WorkerScreenProps) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { workerId } = useLocalSearchParams<{ workerId: string }>();
  return (
    <TeamGate>
      {(team) => {
        const rankedWorker = team.workers.find(({ summary }) => summary.worker.id === workerId);
        if (rankedWorker) return children({ ...rankedWorker, team });
        if (!team.isRefreshing && !team.errorKind) return <NotFoundScreen />;
        return (
          <PendingScreen
            title={t('team.title')}
            errorKind={team.errorKind}
            onRetry={team.refresh}
          />
        );
      }}
    </TeamGate>
  );
}
