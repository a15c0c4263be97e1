import { eq } from 'drizzle-orm';

import type { StoredWorker, Worker } from '@domain/team';

import { equalsAny } from '../database/conditions';
import type { Transaction } from '../database/database';
import { sessions } from '../database/schema/auth';
import { syncEpoch } from '../database/schema/sync';
import { workers } from '../database/schema/teams';
import type { Logger } from '../logger';
import { toMatchKey } from '../tables/cells';
import { changeWorkerId } from '../team/change-worker-id';
import { listVillages } from '../team/villages';

/** What a phone reports at sign-in about the workers whose databases it holds. */
export interface PhoneWorkers {
  storedWorkers?: StoredWorker[];
  /** The one of `storedWorkers` whose PIN has unlocked the app. */
  unlockedWorkerId?: string;
}

/** Ignores case, punctuation and word order. One letter can distinguish two people: Opio, Apio. */
function hasSameName(first: StoredWorker, second: StoredWorker): boolean {
  const sortWords = (name: string): string => name.split(/\s+/).map(toMatchKey).sort().join('');
  return [toMatchKey, sortWords].some((getKey) => getKey(first.name) === getKey(second.name));
}

/** Stricter than an import's rule, because a wrong match gives one worker another's records. */
function isAddedAgainAs(lost: StoredWorker, added: Worker): boolean {
  const hasOtherPhone = lost.phone !== null && added.phone !== null && lost.phone !== added.phone;
  const hasOtherVillages =
    lost.villageIds.length > 0 &&
    added.villageIds.length > 0 &&
    !lost.villageIds.some((id) => added.villageIds.includes(id));
  return (
    added.createdAt >= lost.createdAt &&
    added.role === lost.role &&
    hasSameName(lost, added) &&
    !hasOtherPhone &&
    !hasOtherVillages
  );
}

/** The server deletes no worker who has signed in, so only a restore makes one unknown. */
async function listLostWorkers(
  transaction: Transaction,
  storedWorkers: StoredWorker[],
): Promise<StoredWorker[]> {
  if (storedWorkers.length === 0 || (await transaction.$count(syncEpoch)) === 0) return [];
  const storedIds = storedWorkers.map(({ id }) => id);
  const knownWorkers = await transaction
    .select({ id: workers.id })
    .from(workers)
    .where(equalsAny(workers.id, storedIds));
  return storedWorkers.filter(({ id }) => !knownWorkers.some((known) => known.id === id));
}

/** Locks the worker's row, so that the answer holds until commit. */
async function isNeverSignedIn(transaction: Transaction, workerId: string): Promise<boolean> {
  const isWorker = eq(workers.id, workerId);
  const [row] = await transaction.select().from(workers).where(isWorker).for('update');
  const sessionCount = await transaction.$count(sessions, eq(sessions.workerId, workerId));
  return row?.lastSyncAt === null && sessionCount === 0;
}

/** The new row gives no access: its worker still needs a code from a supervisor or the operator. */
async function insertLostWorker(transaction: Transaction, lost: StoredWorker): Promise<void> {
  const teamVillages = await listVillages(transaction, lost.teamId);
  const villageIds = teamVillages.map(({ id }) => id).filter((id) => lost.villageIds.includes(id));
  await transaction
    .insert(workers)
    .values({ ...lost, villageIds })
    .onConflictDoNothing();
}

/**
 * Brings back, under their former ids, the workers that a phone holds and a restore has lost.
 * Returns the worker to sign in: `codeWorker`, with the former id if they are a lost worker who
 * was added again.
 */
export async function recoverWorkers(
  transaction: Transaction,
  logger: Logger,
  codeWorker: Worker,
  { storedWorkers = [], unlockedWorkerId }: PhoneWorkers,
): Promise<Worker> {
  let worker = codeWorker;
  for (const lost of await listLostWorkers(transaction, storedWorkers)) {
    if (lost.teamId !== worker.teamId) {
      logger.warn({ workerId: lost.id, teamId: lost.teamId }, 'Lost worker of another team');
    } else if (
      lost.id === unlockedWorkerId &&
      isAddedAgainAs(lost, worker) &&
      (await isNeverSignedIn(transaction, worker.id))
    ) {
      await changeWorkerId(transaction, worker.id, lost.id);
      worker = { ...worker, id: lost.id };
    } else {
      await insertLostWorker(transaction, lost);
    }
  }
  return worker;
}
