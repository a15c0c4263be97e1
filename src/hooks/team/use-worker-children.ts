import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkerSession } from '@/providers/worker-session-provider';
import type { Child } from '@domain/records';

/** Fetches the children of a worker of the team, in order of name. */
export function useWorkerChildren(workerId: string): UseQueryResult<Child[]> {
  const { api } = useWorkerSession();
  return useQuery({
    queryKey: ['workerChildren', workerId],
    async queryFn() {
      const { children } = await api.listWorkerChildren(workerId);
      return children.sort((first, second) => (first.name < second.name ? -1 : 1));
    },
    gcTime: 0,
  });
}
