import type { Command } from 'commander';

import { buildDataValueSet, readDhis2Mapping } from '../reports/dhis2';
import { writeLineList } from '../reports/line-list';
import { parsePeriod, type Period } from '../reports/period';
import { formatSummaryCsv, querySummary, type SummaryRow } from '../reports/summary';
import type { AdminContext } from './admin-context';
import { createTeamOption, findTeams, type TeamOptions } from './lookups';
import { createOutputOption, type OutputOptions, writeOutput } from './output';

type ReportOptions = TeamOptions & OutputOptions;

export function addReportCommands(program: Command, context: AdminContext): void {
  const { getDatabase } = context;
  const reportCommand = program
    .command('report')
    .description('write figures for a month or quarter');
  const addCommand = (name: string, description: string): Command =>
    reportCommand
      .command(name)
      .description(description)
      .argument('<period>', 'a month (2027-01) or a quarter (2027-Q1)', parsePeriod)
      .addOption(createTeamOption('all teams'))
      .addOption(createOutputOption());
  const loadSummary = async (period: Period, options: ReportOptions): Promise<SummaryRow[]> =>
    querySummary(getDatabase(), await findTeams(getDatabase(), options), period);

  addCommand('summary', 'counts by team, village, sex and age band, as CSV').action(
    async (period: Period, options: ReportOptions) => {
      const csv = formatSummaryCsv(await loadSummary(period, options), period);
      await writeOutput(context, options, (write) => write(csv));
    },
  );

  addCommand('dhis2', 'the same counts as a DHIS2 dataValueSets file')
    .requiredOption('--mapping <file>', 'JSON file with the identifiers of your DHIS2 instance')
    .action(async (period: Period, options: ReportOptions & { mapping: string }) => {
      const mapping = await readDhis2Mapping(options.mapping);
      const dataValueSet = buildDataValueSet(await loadSummary(period, options), period, mapping);
      const json = `${JSON.stringify(dataValueSet, null, 2)}\n`;
      await writeOutput(context, options, (write) => write(json));
    });

  addCommand('line-list', 'one row for each assessment, without names or phone numbers').action(
    async (period: Period, options: ReportOptions) => {
      const teams = await findTeams(getDatabase(), options);
      await writeOutput(context, options, (write) =>
        writeLineList(getDatabase(), teams, period, write),
      );
    },
  );
}
