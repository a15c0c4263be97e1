import { addDays } from 'date-fns/addDays';
import { and, eq } from 'drizzle-orm';

import type { EntityRecord } from '@domain/sync-merge';
import { SYNC_ENTITIES, type SyncEntity, type SyncRecord } from '@domain/sync-protocol';

import type { Caller } from '../auth/authenticate';
import { equalsAny } from '../database/conditions';
import type { Transaction } from '../database/database';
import { childRemovals } from '../database/schema/screening';
import { clampedEdits } from '../database/schema/sync';
import { centres, villages, workers } from '../database/schema/teams';
import { listRows } from './record-tables';

const RECOVERY_DAYS = 30;

export type ValidItem = EntityRecord & { id: string };

export interface OwnedRecord<Entity extends SyncEntity> {
  record: SyncRecord<Entity>;
  ownerId: string;
}

/** All that the database holds about the records of one push. */
export interface PushContext {
  caller: Caller;
  now: Date;
  /** True for 30 days after a restore from backup, which may have undone reassignments. */
  isRecovering: boolean;
  /** By record id. Each accepted item is added, so that later items find their parents. */
  stored: { [Entity in SyncEntity]: Map<string, OwnedRecord<Entity>> };
  /** The team of each village, centre and worker that is referred to, by id. */
  teamIds: Record<'village' | 'centre' | 'worker', Map<string, string>>;
  /** The children that were moved away from the caller. */
  formerChildIds: Set<string>;
  /** The `updatedAt` already given to items stamped in the future, by item id. */
  clampedTimestamps: Map<string, string>;
}

type Reference = [kind: SyncEntity | 'village' | 'centre' | 'worker', id: string | null];

function listParents(item: EntityRecord): Reference[] {
  switch (item.entity) {
    case 'child':
      return [['village', item.record.villageId]];
    case 'assessment':
      return [
        ['child', item.record.childId],
        ['assessment', item.record.replacesId],
      ];
    case 'referral':
      return [
        ['child', item.record.childId],
        ['assessment', item.record.assessmentId],
        ['centre', item.record.centreId],
      ];
    default:
      return [];
  }
}

async function loadStored<Entity extends SyncEntity>(
  transaction: Transaction,
  entity: Entity,
  ids: string[],
): Promise<Map<string, OwnedRecord<Entity>>> {
  const rows = await listRows(transaction, entity, ids);
  return new Map(
    rows.map(({ ownerId, revision: _revision, ...record }) => [
      record.id,
      { ownerId, record: record as unknown as SyncRecord<Entity> },
    ]),
  );
}

async function loadTeamIds(
  transaction: Transaction,
  table: typeof villages | typeof centres | typeof workers,
  ids: string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const rows = await transaction
    .select({ id: table.id, teamId: table.teamId })
    .from(table)
    .where(equalsAny(table.id, ids));
  return new Map(rows.map(({ id, teamId }) => [id, teamId]));
}

async function loadFormerChildIds(
  transaction: Transaction,
  workerId: string,
  childIds: string[],
): Promise<Set<string>> {
  if (childIds.length === 0) return new Set();
  const rows = await transaction
    .select({ childId: childRemovals.childId })
    .from(childRemovals)
    .where(and(eq(childRemovals.ownerId, workerId), equalsAny(childRemovals.childId, childIds)));
  return new Set(rows.map(({ childId }) => childId));
}

async function loadClampedTimestamps(
  transaction: Transaction,
  items: ValidItem[],
): Promise<Map<string, string>> {
  const itemIds = items.map(({ id }) => id);
  const rows = await transaction
    .select()
    .from(clampedEdits)
    .where(equalsAny(clampedEdits.itemId, itemIds));
  return new Map(rows.map(({ itemId, updatedAt }) => [itemId, updatedAt]));
}

/** Reads with one query a table, whatever the number of items. */
export async function loadPushContext(
  transaction: Transaction,
  { caller, items, now }: { caller: Caller; items: ValidItem[]; now: Date },
): Promise<PushContext> {
  const references = items.flatMap((item): Reference[] => [
    [item.entity, item.record.id],
    ['worker', item.record.workerId],
    ...listParents(item),
  ]);
  const listIds = (kind: Reference[0]): string[] => [
    ...new Set(references.flatMap(([otherKind, id]) => (otherKind === kind && id ? [id] : []))),
  ];

  const storedEntries = [];
  for (const entity of SYNC_ENTITIES) {
    storedEntries.push([entity, await loadStored(transaction, entity, listIds(entity))]);
  }
  const stored: PushContext['stored'] = Object.fromEntries(storedEntries);

  const callerId = caller.worker.id;
  const foreignChildren = [...stored.child.values()].filter(({ ownerId }) => ownerId !== callerId);
  const foreignChildIds = foreignChildren.map(({ record }) => record.id);
  const otherWorkerIds = [
    ...listIds('worker').filter((id) => id !== callerId),
    ...foreignChildren.map(({ ownerId }) => ownerId),
  ];
  return {
    caller,
    now,
    isRecovering: caller.epoch !== null && now < addDays(caller.epoch.startedAt, RECOVERY_DAYS),
    stored,
    teamIds: {
      village: await loadTeamIds(transaction, villages, listIds('village')),
      centre: await loadTeamIds(transaction, centres, listIds('centre')),
      worker: await loadTeamIds(transaction, workers, otherWorkerIds),
    },
    formerChildIds: await loadFormerChildIds(transaction, callerId, foreignChildIds),
    clampedTimestamps: await loadClampedTimestamps(transaction, items),
  };
}
