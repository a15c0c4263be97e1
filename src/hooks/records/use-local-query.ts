import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkerSession } from '@/providers/worker-session-provider';
import type { WorkerDatabase } from '@/services/database/worker-database';

type ReadData<Data> = (database: WorkerDatabase) => Promise<Data>;

/** react-query ignores an invalidation during a query's first fetch, which would then stay stale. */
async function readUntilCurrent<Data>(
  database: WorkerDatabase,
  readData: ReadData<Data>,
  signal: AbortSignal,
): Promise<Data> {
  let hasChanged = false;
  const unsubscribe = database.subscribe(() => (hasChanged = true));
  const data = await readData(database).finally(unsubscribe);
  return hasChanged && !signal.aborted ? readUntilCurrent(database, readData, signal) : data;
}

/** Reads the worker's database. The result stays fresh until a write invalidates `['local']`. */
export function useLocalQuery<Data>(
  key: unknown[],
  readData: ReadData<Data>,
  /** `subscribed: false` defers the reads that writes cause, for a large result off screen. */
  options?: { subscribed: boolean },
): UseQueryResult<Data> {
  const { worker, database } = useWorkerSession();
  return useQuery({
    queryKey: ['local', worker.id, ...key],
    queryFn: ({ signal }) => readUntilCurrent(database, readData, signal),
    staleTime: Infinity,
    // A screen that opens on a cached result would show and speak a colour that has since changed.
    ...(options ?? { gcTime: 0 }),
  });
}
