import type { UseQueryResult } from '@tanstack/react-query';

import { useSnapshotQuery } from '@/hooks/records/use-snapshot-query';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ValueKey } from '@/services/database/value-store';

import { useNotice } from '../voice/use-notice';

export interface Draft<Values> {
  /** The values to start from; later saves do not change them. */
  query: UseQueryResult<Values>;
  save(values: Values): void;
  discard(): void;
}

/** Keeps an unfinished form across a lock or a restart. */
export function useDraft<Values>(key: ValueKey<Values>, createValues: () => Values): Draft<Values> {
  const { database } = useWorkerSession();
  const { showSaveError } = useNotice();
  const query = useSnapshotQuery(
    [key.name],
    async () => (await database.silentValues.get(key)) ?? createValues(),
  );
  return {
    query,
    save: (values) => void database.silentValues.set(key, values).catch(showSaveError),
    discard: () => void database.silentValues.delete(key).catch(showSaveError),
  };
}
