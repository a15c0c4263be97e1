import type { ApiClient } from '../api/api-client';
import type { WorkerDatabase } from '../database/worker-database';
import type { Services } from '../services';
import type { FollowUpStep } from './sync-context';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import { uploadAttachments } from './transfer-attachments';

interface WorkerSyncOptions {
  database: WorkerDatabase;
  api: ApiClient;
  getLanguage(): string;
}

/** The app's engine, with every feature's follow-up step. */
export function createWorkerSyncEngine(services: Services, options: WorkerSyncOptions): SyncEngine {
  const followUpSteps: FollowUpStep[] = [uploadAttachments];
  const { clock, network } = services;
  return createSyncEngine({ ...options, clock, network, followUpSteps });
}
