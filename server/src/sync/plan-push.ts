import type { Referral } from '@domain/records';
import { areRecordsEqual, clampUpdatedAt, mergeRecord, type PushFailure } from '@domain/sync-merge';
import type { PushResult, SyncEntity, SyncRecord } from '@domain/sync-protocol';

import type { ContentCatalog } from '../content/load-content';
import { mergeSentStates } from '../sms/restored-messages';
import { authorizeRecord, ItemError } from './authorize-record';
import type { OwnedRecord, PushContext, ValidItem } from './push-context';

export type Write = OwnedRecord<SyncEntity> & { entity: SyncEntity; isNew: boolean };

export interface PushPlan {
  /** One for each item, in the order of the items. */
  results: PushResult[];
  /** By entity and record id. A write also makes the owner's phones pull the record again. */
  writes: Map<string, Write>;
  /** The children in this push that the caller no longer owns. */
  removedChildIds: Set<string>;
  /** The `updatedAt` newly given to items stamped in the future, by item id. */
  clampedTimestamps: Map<string, string>;
  /** The stored referrals that this push uploads again after a restore, as merged. */
  recoveredReferrals: Referral[];
}

export type ParsedItem = ValidItem | (PushFailure & { id: string });

function normalizeRecord(item: ValidItem, content: ContentCatalog): SyncRecord<SyncEntity> {
  if (item.entity === 'child') {
    // A length limit can cut an emoji in half, and PostgreSQL refuses the lone surrogate.
    const { name, caregiverName } = item.record;
    return {
      ...item.record,
      name: name.toWellFormed(),
      caregiverName: caregiverName.toWellFormed(),
    };
  }
  if (item.entity !== 'quizAttempt') return item.record;
  const score = content.gradeAttempt(item.record);
  // During a deployment, another server process may already have the newer module.
  if (score === null) throw new ItemError('missingParent', 'moduleVersion');
  return { ...item.record, score };
}

function planItem(
  plan: PushPlan,
  item: ValidItem,
  context: PushContext,
  content: ContentCatalog,
): PushResult {
  const { id, entity } = item;
  const ownerId = authorizeRecord(context, item);
  const incoming = normalizeRecord(item, content);
  const storedRecords: Map<string, OwnedRecord<SyncEntity>> = context.stored[entity];
  const stored = storedRecords.get(incoming.id)?.record;

  const updatedAt =
    context.clampedTimestamps.get(id) ??
    clampUpdatedAt(incoming.updatedAt, stored?.updatedAt, context.now);
  if (updatedAt !== incoming.updatedAt) plan.clampedTimestamps.set(id, updatedAt);

  const { record: merged, status } = mergeRecord(entity, { ...incoming, updatedAt }, stored);
  let record = merged;
  if (item.entity === 'referral' && stored && context.isRecovering) {
    record = mergeSentStates(merged as Referral, item.record);
    plan.recoveredReferrals.push(record);
  }
  // An unchanged record is still written when the phone's copy differs, so that it is sent again.
  if (!stored || !areRecordsEqual(record, stored) || !areRecordsEqual(record, item.record)) {
    const key = `${entity}:${record.id}`;
    plan.writes.set(key, {
      entity,
      record,
      ownerId,
      isNew: plan.writes.get(key)?.isNew ?? !stored,
    });
    storedRecords.set(record.id, { record, ownerId });
  }
  if (ownerId !== context.caller.worker.id && entity !== 'signOff') {
    plan.removedChildIds.add('childId' in record ? record.childId : record.id);
  }
  return { id, status };
}

/** Decides each item's result and the rows to write, with no access to the database. */
export function planPush(
  items: ParsedItem[],
  context: PushContext,
  content: ContentCatalog,
): PushPlan {
  const plan: PushPlan = {
    results: [],
    writes: new Map(),
    removedChildIds: new Set(),
    clampedTimestamps: new Map(),
    recoveredReferrals: [],
  };
  for (const item of items) {
    try {
      plan.results.push('entity' in item ? planItem(plan, item, context, content) : item);
    } catch (error) {
      if (!(error instanceof ItemError)) throw error;
      plan.results.push({ id: item.id, ...error.failure });
    }
  }
  return plan;
}
