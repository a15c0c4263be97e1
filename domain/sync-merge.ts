import type * as z from 'zod';

import {
  type PushItem,
  type PushResult,
  RECORD_SCHEMAS,
  type SyncEntity,
  type SyncRecord,
} from './sync-protocol';

/** A record together with its entity name. */
export type EntityRecord<Entity extends SyncEntity = SyncEntity> = {
  [Name in Entity]: { entity: Name; record: SyncRecord<Name> };
}[Entity];

export type PushFailure = Omit<PushResult, 'id'>;

type MergeRule<Entity extends SyncEntity> = (
  incoming: SyncRecord<Entity>,
  stored: SyncRecord<Entity>,
) => { record: SyncRecord<Entity>; status: 'applied' | 'superseded' };

/** Compares two records of one entity. Their values are primitives or arrays of primitives. */
export function areRecordsEqual<Fields extends object>(first: Fields, second: Fields): boolean {
  return (Object.keys(first) as (keyof Fields)[]).every(
    (key) => JSON.stringify(first[key]) === JSON.stringify(second[key]),
  );
}

/** The later `updatedAt` wins. On a tie the stored record stays, so a repeated push is a no-op. */
function keepLatest<Fields extends { updatedAt: string }>(
  edit: Fields,
  stored: Fields,
): { record: Fields; status: 'applied' | 'superseded' } {
  if (edit.updatedAt > stored.updatedAt) return { record: edit, status: 'applied' };
  return { record: stored, status: areRecordsEqual(edit, stored) ? 'applied' : 'superseded' };
}

/** For append-only entities. `updatedAt` is not compared, because it may have been clamped. */
function keepStored<Fields extends { updatedAt: string }>(
  incoming: Fields,
  stored: Fields,
): { record: Fields; status: 'applied' | 'superseded' } {
  return keepLatest({ ...incoming, updatedAt: stored.updatedAt }, stored);
}

const MERGE_RULES: { [Entity in SyncEntity]: MergeRule<Entity> } = {
  child: (incoming, stored) => keepLatest({ ...incoming, workerId: stored.workerId }, stored),
  assessment: keepStored,
  // The parents and the author are fixed, and the SMS fields are the server's.
  referral: ({ centreId, urgency, outcome, dueBy, updatedAt }, stored) =>
    keepLatest({ ...stored, centreId, urgency, outcome, dueBy, updatedAt }, stored),
  moduleProgress: (incoming, stored) => ({
    record: {
      ...keepLatest(incoming, stored).record,
      lessonsDone: [...new Set([...stored.lessonsDone, ...incoming.lessonsDone])].slice(0, 100),
    },
    status: 'applied',
  }),
  quizAttempt: keepStored,
  signOff: keepStored,
};

/** Returns the record that the server keeps when `incoming` is pushed, and the item's status. */
export function mergeRecord<Entity extends SyncEntity>(
  entity: Entity,
  incoming: SyncRecord<Entity>,
  stored: SyncRecord<Entity> | undefined,
): ReturnType<MergeRule<Entity>> {
  return stored ? MERGE_RULES[entity](incoming, stored) : { record: incoming, status: 'applied' };
}

/**
 * Brings an `updatedAt` from the future back to `now`. The result stays 1 ms after
 * `storedUpdatedAt`, so that a clamped edit still replaces the record that it edits.
 */
export function clampUpdatedAt(
  updatedAt: string,
  storedUpdatedAt: string | undefined,
  now: Date,
): string {
  const minimumMs = storedUpdatedAt === undefined ? 0 : Date.parse(storedUpdatedAt) + 1;
  const limit = new Date(Math.max(now.getTime(), minimumMs)).toISOString();
  return updatedAt < limit ? updatedAt : limit;
}

/** Names each invalid field and never quotes its value. */
export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Validates one item's record against the schema of its entity. */
export function parsePushItem({ entity, record }: PushItem): EntityRecord | PushFailure {
  const result = RECORD_SCHEMAS[entity].safeParse(record);
  return result.success
    ? ({ entity, record: result.data } as EntityRecord)
    : { status: 'rejected', reason: 'invalid', detail: describeIssues(result.error) };
}
