import type { Clock } from './clock';
import type { ContentCatalog } from './content/load-content';
import type { Database } from './database/database';
import type { Logger } from './logger';

export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  content: ContentCatalog;
}
