import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useNotice } from '@/hooks/voice/use-notice';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { WorkerDatabase } from '@/services/database/worker-database';

/** Writes to the worker's database, offline too, and tells the worker when the write fails. */
export function useLocalMutation<Variables, Data>(
  writeData: (database: WorkerDatabase, variables: Variables) => Promise<Data>,
): UseMutationResult<Data, unknown, Variables> {
  const { database } = useWorkerSession();
  const { showSaveError } = useNotice();
  return useMutation({
    mutationFn: (variables) => writeData(database, variables),
    onError: showSaveError,
  });
}
