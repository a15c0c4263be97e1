import type { Referral } from '../../domain/records';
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

/** What the workers saved and the gateway sent, kept apart from the code under test. */
export class Ledger {
  readonly versions: SavedVersion[] = [];
  /** By `<referralId> <kind>`. */
  readonly messages = new Map<string, { sentCount: number; allowedCount: number }>();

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

  recordMessage({ referralId, kind }: { referralId: string; kind: string }): void {
    const message = this.messages.get(`${referralId} ${kind}`) ?? { sentCount: 0, allowedCount: 1 };
    this.messages.set(`${referralId} ${kind}`, { ...message, sentCount: message.sentCount + 1 });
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
    for (const { entity, record } of copies) {
      if (entity === 'referral') this.allowUnheardMessages(record);
    }
  }

  /** A copy that predates the sending can make the server send the message again. */
  private allowUnheardMessages({ id, smsState, reminderSmsState }: Referral): void {
    for (const [kind, state] of Object.entries({
      referral: smsState,
      reminder: reminderSmsState,
    })) {
      const message = this.messages.get(`${id} ${kind}`);
      if (message && state !== 'sent') message.allowedCount = message.sentCount + 1;
    }
  }
}

export function listLessonKeys({ entity, record }: HeldRecord): string[] {
  if (entity !== 'moduleProgress') return [];
  return record.lessonsDone.map((lessonId) => `${record.id} ${lessonId}`);
}
