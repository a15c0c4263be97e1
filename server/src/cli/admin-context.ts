import type { Clock } from '../clock';
import type { Database } from '../database/database';

/** What the commands need from the process that runs them. */
export interface AdminContext {
  /** Connects on first use, so that `--help` needs no database. */
  getDatabase: () => Database;
  clock: Clock;
  /** Writes to standard output. */
  write: (text: string) => Promise<void>;
}
