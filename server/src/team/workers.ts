import { randomUUID } from 'node:crypto';

import type { Worker } from '@domain/team';

import type { Queryable } from '../database/database';
import { workers } from '../database/schema/teams';

/** The columns that make up the API's `Worker`. */
export const workerColumns = {
  id: workers.id,
  teamId: workers.teamId,
  name: workers.name,
  role: workers.role,
  supervisorId: workers.supervisorId,
  phone: workers.phone,
  language: workers.language,
  villageIds: workers.villageIds,
  createdAt: workers.createdAt,
};

export async function createWorker(
  database: Queryable,
  fields: Omit<Worker, 'id' | 'createdAt'> & { id?: string },
  now: Date,
): Promise<Worker> {
  const worker = { id: randomUUID(), createdAt: now.toISOString(), ...fields };
  await database.insert(workers).values(worker);
  return worker;
}
