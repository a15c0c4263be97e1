import type { EntityRecord } from '../../domain/sync-merge';

export type HeldRecord = EntityRecord;

/** One successful save. */
export interface SavedVersion {
  entry: HeldRecord;
  /** The version that the phone showed when this one was saved. */
  base: SavedVersion | undefined;
  /** By the server's clock. */
  savedAtMs: number;
  /** After a restore that neither the backup nor any phone had this version for. */
  isUnrecoverable: boolean;
  /** After a restore or a late request, either of which can deliver it after its successors. */
  mayArriveLate: boolean;
}

/** The fields that a worker sets. The simulation makes them unique to each version. */
function getFingerprint({ entity, record }: HeldRecord): string {
  const serverFields = ['updatedAt', 'smsState', 'reminderSmsState', 'smsDropReason'];
  const ignoredFields = entity === 'child' ? [...serverFields, 'workerId'] : serverFields;
  const fieldNames = Object.keys(record).filter((name) => !ignoredFields.includes(name));
  return JSON.stringify(record, fieldNames.sort());
}

/** What the workers saved, kept apart from the code under test. */
export class Ledger {
  readonly versions: SavedVersion[] = [];

  findVersion(entry: HeldRecord): SavedVersion | undefined {
    const fingerprint = getFingerprint(entry);
    return this.versions.find(
      (version) =>
        version.entry.record.id === entry.record.id &&
        getFingerprint(version.entry) === fingerprint,
    );
  }

  recordSave(entry: HeldRecord, baseEntry: HeldRecord | undefined, savedAt: Date): void {
    const base = baseEntry && this.findVersion(baseEntry);
    this.versions.push({
      entry,
      base,
      savedAtMs: savedAt.getTime(),
      isUnrecoverable: false,
      mayArriveLate: false,
    });
  }

  recordLateArrival(): void {
    for (const version of this.versions) version.mayArriveLate = true;
  }

  /** `copies` is every record in the restored database and on every phone. */
  recordRestore(copies: HeldRecord[]): void {
    this.recordLateArrival();
    const fingerprints = new Set(copies.map(getFingerprint));
    const lessonKeys = new Set(copies.flatMap(listLessonKeys));
    for (const version of this.versions) {
      version.isUnrecoverable ||=
        version.entry.entity === 'moduleProgress'
          ? !listLessonKeys(version.entry).every((key) => lessonKeys.has(key))
          : !fingerprints.has(getFingerprint(version.entry));
    }
  }
}

export function listLessonKeys({ entity, record }: HeldRecord): string[] {
  if (entity !== 'moduleProgress') return [];
  return record.lessonsDone.map((lessonId) => `${record.id} ${lessonId}`);
}
