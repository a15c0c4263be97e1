import { and, eq } from 'drizzle-orm';

import type { Worker } from '@domain/team';
import type { NewWorker } from '@domain/team-dashboard';

import { equalsAny } from '../database/conditions';
import type { Database, Queryable } from '../database/database';
import { villages, workers } from '../database/schema/teams';
import { ApiError } from '../http/api-error';
import { workerColumns } from './workers';

export interface TeamMember {
  worker: Worker;
  deactivatedAt: string | null;
}

/** Throws unless `workerId` is in the supervisor's team. */
export async function getTeamMember(
  database: Database,
  supervisor: Worker,
  workerId: string,
): Promise<TeamMember> {
  const [member] = await database
    .select({ worker: workerColumns, deactivatedAt: workers.deactivatedAt })
    .from(workers)
    .where(and(eq(workers.id, workerId), eq(workers.teamId, supervisor.teamId)));
  if (!member) throw new ApiError('forbidden', `Worker ${workerId} is not in the caller's team`);
  return member;
}

/** Like `getTeamMember`, but refuses a supervisor, whose access only the operator manages. */
export async function getManagedWorker(
  database: Database,
  supervisor: Worker,
  workerId: string,
): Promise<TeamMember> {
  const member = await getTeamMember(database, supervisor, workerId);
  if (member.worker.role === 'supervisor') {
    throw new ApiError('forbidden', `Worker ${workerId} is a supervisor`);
  }
  return member;
}

/** Repeating the call with the same `id` returns the worker that the first call added. */
export async function addTeamWorker(
  database: Database,
  supervisor: Worker,
  newWorker: NewWorker,
  now: Date,
): Promise<Worker> {
  const { teamId } = supervisor;
  const villageIds = [...new Set(newWorker.villageIds)];
  const villageCount = await database.$count(
    villages,
    and(eq(villages.teamId, teamId), equalsAny(villages.id, villageIds)),
  );
  if (villageCount < villageIds.length) {
    throw new ApiError('invalidRequest', "villageIds has a village outside the caller's team");
  }
  await database
    .insert(workers)
    .values({
      ...newWorker,
      villageIds,
      teamId,
      role: 'worker',
      supervisorId: supervisor.id,
      createdAt: now.toISOString(),
    })
    .onConflictDoNothing();
  return (await getManagedWorker(database, supervisor, newWorker.id)).worker;
}

/** Null reactivates the worker. Sessions stay, so that unsynced work can still be uploaded. */
export async function setDeactivatedAt(
  database: Queryable,
  workerId: string,
  deactivatedAt: string | null,
): Promise<void> {
  await database.update(workers).set({ deactivatedAt }).where(eq(workers.id, workerId));
}
