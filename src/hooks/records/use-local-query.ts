import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkerSession } from '@/hooks/session/use-worker-session';
import type { WorkerDatabase } from '@/services/database/worker-database';

/** Reads the worker's database. The result stays fresh until a write invalidates `['local']`. */
export function useLocalQuery<Data>(
  key: unknown[],
  readData: (database: WorkerDatabase) => Promise<Data>,
): UseQueryResult<Data> {
  const { worker, database } = useWorkerSession();
  return useQuery({
    queryKey: ['local', worker.id, ...key],
    queryFn: () => readData(database),
    // The default would pause the query while the phone is offline.
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}
