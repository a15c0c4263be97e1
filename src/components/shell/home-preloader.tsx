import type { ReactElement } from 'react';

import { useContent } from '@/hooks/records/use-content';
import { useSyncItemCounts } from '@/hooks/records/use-sync-status';
import { useSession } from '@/hooks/session/use-session';
import { useVisitCounts } from '@/hooks/visits/use-visit-counts';
import { WorkerSessionProvider } from '@/providers/worker-session-provider';

function HomeQueries(): null {
  // A caller that reads no field of a query renders again on each change of its fetch status.
  void [useVisitCounts().data, useSyncItemCounts().data, useContent().data];
  return null;
}

/**
 * Reads Home's data while the worker enters the PIN. It stays mounted after unlocking, since a
 * query with no observer loses its result.
 */
export function HomePreloader(): ReactElement | null {
  const { phase, session } = useSession();
  if (!session || (phase !== 'locked' && phase !== 'unlocked')) return null;
  return (
    <WorkerSessionProvider value={session}>
      <HomeQueries />
    </WorkerSessionProvider>
  );
}
