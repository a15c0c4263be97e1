import { Argument, type Command } from 'commander';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/database';
import { centres, workers } from '../database/schema/teams';
import { groupByName, ID_HEADER } from '../imports/plan-import';
import { toMatchKey } from '../tables/cells';
import { type CsvRow, formatCsv } from '../tables/format-csv';
import { listVillages } from '../team/villages';
import type { AdminContext } from './admin-context';
import { createTeamOption, findTeam, findTeams, type TeamOptions } from './lookups';
import { createOutputOption, type OutputOptions, writeOutput } from './output';

/** Each listing has the columns that its import reads. */
const LISTINGS = {
  async teams(database, options) {
    const rows = await findTeams(database, options);
    return [
      [ID_HEADER, 'name', 'country', 'time_zone', 'season_calendar'],
      ...rows.map((row) => [row.id, row.name, row.country, row.timeZone, row.seasonCalendar]),
    ];
  },

  async centres(database, options) {
    const team = await findTeam(database, options);
    const rows = await database
      .select()
      .from(centres)
      .where(eq(centres.teamId, team.id))
      .orderBy(centres.name);
    return [
      [ID_HEADER, 'name', 'latitude', 'longitude', 'services', 'phone'],
      ...rows.map(({ id, name, lat, lng, services, phone }) => {
        return [id, name, lat, lng, services && (services.join('; ') || 'none'), phone];
      }),
    ];
  },

  async villages(database, options) {
    const team = await findTeam(database, options);
    const rows = await listVillages(database, team.id);
    return [
      [ID_HEADER, 'name', 'latitude', 'longitude'],
      ...rows.map((row) => [row.id, row.name, row.lat, row.lng]),
    ];
  },

  async workers(database, options) {
    const team = await findTeam(database, options);
    const teamVillages = await listVillages(database, team.id);
    const villagesByName = groupByName(teamVillages);
    const villageLabels = new Map(
      teamVillages.map(({ id, name }) => {
        const isUnambiguous = villagesByName.get(toMatchKey(name))?.length === 1;
        return [id, isUnambiguous && !/[,;|]/.test(name) ? name : id];
      }),
    );
    const rows = await database
      .select()
      .from(workers)
      .where(eq(workers.teamId, team.id))
      .orderBy(workers.name);
    return [
      [ID_HEADER, 'name', 'phone', 'villages', 'language', 'role', 'last_sync', 'deactivated'],
      ...rows.map((row) => [
        ...[row.id, row.name, row.phone],
        row.villageIds.map((id) => villageLabels.get(id)).join('; '),
        ...[row.language, row.role, row.lastSyncAt, row.deactivatedAt],
      ]),
    ];
  },
} satisfies Record<string, (database: Queryable, options: TeamOptions) => Promise<CsvRow[]>>;

export function addListCommand(program: Command, context: AdminContext): void {
  program
    .command('list')
    .description('print records as CSV, which can be edited and imported again')
    .addArgument(new Argument('<records>').choices(Object.keys(LISTINGS)))
    .addOption(createTeamOption())
    .addOption(createOutputOption())
    .action(async (name: keyof typeof LISTINGS, options: TeamOptions & OutputOptions) => {
      const rows = await LISTINGS[name](context.getDatabase(), options);
      await writeOutput(context, options, (write) => write(formatCsv(rows)));
    });
}
