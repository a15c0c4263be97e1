import type { WorkerSession } from '@/stores/session-store';

import { createRequiredContext } from './create-required-context';

/** Mounted only while the app is unlocked, so no screen outside it can read a record. */
export const [WorkerSessionProvider, useWorkerSession] =
  createRequiredContext<WorkerSession>('WorkerSession');
