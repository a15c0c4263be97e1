import { randomUUID } from 'node:crypto';

import { FakeSqliteDriver } from '../../dev/fakes/fake-sqlite-driver';
import {
  openWorkerDatabase,
  type WorkerDatabase,
  type WorkerDatabaseOptions,
} from '../../src/services/database/worker-database';

export function buildDatabaseOptions(
  overrides: Partial<WorkerDatabaseOptions> = {},
): WorkerDatabaseOptions {
  return {
    workerId: randomUUID(),
    key: 'a'.repeat(64),
    sqlite: new FakeSqliteDriver(),
    clock: { now: () => new Date('2026-06-15T09:00:00.000Z') },
    crypto: { createUuid: randomUUID },
    ...overrides,
  };
}

export function openTestDatabase(
  overrides: Partial<WorkerDatabaseOptions> = {},
): Promise<WorkerDatabase> {
  return openWorkerDatabase(buildDatabaseOptions(overrides));
}
