import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ValueKey } from '@/services/database/value-store';

import { useWorkerSession } from '../session/use-worker-session';
import { useNotice } from '../voice/use-notice';

export interface Draft<Values> {
  /** The values to start from; later saves do not change them. */
  query: UseQueryResult<Values>;
  save(values: Values): void;
  discard(): void;
}

/** Keeps an unfinished form across a lock or a restart. */
export function useDraft<Values>(key: ValueKey<Values>, createValues: () => Values): Draft<Values> {
  const { worker, database } = useWorkerSession();
  const { showSaveError } = useNotice();
  const query = useQuery({
    queryKey: ['draft', worker.id, key.name],
    queryFn: async () => (await database.drafts.get(key)) ?? createValues(),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return {
    query,
    save: (values) => void database.drafts.set(key, values).catch(showSaveError),
    discard: () => void database.drafts.delete(key).catch(showSaveError),
  };
}
