import { RECORD_SCHEMAS, type SyncEntity, type SyncRecord } from '@domain/sync-protocol';

import type { StampingClock } from './corrected-clock';
import type { QueryBuilder, QueryQueue } from './query-queue';
import { replaceSyncItems, selectRecord, upsertRecords } from './record-queries';

/** A record as a caller supplies it; the writer sets `updatedAt`. */
export type Unstamped<Fields> = Omit<Fields, 'updatedAt'>;

/** Returns the next version of a record, or `current` itself to leave it unchanged. */
type Revise<Fields> = (current: Fields | null) => Unstamped<Fields>;

export interface RecordWriter {
  /**
   * Validates and stamps each record and queues it for upload, all in one transaction.
   * Returns the stored records in the order of `edits`. `writeDependents` joins the transaction.
   */
  writeAll<Entity extends SyncEntity>(
    entity: Entity,
    edits: { id: string; revise: Revise<SyncRecord<Entity>> }[],
    writeDependents?: (builder: QueryBuilder) => Promise<void>,
  ): Promise<SyncRecord<Entity>[]>;
  write<Entity extends SyncEntity>(
    entity: Entity,
    id: string,
    revise: Revise<SyncRecord<Entity>>,
  ): Promise<SyncRecord<Entity>>;
  /** Returns the stored record unchanged if `fields.id` exists, so a repeated save adds nothing. */
  append<Entity extends SyncEntity>(
    entity: Entity,
    fields: Unstamped<SyncRecord<Entity>> & { id: string },
  ): Promise<SyncRecord<Entity>>;
  /** Rejects if `id` does not exist. */
  update<Entity extends SyncEntity>(
    entity: Entity,
    id: string,
    changes: Partial<SyncRecord<Entity>>,
  ): Promise<SyncRecord<Entity>>;
}

export function applyChanges<Fields>(id: string, changes: Partial<Fields>): Revise<Fields> {
  return (current) => {
    if (!current) throw new Error(`No record has id ${id}`);
    return { ...current, ...changes };
  };
}

export function createRecordWriter(
  queue: QueryQueue,
  clock: StampingClock,
  createUuid: () => string,
  onWrite: () => void,
): RecordWriter {
  const writeAll: RecordWriter['writeAll'] = async (entity, edits, writeDependents) => {
    type Stored = SyncRecord<typeof entity>;
    const storedRecords = await queue.write(async (builder) => {
      const results: Stored[] = [];
      for (const { id, revise } of edits) {
        const current = await selectRecord(builder, entity, id);
        const fields = revise(current);
        if (current && fields === current) {
          results.push(current);
          continue;
        }
        const updatedAt = await clock.createStamp(builder, current?.updatedAt);
        const record = RECORD_SCHEMAS[entity].parse({ ...fields, updatedAt }) as Stored;
        await upsertRecords(builder, entity, [record]);
        await replaceSyncItems(builder, [{ entity, id }], createUuid);
        results.push(record);
      }
      await writeDependents?.(builder);
      return results;
    });
    onWrite();
    return storedRecords;
  };

  const write: RecordWriter['write'] = async (entity, id, revise) => {
    const [record] = await writeAll(entity, [{ id, revise }]);
    return record!;
  };

  return {
    writeAll,
    write,
    append: (entity, fields) => write(entity, fields.id, (current) => current ?? fields),
    update: (entity, id, changes) => write(entity, id, applyChanges(id, changes)),
  };
}
