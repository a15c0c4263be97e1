import type { LanguageSummary } from '@domain/language-pack';

import type { ApiClient } from '../api/api-client';
import { type ContentDownloader, createContentDownloader } from '../content/content-downloader';
import type { WorkerDatabase } from '../database/worker-database';
import type { Services } from '../services';
import type { FollowUpStep, SyncContext } from './sync-context';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import { uploadAttachments } from './transfer-attachments';

export interface WorkerSyncOptions {
  database: WorkerDatabase;
  api: ApiClient;
  getLanguage(): string;
  /** Receives the content's list of language packs after each sync. */
  onLanguagesListed?(languages: LanguageSummary[]): Promise<void>;
}

export interface WorkerSyncEngine extends SyncEngine {
  /** Has its own queue: a download can take half an hour, and must not hold up later steps. */
  contentDownloader: ContentDownloader;
}

/** The app's engine, with every feature's follow-up step. */
export function createWorkerSyncEngine(
  services: Services,
  options: WorkerSyncOptions,
): WorkerSyncEngine {
  const { clock, network, contentFileStore: fileStore } = services;
  const contentDownloader = createContentDownloader({ ...options, fileStore });

  async function reportLanguages({ database }: SyncContext): Promise<void> {
    const content = await database.content.get();
    if (content) await options.onLanguagesListed?.(content.languages);
  }

  const followUpSteps: FollowUpStep[] = [
    reportLanguages,
    uploadAttachments,
    contentDownloader.queueUpdates,
  ];
  const engine = createSyncEngine({ ...options, clock, network, followUpSteps });
  return {
    ...engine,
    contentDownloader,
    waitUntilIdle: () => engine.waitUntilIdle().then(contentDownloader.waitUntilIdle),
    stop: () => engine.stop().then(contentDownloader.stop),
  };
}
