import type { PullResponse } from '../api/api-types';
import { pushItems, recordRequestFailure } from './push-items';
import { refreshContent, refreshGrowthStandards } from './refresh-content';
import type { SyncContext } from './sync-context';

async function pullPage({ api, database }: SyncContext): Promise<PullResponse> {
  const page = await api.pull(await database.pullStore.getCursor());
  await database.clock.recordServerTime(page.serverTime);
  await database.pullStore.applyPage(page);
  return page;
}

/**
 * A phone detects a restore by the epoch in its cursor. It therefore takes a cursor before its
 * first push: records acknowledged without one would not be uploaded again.
 */
async function pullFirstPage(context: SyncContext): Promise<PullResponse> {
  try {
    return await pullPage(context);
  } catch (error) {
    const itemIds = (await context.database.outbox.listEntries()).map(({ id }) => id);
    await recordRequestFailure(context, itemIds, error);
    throw error;
  }
}

/** One pass: push, pull, then content. Returns the ids of the pushed referrals. */
export async function runSync(context: SyncContext, skipsBackoff: boolean): Promise<string[]> {
  const { database, signal } = context;
  let page: PullResponse | null = null;
  if ((await database.pullStore.getCursor()) === null) {
    page = await pullFirstPage(context);
    // Registering a child needs the villages, so they do not wait for the remaining pages.
    await refreshContent(context, page.contentVersion);
    if ((await database.syncItems.getCounts()).unsyncedCount > 0) page = null;
  }

  const referralIds = await pushItems(context, skipsBackoff);
  while (!page || page.hasMore || page.reset) {
    if (signal.aborted) return referralIds;
    page = await pullPage(context);
    if (page.reset) await pushItems(context, true);
  }

  await refreshContent(context, page.contentVersion);
  await refreshGrowthStandards(context);
  return referralIds;
}
