import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/common/not-found-screen';
import { Screen } from '@/components/common/screen';
import { Button, EmptyState, Picture, type PictureName, SkeletonList } from '@/design-system';
import { useCurrentWorker } from '@/hooks/session/use-current-worker';
import { type TeamCopy, type TeamQuery, useTeam } from '@/hooks/team/use-team';
import type { TeamErrorKind } from '@/services/team/team-error';
import type { RankedWorker } from '@domain/worker-needs';

export type LoadedTeam = TeamCopy & Omit<TeamQuery, 'copy'>;

export interface WorkerScreenProps extends RankedWorker {
  team: LoadedTeam;
}

const ERROR_PICTURES: Record<TeamErrorKind, PictureName> = {
  offline: 'offline',
  signedOut: 'key',
  failed: 'warning',
};

interface PendingScreenProps {
  title: string;
  /** Null while loading. */
  errorKind: TeamErrorKind | null;
  onRetry: () => void;
}

/** The loading and error states of a screen that has nothing to show without the server. */
export function PendingScreen({ title, errorKind, onRetry }: PendingScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (errorKind === null) {
    return (
      <Screen title={title} prompt={[]}>
        <SkeletonList label={t('common.loading')} />
      </Screen>
    );
  }
  const messageKey = `team.voice.errors.${errorKind}` as const;
  const footer =
    errorKind === 'signedOut' ? (
      <Button
        icon="signIn"
        label={t('team.signIn')}
        onPress={() => router.push('/renew-session')}
      />
    ) : (
      <Button icon="retry" label={t('common.tryAgain')} onPress={onRetry} />
    );
  return (
    <Screen title={title} prompt={messageKey} footer={footer}>
      <EmptyState
        picture={<Picture name={ERROR_PICTURES[errorKind]} size={160} />}
        title={t(`team.errorTitles.${errorKind}`)}
        message={t(messageKey)}
      />
    </Screen>
  );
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
