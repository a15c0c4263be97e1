import type { CalendarDate } from '@domain/calendar-date';
import type { Certification } from '@domain/certification';
import type { GrowthStandards } from '@domain/growth-standards';

import { type AttachmentRepository, createAttachmentRepository } from './attachment-repository';
import type { ProgrammeContent } from '../api/api-types';
import { type ChildRepository, createChildRepository } from './child-repository';
import { type CorrectedClock, type DeviceClock, loadCorrectedClock } from './corrected-clock';
import { migrateDatabase } from './migrations';
import { createOutbox, type Outbox } from './outbox';
import { CERTIFICATION_KEY, createPullStore, type PullStore } from './pull-store';
import { createQueryQueue } from './query-queue';
import { createRecordWriter } from './record-writer';
import type { SqliteDriver } from './sqlite-driver';
import { createSyncItemRepository, type SyncItemRepository } from './sync-item-repository';
import { createTrainingRepositories, type TrainingRepositories } from './training-repositories';
import {
  type CachedValue,
  createCachedValue,
  createValueStore,
  defineValueKey,
  type ValueStore,
} from './value-store';
import { type ChildVisit, listVisits } from './visit-plans';
import {
  type AssessmentRepository,
  createAssessmentRepository,
  createReferralRepository,
  type ReferralRepository,
} from './visit-repositories';

/** `save` is a record written on this phone; `other` is a sync result or a stored value. */
export type DatabaseChange = 'save' | 'other';

export interface WorkerDatabase extends TrainingRepositories {
  children: ChildRepository;
  attachments: AttachmentRepository;
  assessments: AssessmentRepository;
  referrals: ReferralRepository;
  /** The visits of the next 7 days, unordered, for the children in care. */
  listVisits(today: CalendarDate): Promise<ChildVisit[]>;
  syncItems: SyncItemRepository;
  certification: { get(): Promise<Certification | null> };
  content: CachedValue<ProgrammeContent>;
  growthStandards: CachedValue<GrowthStandards>;
  /** Preferences and cached copies. A write notifies subscribers. */
  values: ValueStore;
  /** The same store without notification, for drafts and for state that no query reads. */
  silentValues: ValueStore;
  /** The only source of the current time for anything that is saved or compared with a record. */
  clock: CorrectedClock;
  /** For the sync engine. */
  outbox: Outbox;
  pullStore: PullStore;
  /** Calls `listener` after each commit. Returns a function that unsubscribes. */
  subscribe(listener: (change: DatabaseChange) => void): () => void;
  close(): Promise<void>;
}

export interface WorkerDatabaseOptions {
  workerId: string;
  /** The SQLCipher key: 32 random bytes in hexadecimal. */
  key: string;
  sqlite: SqliteDriver;
  clock: DeviceClock;
  crypto: { createUuid(): string };
}

export function getWorkerDatabaseName(workerId: string): string {
  return `worker-${workerId}.db`;
}

export async function openWorkerDatabase(options: WorkerDatabaseOptions): Promise<WorkerDatabase> {
  const listeners = new Set<(change: DatabaseChange) => void>();
  // A copy, or a read that one listener starts would be told of the commit that preceded it.
  const notifyListeners = (change: DatabaseChange): void =>
    [...listeners].forEach((listener) => listener(change));
  const notifySave = (): void => notifyListeners('save');
  const notifyOther = (): void => notifyListeners('other');
  const createUuid = (): string => options.crypto.createUuid();

  const connection = await options.sqlite.open(
    getWorkerDatabaseName(options.workerId),
    options.key,
  );
  await migrateDatabase(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  const queue = createQueryQueue(connection);
  const clock = await loadCorrectedClock(queue, options.clock, notifyOther);
  const writer = createRecordWriter(queue, clock, createUuid, notifySave);
  const values = createValueStore(queue, notifyOther);

  return {
    children: createChildRepository(queue, writer),
    attachments: createAttachmentRepository(queue, writer, notifyOther),
    assessments: createAssessmentRepository(queue, writer),
    referrals: createReferralRepository(queue, writer),
    listVisits: (today) => listVisits(queue, today),
    ...createTrainingRepositories(queue, writer),
    syncItems: createSyncItemRepository(queue),
    certification: { get: () => values.get(CERTIFICATION_KEY) },
    content: createCachedValue(queue, defineValueKey('content'), notifyOther),
    growthStandards: createCachedValue(queue, defineValueKey('growthStandards'), notifyOther),
    values,
    silentValues: createValueStore(queue),
    clock,
    outbox: createOutbox(queue, notifyOther),
    pullStore: createPullStore(queue, options.workerId, createUuid, notifyOther),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: queue.close,
  };
}
