import { Command } from 'commander';
import { parse } from 'csv-parse/sync';

import { FakeClock } from './fake-clock';
import { createProgram } from '../src/cli/create-program';
import type { Database } from '../src/database/database';

/** Runs an admin command in this process and returns its standard output. */
export async function runAdmin(database: Database, args: string[], clock = new FakeClock()) {
  let output = '';
  const write = async (text: string) => void (output += text);
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  await createProgram({ getDatabase: () => database, clock, write }, program).parseAsync(args, {
    from: 'user',
  });
  return output;
}

/** Runs a command that prints CSV, and returns its rows keyed by header. */
export async function runAdminForRows(database: Database, args: string[]) {
  return parse<Record<string, string>>(await runAdmin(database, args), { columns: true });
}
