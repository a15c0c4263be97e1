import { differenceInHours } from 'date-fns/differenceInHours';
import { eq } from 'drizzle-orm';

import type { Certification } from '@domain/certification';

import type { Caller } from '../auth/authenticate';
import { listCertifications } from '../certification/certifications';
import { calculateContentVersion } from '../content/content-version';
import type { Database } from '../database/database';
import { workers } from '../database/schema/teams';
import type { Dependencies } from '../dependencies';
import { joinJsonFields } from '../json-text';
import { createChangePageReader } from './change-page';
import { formatCursor, parseCursor } from './cursor';

export interface PullPage {
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  contentVersion: string;
  reset?: boolean;
  /** The reply's `changes`, left as text: Node has no need to parse the records. */
  changesJson?: string;
  removedChildIds?: string[];
  certification?: Certification;
}

/** Returns the JSON body of the pull's reply. */
export function formatPullReply({ changesJson, ...fields }: PullPage): string {
  const fieldTexts = Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]);
  return joinJsonFields({ ...Object.fromEntries(fieldTexts), changes: changesJson });
}

/** Writes at most once an hour, so that most polls are read-only. */
export async function recordSyncTime(database: Database, caller: Caller, now: Date): Promise<void> {
  if (caller.lastSyncAt !== null && differenceInHours(now, caller.lastSyncAt) < 1) return;
  await database
    .update(workers)
    .set({ lastSyncAt: now.toISOString() })
    .where(eq(workers.id, caller.worker.id));
}

/** The returned function gives the page after `cursor`, or the first page without one. */
export function createPullHandler(
  { database, clock, content }: Dependencies,
  pageSize: number,
): (caller: Caller, cursor: string | undefined) => Promise<PullPage> {
  const readChangePage = createChangePageReader(database, pageSize);

  return async (caller, cursor) => {
    const since = cursor ? parseCursor(caller, cursor) : null;
    const contentVersion = calculateContentVersion(content, caller);
    if (cursor && since === caller.revision) {
      return { cursor, hasMore: false, serverTime: clock.now().toISOString(), contentVersion };
    }

    const scope = { teamId: caller.team.id, workerIds: [caller.worker.id] };
    const page = await readChangePage(caller.worker.id, since ?? 0);
    const now = clock.now();
    const [certification] = page.hasMore
      ? []
      : await listCertifications(database, { ...scope, modules: content.modules, now });
    return {
      cursor: formatCursor(caller, page.endRevision),
      hasMore: page.hasMore,
      serverTime: now.toISOString(),
      contentVersion,
      reset: cursor && since === null ? true : undefined,
      changesJson: page.changesJson ?? undefined,
      removedChildIds: page.removedChildIds ?? undefined,
      certification,
    };
  };
}
