import { createRequiredContext } from '@/providers/create-required-context';
import type { ApiClient } from '@/services/api/api-client';
import type { WorkerDatabase } from '@/services/database/worker-database';
import type { SyncEngine } from '@/services/sync/sync-engine';
import type { Worker } from '@domain/team';

export interface WorkerSession {
  worker: Worker;
  database: WorkerDatabase;
  api: ApiClient;
  syncEngine: SyncEngine;
}

export const [WorkerSessionContext, useWorkerSession] =
  createRequiredContext<WorkerSession>('WorkerSession');
