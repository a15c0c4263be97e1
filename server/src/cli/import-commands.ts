import type { Command } from 'commander';

import type { Database } from '../database/database';
import { formatImportResult } from '../imports/format-import-result';
import { importGrowthStandards } from '../imports/import-growth-standards';
import { importCentres, importVillages } from '../imports/import-locations';
import { importWorkers } from '../imports/import-workers';
import type { NamedRecord } from '../imports/plan-import';
import { INDICATOR_FILES } from '../imports/read-growth-standards';
import type { ImportRequest, ImportResult } from '../imports/run-import';
import type { AdminContext } from './admin-context';
import { createTeamOption, findTeam, type TeamOptions } from './lookups';

interface ImportOptions extends TeamOptions {
  dryRun: boolean;
}

export function addImportCommands(program: Command, context: AdminContext): void {
  const { getDatabase, clock, write } = context;
  const importCommand = program
    .command('import')
    .description('load a file; nothing is saved if any row is invalid, and repeating is safe');
  const addCommand = (name: string, description: string): Command =>
    importCommand
      .command(name)
      .description(description)
      .option('--dry-run', 'print the changes without saving them', false);
  const writeOutcome = (text: string, { dryRun }: ImportOptions): Promise<void> =>
    write(`${text}\n${dryRun ? 'Dry run: nothing was saved.\n' : ''}`);

  function addTableCommand<Entity extends NamedRecord>(
    name: string,
    optionalColumns: string,
    importFile: (database: Database, request: ImportRequest) => Promise<ImportResult<Entity>>,
  ): void {
    addCommand(name, `columns: name, and optionally ${optionalColumns}`)
      .argument('<file>', 'CSV or XLSX file')
      .addOption(createTeamOption())
      .action(async (filePath: string, options: ImportOptions) => {
        const team = await findTeam(getDatabase(), options);
        const request = { team, filePath, isDryRun: options.dryRun, now: clock.now() };
        await writeOutcome(formatImportResult(await importFile(getDatabase(), request)), options);
      });
  }

  addTableCommand('centres', 'latitude, longitude, services, phone', importCentres);
  addTableCommand('villages', 'latitude, longitude', importVillages);
  addTableCommand('workers', 'phone, villages, language, role', importWorkers);

  const fileNames = Object.values(INDICATOR_FILES).map(({ fileName }) => fileName);
  addCommand('growth-standards', 'the WHO Child Growth Standards, for every team')
    .argument('<directory>', `directory with ${fileNames.join(', ')}`)
    .action(async (directory: string, options: ImportOptions) => {
      const isDryRun = options.dryRun;
      const outcome = await importGrowthStandards(getDatabase(), directory, { isDryRun });
      await writeOutcome(`Growth standards ${outcome}.`, options);
    });
}
