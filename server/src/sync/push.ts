import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import type { Referral } from '@domain/records';
import { parsePushItem } from '@domain/sync-merge';
import {
  type PushItem,
  type PushResult,
  SYNC_ENTITIES,
  type SyncEntity,
} from '@domain/sync-protocol';

import { deleteUnusedAttachments } from '../attachments/attachments';
import type { Caller } from '../auth/authenticate';
import { grantDueAwards } from '../certification/certifications';
import type { Transaction } from '../database/database';
import { clampedEdits } from '../database/schema/sync';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { queueReferralMessages } from '../sms/queue-messages';
import { releaseMessages } from '../sms/restored-messages';
import { refreshCaseCandidates } from '../team/case-candidates';
import { saveChildRemovals } from './child-removals';
import { planPush, type PushPlan } from './plan-push';
import { loadPushContext, type PushContext } from './push-context';
import { insertRows, type RecordRow, replaceRows } from './record-tables';
import { incrementRevisions } from './revisions';

const MAX_ATTEMPT_COUNT = 5;
/** Unique violation and deadlock: a concurrent push inserted the same record. */
const CONFLICT_ERROR_CODES = ['23505', '40P01'];
const CERTIFICATION_ENTITIES: SyncEntity[] = ['assessment', 'quizAttempt', 'signOff'];

function isConflictError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && CONFLICT_ERROR_CODES.includes(cause.code ?? '');
}

/** Returns the children whose assessments or referrals the plan writes. */
function listScreenedChildIds(plan: PushPlan): string[] {
  return [...plan.writes.values()].flatMap(({ record }) =>
    'childId' in record ? [record.childId] : [],
  );
}

async function applyPlan(
  transaction: Transaction,
  { caller, now }: PushContext,
  plan: PushPlan,
  revisions: Map<string, number>,
): Promise<void> {
  const listWrittenRows = (entity: SyncEntity, isNew: boolean): RecordRow[] =>
    [...plan.writes.values()]
      .filter((write) => write.entity === entity && write.isNew === isNew)
      .map(({ record, ownerId }) => ({ ...record, ownerId, revision: revisions.get(ownerId)! }));

  for (const entity of SYNC_ENTITIES) {
    await insertRows(transaction, entity, listWrittenRows(entity, true));
    await replaceRows(transaction, entity, listWrittenRows(entity, false));
  }
  await queueReferralMessages(transaction, listWrittenRows('referral', true) as Referral[], now);
  await releaseMessages(transaction, plan.recoveredReferrals);
  await refreshCaseCandidates(transaction, caller.team.id, listScreenedChildIds(plan));
  await saveChildRemovals(transaction, {
    ownerId: caller.worker.id,
    revision: revisions.get(caller.worker.id)!,
    childIds: [...plan.removedChildIds],
  });
  if (plan.clampedTimestamps.size > 0) {
    const rows = [...plan.clampedTimestamps].map(([itemId, updatedAt]) => ({ itemId, updatedAt }));
    await transaction.insert(clampedEdits).values(rows).onConflictDoNothing();
  }
  await deleteUnusedAttachments(
    transaction,
    listWrittenRows('child', false).map(({ id }) => id),
  );
}

/** Returns the workers whose certification the plan may advance. */
function listAwardCandidateIds(plan: PushPlan): string[] {
  const workerIds = [...plan.writes.values()]
    .filter(({ entity, isNew }) => isNew && CERTIFICATION_ENTITIES.includes(entity))
    .map(({ record }) => record.workerId);
  return [...new Set(workerIds)];
}

/**
 * Applies `items` in order, in one transaction, and returns one result for each.
 *
 * The counters to lock are known only after reading, because late work for a reassigned child and
 * sign-offs belong to other workers. Such a push runs a second time with those workers locked.
 */
export async function pushItems(
  { database, clock, content }: Dependencies,
  caller: Caller,
  pushedItems: PushItem[],
): Promise<PushResult[]> {
  const items = pushedItems.map((item) => ({ id: item.id, ...parsePushItem(item) }));
  const validItems = items.filter((item) => 'entity' in item);
  const lockedIds = new Set([caller.worker.id]);

  async function attemptPush(transaction: Transaction): Promise<PushResult[] | null> {
    const revisions = await incrementRevisions(transaction, lockedIds);
    const now = clock.now();
    const context = await loadPushContext(transaction, { caller, items: validItems, now });
    const plan = planPush(items, context, content);
    const candidateIds = listAwardCandidateIds(plan);
    for (const { ownerId } of plan.writes.values()) lockedIds.add(ownerId);
    for (const workerId of candidateIds) lockedIds.add(workerId);
    if (lockedIds.size > revisions.size) return null;

    await applyPlan(transaction, context, plan, revisions);
    await grantDueAwards(transaction, {
      teamId: caller.team.id,
      workerIds: candidateIds,
      modules: content.modules,
      now,
    });
    return plan.results;
  }

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    try {
      const results = await database.transaction(attemptPush);
      if (results) return results;
    } catch (error) {
      if (!isConflictError(error)) throw error;
    }
  }
  throw new ApiError('unavailable', `Push conflicted ${MAX_ATTEMPT_COUNT} times with other writes`);
}
