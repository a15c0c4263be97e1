import type { PullResponse } from '@/services/api/api-types';
import { clampUpdatedAt, type EntityRecord, mergeRecord, parsePushItem } from '@domain/sync-merge';
import {
  type PushItem,
  type PushResult,
  SYNC_ENTITIES,
  type SyncEntity,
  type SyncRecord,
} from '@domain/sync-protocol';

type Row = EntityRecord & { ownerId: string; revision: number };

export type RecordPage = Pick<
  PullResponse,
  'cursor' | 'hasMore' | 'reset' | 'changes' | 'removedChildIds'
>;

/** The server's records, ownership and cursors, in memory. */
export class FakeRecordStore {
  pageSize = 1_000;

  private rows = new Map<string, Row>();
  private removals: { childId: string; ownerId: string; revision: number }[] = [];
  private revision = 0;
  private epoch = 1;

  constructor(private readonly hasVillage: (villageId: string) => boolean) {}

  list<Entity extends SyncEntity>(entity: Entity, ownerId?: string): SyncRecord<Entity>[] {
    return [...this.rows.values()]
      .filter((row) => row.entity === entity && (!ownerId || row.ownerId === ownerId))
      .map((row) => row.record as SyncRecord<Entity>);
  }

  /** Writes a record as the server itself would, such as a new SMS state. */
  put<Entity extends SyncEntity>(entity: Entity, record: SyncRecord<Entity>): void {
    const entry = { entity, record } as EntityRecord;
    const ownerId = this.findParent(entry)?.ownerId ?? record.workerId;
    this.rows.set(record.id, { ...entry, ownerId, revision: ++this.revision });
  }

  reassignChild(childId: string, workerId: string): void {
    for (const { entity, record, ownerId } of [...this.rows.values()]) {
      if (record.id === childId) {
        this.removals.push({ childId, ownerId, revision: ++this.revision });
        this.put(entity, { ...record, workerId });
      } else if ('childId' in record && record.childId === childId) {
        this.put(entity, record);
      }
    }
  }

  /** Returns a function that restores the present records and starts a new epoch. */
  createBackup(): () => void {
    const backup = { rows: new Map(this.rows), removals: [...this.removals] };
    return () => {
      this.rows = new Map(backup.rows);
      this.removals = [...backup.removals];
      this.epoch += 1;
    };
  }

  push(workerId: string, item: PushItem, now: Date): PushResult {
    const { id } = item;
    const entry = parsePushItem(item);
    if ('status' in entry) return { id, ...entry };
    if (entry.entity === 'child' && !this.hasVillage(entry.record.villageId)) {
      return { id, status: 'retry', reason: 'missingParent', detail: 'villageId' };
    }
    const parent = this.findParent(entry);
    if ('childId' in entry.record && !parent) {
      return { id, status: 'retry', reason: 'missingParent', detail: 'childId' };
    }
    const stored = this.rows.get(entry.record.id);
    if (!this.canWrite(workerId, entry, parent ?? stored)) {
      return { id, status: 'rejected', reason: 'forbidden' };
    }
    const updatedAt = clampUpdatedAt(entry.record.updatedAt, stored?.record.updatedAt, now);
    const incoming = { ...entry.record, updatedAt };
    const { record, status } = mergeRecord(entry.entity, incoming, stored?.record);
    if (JSON.stringify(record) !== JSON.stringify(stored?.record)) this.put(entry.entity, record);
    return { id, status };
  }

  pull(workerId: string, since: string | undefined): RecordPage {
    const [epoch, sinceRevision = 0] = (since ?? `${this.epoch}.0`).split('.').map(Number);
    if (epoch !== this.epoch) return { ...this.pull(workerId, undefined), reset: true };

    const isNew = (row: { ownerId: string; revision: number }): boolean =>
      row.ownerId === workerId && row.revision > sinceRevision;
    const newRows = [...this.rows.values()]
      .filter(isNew)
      .sort((first, second) => first.revision - second.revision);
    const rows = newRows.slice(0, this.pageSize);
    const hasMore = rows.length < newRows.length;
    const changes = SYNC_ENTITIES.flatMap((entity) => {
      const records = rows.filter((row) => row.entity === entity).map((row) => row.record);
      return records.length > 0 ? [[entity, records]] : [];
    });
    const removedChildIds = this.removals
      .filter((removal) => isNew(removal) && this.rows.get(removal.childId)?.ownerId !== workerId)
      .map(({ childId }) => childId);
    return {
      cursor: `${this.epoch}.${hasMore ? rows.at(-1)?.revision : this.revision}`,
      hasMore,
      ...(rows.length > 0 && { changes: Object.fromEntries(changes) }),
      ...(removedChildIds.length > 0 && { removedChildIds }),
    };
  }

  private findParent({ record }: EntityRecord): Row | undefined {
    return 'childId' in record ? this.rows.get(record.childId) : undefined;
  }

  /** A former owner may still upload work on a child. */
  private canWrite(workerId: string, entry: EntityRecord, owningRow: Row | undefined): boolean {
    if (entry.entity === 'signOff') {
      return entry.record.supervisorId === workerId && entry.record.workerId !== workerId;
    }
    if (!owningRow) return entry.record.workerId === workerId;
    const isFormerOwner = this.removals.some(
      ({ childId, ownerId }) => childId === owningRow.record.id && ownerId === workerId,
    );
    return owningRow.ownerId === workerId || isFormerOwner;
  }
}
