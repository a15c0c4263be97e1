import { useWorkerSession } from '@/providers/worker-session-provider';
import type { Worker } from '@domain/team';

import { useContent } from '../records/use-content';

/** The session's `worker` is as at sign-in; this one follows later changes of role and villages. */
export function useCurrentWorker(): Worker {
  const { worker } = useWorkerSession();
  return useContent().data?.worker ?? worker;
}
