import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { SYNC_ENTITIES } from '@domain/sync-protocol';

import type { Database } from '../database/database';
import { childRemovals, children } from '../database/schema/screening';
import { workers } from '../database/schema/teams';
import { joinJsonFields } from '../json-text';
import { aggregateRecords, RECORD_TABLES } from './record-tables';

export interface ChangePage {
  endRevision: number;
  hasMore: boolean;
  /** The records of each entity, as PostgreSQL formatted them. Null when there are none. */
  changesJson: string | null;
  removedChildIds: string[] | null;
}

type SyncedTable = Record<'ownerId' | 'revision', PgColumn>;

const workerId = sql.placeholder('workerId');

function isAfterCursor(table: SyncedTable): SQL {
  return sql`${table.ownerId} = ${workerId} and ${table.revision} > ${sql.placeholder('since')}`;
}

function isInPage(table: SyncedTable): SQL {
  return sql`${isAfterCursor(table)} and ${table.revision} <= page.end_revision`;
}

/** The revision of the record that fills the page, or null when fewer records remain. */
function selectFullPageRevision(pageSize: number): SQL {
  const pageRecordCount = sql.raw(String(pageSize));
  // A child counts as two records, since its names and attachment paths double its size.
  const revisionLists = [children, ...Object.values(RECORD_TABLES)].map(
    (table) => sql`(
      select revision from ${table} where ${isAfterCursor(table)}
      order by revision limit ${pageRecordCount}
    )`,
  );
  return sql`(
    ${sql.join(revisionLists, sql` union all `)}
    order by revision offset ${pageRecordCount} - 1 limit 1
  )`;
}

/**
 * The returned function reads the changes after revision `since` in one statement, and therefore
 * from one snapshot. A page ends after a whole revision, so it can exceed `pageSize`.
 */
export function createChangePageReader(
  database: Database,
  pageSize: number,
): (workerId: string, since: number) => Promise<ChangePage> {
  const page = database.$with('page').as(
    database
      .select({
        latestRevision: workers.revision,
        endRevision: sql`coalesce(${selectFullPageRevision(pageSize)}, ${workers.revision})`
          .mapWith(Number)
          .as('end_revision'),
      })
      .from(workers)
      .where(eq(workers.id, workerId))
      // Without a limit, PostgreSQL inlines the expression and evaluates it once for each table.
      .limit(1),
  );
  const query = database
    .with(page)
    .select({
      latestRevision: page.latestRevision,
      endRevision: page.endRevision,
      records: Object.fromEntries(
        SYNC_ENTITIES.map((entity) => [
          entity,
          sql<string | null>`${aggregateRecords(entity, isInPage(RECORD_TABLES[entity]))}::text`,
        ]),
      ),
      removedChildIds: sql<string[] | null>`(
        select json_agg(child_id) from ${childRemovals} where ${isInPage(childRemovals)}
      )`,
    })
    .from(page)
    .prepare('read_change_page');

  return async (id, since) => {
    const [row] = await query.execute({ workerId: id, since });
    if (!row) throw new Error(`workerId ${id} does not exist`);
    const { endRevision, latestRevision, records, removedChildIds } = row;
    const hasRecords = Object.values(records).some((json) => json !== null);
    const changesJson = hasRecords ? joinJsonFields(records) : null;
    return { endRevision, hasMore: endRevision < latestRevision, changesJson, removedChildIds };
  };
}
