import { Command } from 'commander';

import { startSyncEpoch } from '../sync/epoch';
import { addAccountCommands } from './account-commands';
import type { AdminContext } from './admin-context';
import { addImportCommands } from './import-commands';
import { addLanguageCommands } from './language-commands';
import { addListCommand } from './list-command';
import { addReportCommands } from './report-commands';

/** Subcommands inherit the settings that `program` has when it is passed in. */
export function createProgram(context: AdminContext, program = new Command()): Command {
  program
    .name('npm run admin --')
    .description('Sets up and reports on a Kula programme, in the database at DATABASE_URL.')
    .showHelpAfterError('Add --help for the usage.');

  addAccountCommands(program, context);
  addImportCommands(program, context);
  addLanguageCommands(program, context);
  addListCommand(program, context);
  addReportCommands(program, context);

  program
    .command('new-epoch')
    .description('after a restore from backup, make every phone upload all that it holds')
    .action(async () => {
      const epochId = await startSyncEpoch(context.getDatabase(), context.clock.now());
      await context.write(`Started sync epoch ${epochId}.\n`);
    });

  return program;
}
