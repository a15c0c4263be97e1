import { isDeepStrictEqual } from 'node:util';

import { type HeldRecord, type Ledger, listLessonKeys, type SavedVersion } from './ledger';
import type { SimulatedPhone } from './simulated-phone';
import type { SimulatedServer } from './simulated-server';

type ServerRecord = HeldRecord & { ownerId: string };

/** Stamps are pushed apart by 1 ms each; the simulation's steps are at least a second apart. */
const STAMP_TOLERANCE_MS = 500;

const describeRecord = ({ entity, record }: HeldRecord): string => `${entity} ${record.id}`;

function getClockErrorMs({ entry, savedAtMs }: SavedVersion): number {
  return Date.parse(entry.record.updatedAt) - savedAtMs;
}

function isDescendant(version: SavedVersion, ancestor: SavedVersion): boolean {
  return !!version.base && (version.base === ancestor || isDescendant(version.base, ancestor));
}

/** `version` must win if it edited `other`, or if it is later and both had the right time. */
function mustReplace(version: SavedVersion, other: SavedVersion): boolean {
  // A stamp from the future is clamped, so its edit counts as made when it arrives.
  if (other.mayArriveLate && getClockErrorMs(other) > STAMP_TOLERANCE_MS) return false;
  const hasRightTime = (candidate: SavedVersion): boolean =>
    Math.abs(getClockErrorMs(candidate)) <= STAMP_TOLERANCE_MS;
  const isLater = version.savedAtMs > other.savedAtMs && [version, other].every(hasRightTime);
  return isLater || isDescendant(version, other);
}

function findLoss(version: SavedVersion, ledger: Ledger, records: ServerRecord[]): string | null {
  const { entry } = version;
  const copies = records.filter(({ record }) => record.id === entry.record.id);
  const [copy] = copies;
  if (!copy || copies.length > 1) return `is on the server ${copies.length} times`;
  if (entry.entity === 'moduleProgress') {
    const keptKeys = listLessonKeys(copy);
    return listLessonKeys(entry).every((key) => keptKeys.includes(key)) ? null : 'lost a lesson';
  }
  const keptVersion = ledger.findVersion(copy);
  if (!keptVersion) return 'has values on the server that no phone saved';
  if (!mustReplace(version, keptVersion)) return null;
  return `lost its edit of ${new Date(version.savedAtMs).toISOString()} to an older one`;
}

export function findLostRecords(ledger: Ledger, serverRecords: ServerRecord[]): string[] {
  return ledger.versions.flatMap((version) => {
    const loss = version.isUnrecoverable ? null : findLoss(version, ledger, serverRecords);
    return loss ? `${describeRecord(version.entry)} ${loss}` : [];
  });
}

/** Checked during a run, since a later edit or restore sends a skipped record again. */
export async function findSkippedRecords(
  phone: SimulatedPhone,
  server: SimulatedServer,
): Promise<string[]> {
  const cursor = await phone.getCursor();
  if (cursor === null) return [];
  const heldIds = (await phone.listRecords()).map(({ record }) => record.id);
  return (await server.listIdsBehindCursor(phone.worker.id, cursor))
    .filter((id) => !heldIds.includes(id))
    .map((id) => `${phone.name} lacks ${id}, which its cursor has passed`);
}

/** A phone must hold exactly its worker's records, with nothing left to upload. */
export async function findDisagreements(
  phone: SimulatedPhone,
  serverRecords: ServerRecord[],
): Promise<string[]> {
  const faults = (await phone.database.syncItems.list()).map(
    ({ entity, record, lastError }) => `has unsynced ${entity} ${record.id} (${lastError})`,
  );
  const expected = serverRecords.filter(({ ownerId }) => ownerId === phone.worker.id);
  const held = await phone.listRecords();
  for (const entry of expected) {
    const copy = held.find(({ record }) => record.id === entry.record.id);
    if (!copy) faults.push(`lacks ${describeRecord(entry)}`);
    else if (!isDeepStrictEqual(copy.record, entry.record)) {
      faults.push(`differs from the server on ${describeRecord(entry)}`);
    }
  }
  for (const entry of held) {
    if (!expected.some(({ record }) => record.id === entry.record.id)) {
      faults.push(`holds ${describeRecord(entry)}, which its worker does not own`);
    }
  }
  const childCount = expected.filter((row) => row.entity === 'child' && !row.record.deleted).length;
  const listedCount = (await phone.database.children.list()).length;
  if (listedCount !== childCount) faults.push(`lists ${listedCount} of ${childCount} children`);
  return faults.map((fault) => `${phone.name} ${fault}`);
}
