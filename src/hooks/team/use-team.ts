import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';

import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ProgrammeContent } from '@/services/api/api-types';
import { refreshTeamCopy, TEAM_COPY_KEY } from '@/services/team/team-copy';
import { classifyTeamError, type TeamErrorKind } from '@/services/team/team-error';
import { type RankedWorker, rankWorkers } from '@domain/worker-needs';

import { useLocalQuery } from '../records/use-local-query';
import { useSyncStatus } from '../records/use-sync-status';

export interface TeamCopy {
  /** When the server made the copy. */
  serverTime: string;
  workers: RankedWorker[];
  content: ProgrammeContent;
}

export interface TeamQuery {
  /** Null if this phone has never fetched the team; undefined while it is being read. */
  copy: TeamCopy | null | undefined;
  /** Why the copy could not be refreshed. */
  errorKind: TeamErrorKind | null;
  isRefreshing: boolean;
  /** The copy was made over an hour ago. */
  isOld: boolean;
  refresh(): void;
}

/** Gives the stored copy at once, and refreshes it on opening and after each successful sync. */
export function useTeam(): TeamQuery {
  const { worker, database, api, syncEngine } = useWorkerSession();
  const { lastSuccessAt } = useSyncStatus();
  const stored = useLocalQuery(['team'], async (): Promise<TeamCopy | null> => {
    const dashboard = await database.values.get(TEAM_COPY_KEY);
    const content = await database.content.get();
    if (!dashboard || !content) return null;
    const { serverTime, workers } = dashboard;
    return { serverTime, content, workers: rankWorkers(workers, new Date(serverTime)) };
  });
  const remote = useQuery({
    queryKey: ['team', worker.id, lastSuccessAt],
    async queryFn() {
      if (!(await database.content.get())) await syncEngine.syncNow();
      return (await refreshTeamCopy(database, api)).serverTime;
    },
    staleTime: millisecondsInMinute,
    gcTime: 0,
  });

  const error = stored.error ?? remote.error;
  return {
    copy: stored.data,
    errorKind: error && classifyTeamError(error),
    isRefreshing: remote.isFetching,
    isOld: !!stored.data && differenceInHours(database.clock.now(), stored.data.serverTime) > 0,
    refresh: () => void Promise.all([stored.refetch(), remote.refetch()]),
  };
}
