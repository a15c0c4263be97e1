import { and, eq, sql } from 'drizzle-orm';

import type { Assessment, Child, Referral } from '@domain/records';
import type { SyncEntity, SyncRecord } from '@domain/sync-protocol';

import type { QueryQueue } from './query-queue';
import { selectRecords } from './record-queries';
import type { RecordWriter, Unstamped } from './record-writer';
import { records, removedChildren } from './schema';

/** What a list needs of a child. A trigger in the schema keeps it up to date. */
export interface ChildOverview {
  child: Omit<
    Child,
    | 'workerId'
    | 'householdId'
    | 'caregiverNameAudioPath'
    | 'caregiverLanguage'
    | 'consentAt'
    | 'deleted'
    | 'updatedAt'
  >;
  latestResult: Pick<Assessment, 'status' | 'referralReasons'> | null;
}

/** The lists are unordered, and include replaced assessments. */
export interface ChildRecords {
  child: Child;
  assessments: Assessment[];
  referrals: Referral[];
}

/** Reads leave out children who were deleted or reassigned, and include those who left care. */
export interface ChildRepository {
  get(id: string): Promise<Child | null>;
  /** One statement, for a screen that the worker is waiting for. */
  getRecords(id: string): Promise<ChildRecords | null>;
  list(): Promise<Child[]>;
  listByHousehold(householdId: string): Promise<Child[]>;
  /** In no particular order. */
  listOverviews(): Promise<ChildOverview[]>;
  /** Creates the child, or replaces every field. */
  save(child: Unstamped<Child>): Promise<Child>;
  /** Saves all of `children` or none. */
  saveAll(children: Unstamped<Child>[]): Promise<Child[]>;
  update(id: string, changes: Partial<Unstamped<Child>>): Promise<Child>;
  /** Keeps a tombstone, which syncs like any other edit. */
  delete(id: string): Promise<void>;
}

const IS_LISTED = sql`
  not ${records.record} ->> '$.deleted' and ${records.id} not in ${removedChildren}`;

/** The ids of listed children, for filtering the records that belong to them. */
export const LISTED_CHILD_IDS = sql`(
  select child_id from child_overviews where child_id not in ${removedChildren})`;

/** One value for the whole list, since each row has a fixed cost on the native bridge. */
const SELECT_OVERVIEWS = sql`
  select '[' || coalesce(group_concat(overview), '') || ']' from child_overviews
  where child_id not in ${removedChildren}`;

export function createChildRepository(queue: QueryQueue, writer: RecordWriter): ChildRepository {
  const listChildren = (condition = sql`true`): Promise<Child[]> =>
    queue.read((builder) => selectRecords(builder, 'child', and(IS_LISTED, condition)));

  return {
    get: async (id) => (await listChildren(eq(records.id, id)))[0] ?? null,
    async getRecords(id) {
      const rows = await queue.read((builder) =>
        builder
          .select({ entity: records.entity, record: records.record })
          .from(records)
          .where(and(eq(records.childId, id), sql`${id} not in ${removedChildren}`)),
      );
      const listRecords = <Entity extends SyncEntity>(entity: Entity): SyncRecord<Entity>[] =>
        rows.filter((row) => row.entity === entity).map((row) => row.record as SyncRecord<Entity>);
      const [child] = listRecords('child');
      if (!child || child.deleted) return null;
      return { child, assessments: listRecords('assessment'), referrals: listRecords('referral') };
    },
    list: () => listChildren(),
    listByHousehold: (householdId) => listChildren(eq(records.householdId, householdId)),
    async listOverviews() {
      const [row] = await queue.read((builder) => builder.values<[string]>(SELECT_OVERVIEWS));
      return JSON.parse(row![0]);
    },
    save: (child) => writer.write('child', child.id, () => ({ ...child })),
    saveAll: (children) =>
      writer.writeAll(
        'child',
        children.map((child) => ({ id: child.id, revise: () => ({ ...child }) })),
      ),
    update: (id, changes) => writer.update('child', id, changes),
    async delete(id) {
      await writer.update('child', id, { deleted: true });
    },
  };
}
