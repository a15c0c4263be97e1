import { type PushResult, SYNC_ENTITIES } from '@domain/sync-protocol';

import { type ApiErrorKind, isApiError } from '../api/api-error';
import type { OutboxEntry, OutboxItem } from '../database/outbox';
import type { SyncErrorCode } from '../database/schema';
import { getRemainingBackoffMs } from './backoff';
import type { SyncContext } from './sync-context';

/** About 8 kB compressed, which a 2G link uploads well within the request timeout. */
const BATCH_SIZE = 100;

/** The server has judged the item itself, so an early repeat would get the same answer. */
const REJECTION_CODES: (SyncErrorCode | null)[] = ['invalid', 'forbidden', 'tooLarge'];

/** A timeout has no code: its items stay pending. */
const ITEM_ERROR_CODES: Partial<Record<ApiErrorKind, SyncErrorCode>> = {
  unreachable: 'unreachable',
  unauthorized: 'unauthorized',
  notFound: 'serverError',
  rateLimited: 'serverError',
  serverError: 'serverError',
};

/** Once any item is due, those that failed in transit join it, as they may be its parents. */
function selectEntries(entries: OutboxEntry[], nowMs: number): OutboxEntry[] {
  const isDue = (entry: OutboxEntry): boolean => getRemainingBackoffMs(entry, nowMs) === 0;
  if (!entries.some(isDue)) return [];
  return entries.filter((entry) => isDue(entry) || !REJECTION_CODES.includes(entry.lastError));
}

/** Parents come first, and sign-offs get batches of their own for their own route. */
function splitIntoBatches(entries: OutboxEntry[]): string[][] {
  const orderedEntries = SYNC_ENTITIES.flatMap((name) =>
    entries.filter(({ entity }) => entity === name),
  );
  return [false, true].flatMap((isSignOff) => {
    const itemIds = orderedEntries
      .filter(({ entity }) => (entity === 'signOff') === isSignOff)
      .map(({ id }) => id);
    return Array.from({ length: Math.ceil(itemIds.length / BATCH_SIZE) }, (_, index) =>
      itemIds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    );
  });
}

async function storeResults(
  { database, clock }: SyncContext,
  results: PushResult[],
): Promise<void> {
  const isAccepted = ({ status }: PushResult): boolean =>
    status === 'applied' || status === 'superseded';
  await database.outbox.acknowledge(
    results
      .filter(isAccepted)
      .map(({ id, status }) => ({ id, isSuperseded: status === 'superseded' })),
  );
  await database.outbox.markFailed(
    results
      .filter((result) => !isAccepted(result))
      .map(({ id, reason }) => ({ id, error: reason ?? 'serverError' })),
    clock.now().getTime(),
  );
}

function markAllFailed(
  { database, clock }: SyncContext,
  itemIds: string[],
  error: SyncErrorCode,
): Promise<void> {
  const failures = itemIds.map((id) => ({ id, error }));
  return database.outbox.markFailed(failures, clock.now().getTime());
}

/** Halves a batch that is refused as a whole, down to the single item at fault. */
async function pushBatch(context: SyncContext, items: OutboxItem[]): Promise<void> {
  const { api, database, signal } = context;
  if (items.length === 0 || signal.aborted) return;
  const itemIds = items.map(({ id }) => id);
  try {
    const response = await (items[0]?.entity === 'signOff' ? api.pushSignOffs : api.push)(items);
    await database.clock.recordServerTime(response.serverTime);
    await storeResults(context, response.results);
  } catch (error) {
    if (isApiError(error, 'forbidden')) return markAllFailed(context, itemIds, 'forbidden');
    if (!isApiError(error, 'tooLarge', 'invalid')) throw error;
    if (items.length === 1) {
      return markAllFailed(context, itemIds, error.kind === 'tooLarge' ? 'tooLarge' : 'invalid');
    }
    const middleIndex = Math.ceil(items.length / 2);
    await pushBatch(context, items.slice(0, middleIndex));
    await pushBatch(context, items.slice(middleIndex));
  }
}

/** Marks the items that a failed request would have carried. */
export async function recordRequestFailure(
  context: SyncContext,
  itemIds: string[],
  error: unknown,
): Promise<void> {
  const errorCode = isApiError(error) ? ITEM_ERROR_CODES[error.kind] : undefined;
  if (errorCode) await markAllFailed(context, itemIds, errorCode);
}

/** Pushes the items that are due, or all of them. Returns the ids of the pushed referrals. */
export async function pushItems(context: SyncContext, skipsBackoff: boolean): Promise<string[]> {
  const { outbox } = context.database;
  const entries = await outbox.listEntries();
  const batches = splitIntoBatches(
    skipsBackoff ? entries : selectEntries(entries, context.clock.now().getTime()),
  );
  const referralIds: string[] = [];
  for (const [index, itemIds] of batches.entries()) {
    const items = await outbox.loadItems(itemIds);
    try {
      await pushBatch(context, items);
    } catch (error) {
      await recordRequestFailure(context, batches.slice(index).flat(), error);
      throw error;
    }
    referralIds.push(
      ...items.flatMap((item) => (item.entity === 'referral' ? item.record.id : [])),
    );
  }
  return referralIds;
}
