import { once } from 'node:events';

import { DrizzleQueryError } from 'drizzle-orm';

import { createProgram } from './cli/create-program';
import { systemClock } from './clock';
import { parseConfig } from './config';
import { type Database, openDatabase } from './database/database';
import { createLogger } from './logger';

const UNDEFINED_TABLE_CODE = '42P01';

/** A failed query's own message quotes its parameters, so the driver's cause is shown instead. */
function describeError(error: Error): string {
  if (!(error instanceof DrizzleQueryError)) return error.message;
  const { code, message } = error.cause as NodeJS.ErrnoException;
  if (code === UNDEFINED_TABLE_CODE) return 'The database has no tables. Run "npm run migrate".';
  return `The database at DATABASE_URL failed: ${message || code}`;
}

let database: Database | undefined;

const program = createProgram({
  getDatabase: () =>
    (database ??= openDatabase(parseConfig(process.env).DATABASE_URL, createLogger('silent'))),
  clock: systemClock,
  write: async (text) => {
    if (!process.stdout.write(text)) await once(process.stdout, 'drain');
  },
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeError(error as Error));
  process.exitCode = 1;
} finally {
  await database?.$client.end();
}
