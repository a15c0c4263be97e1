import type { Caller } from '../auth/authenticate';
import { calculateVersion } from '../hashing';
import type { ContentCatalog } from './load-content';

/** Changes whenever any part of `GET /content` does, in any language. It needs no query. */
export function calculateContentVersion(content: ContentCatalog, caller: Caller): string {
  const { worker, team, growthStandardsVersion, epoch } = caller;
  // The epoch is included because a restore rewinds `team.contentRevision`.
  return calculateVersion([content.version, worker, team, growthStandardsVersion, epoch?.id]);
}
