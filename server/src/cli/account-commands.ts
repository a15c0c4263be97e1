import { type Command, InvalidArgumentError, Option } from 'commander';
import { isSupportedCountry } from 'libphonenumber-js/min';

import { idSchema } from '@domain/fields';
import { SEASON_CALENDARS, type SeasonCalendar } from '@domain/team';

import { revokeSessions } from '../auth/sessions';
import { issueSignInCode } from '../auth/sign-in-codes';
import type { Queryable } from '../database/database';
import { teams } from '../database/schema/teams';
import { createIdGenerator, getTeamNamespace } from '../derived-ids';
import { createPhoneCell } from '../imports/import-cells';
import { languageCell } from '../imports/import-workers';
import { type CellSchema, createCell, nameCell, toMatchKey } from '../tables/cells';
import { InputError } from '../tables/input-error';
import { createWorker } from '../team/workers';
import type { AdminContext } from './admin-context';
import { createTeamOption, findWorker, type TeamOptions } from './lookups';

interface CreateTeamOptions {
  country: string;
  timeZone: string;
  seasonCalendar: SeasonCalendar;
  supervisor: string;
  supervisorPhone?: string;
  language: string;
  id?: string;
}

const countryCell = createCell('a two-letter country code such as UG', (text) =>
  isSupportedCountry(text.toUpperCase()) ? text.toUpperCase() : undefined,
);

const teamIdCell = createCell('a UUID', (text) => idSchema.safeParse(text.toLowerCase()).data);

/** An offset or abbreviation is refused, since PostgreSQL and JavaScript read those differently. */
const timeZoneCell = createCell('an IANA time zone such as Africa/Kampala', (text) => {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions();
    return text.includes('/') || text === 'UTC' ? timeZone : undefined;
  } catch {
    return undefined;
  }
});

function createParser<Value>(cell: CellSchema<Value>): (text: string) => Value {
  return (text) => {
    const result = cell.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`It ${result.error.issues[0]?.message}.`);
  };
}

async function describeNewCode(
  database: Queryable,
  worker: { id: string; name: string },
  now: Date,
): Promise<string> {
  const { code, expiresAt } = await issueSignInCode(database, worker.id, now);
  const groups = code.match(/\d{4}/g)?.join(' ');
  return `Sign-in code for ${worker.name}: ${groups}\nIt works once, until ${expiresAt}.\n`;
}

async function createTeam(
  { getDatabase, clock }: AdminContext,
  name: string,
  { country, timeZone, seasonCalendar, language, ...options }: CreateTeamOptions,
): Promise<string> {
  const phone = createPhoneCell(country).safeParse(options.supervisorPhone ?? '');
  if (!phone.success) throw new InputError(`--supervisor-phone ${phone.error.issues[0]?.message}`);

  return getDatabase().transaction(async (transaction) => {
    const existingTeams = await transaction.select().from(teams);
    if (existingTeams.some((team) => toMatchKey(team.name) === toMatchKey(name))) {
      throw new InputError(`A team named "${name}" already exists`);
    }
    const teamId = options.id ?? createIdGenerator('kula:teams', existingTeams)(name);
    if (existingTeams.some(({ id }) => id === teamId)) {
      throw new InputError(`A team with --id ${teamId} already exists`);
    }
    await transaction.insert(teams).values({ id: teamId, name, country, timeZone, seasonCalendar });
    const supervisor = await createWorker(
      transaction,
      {
        id: createIdGenerator(getTeamNamespace(teamId, 'workers'), [])(options.supervisor),
        teamId,
        name: options.supervisor,
        role: 'supervisor',
        supervisorId: null,
        phone: phone.data,
        language,
        villageIds: [],
      },
      clock.now(),
    );
    const codeText = await describeNewCode(transaction, supervisor, clock.now());
    return `Created team ${name} (${teamId}).\n${codeText}`;
  });
}

export function addAccountCommands(program: Command, context: AdminContext): void {
  const { getDatabase, clock, write } = context;
  const addWorkerCommand = (name: string): Command =>
    program
      .command(name)
      .argument('<worker>', 'name, phone number or id of a worker or supervisor')
      .addOption(createTeamOption('all teams'));

  program
    .command('create-team')
    .description("create a team and its first supervisor, and print the supervisor's sign-in code")
    .argument('<name>', 'name of the team', createParser(nameCell))
    .requiredOption('--country <code>', 'two-letter code, such as UG', createParser(countryCell))
    .requiredOption('--time-zone <zone>', 'such as Africa/Kampala', createParser(timeZoneCell))
    .addOption(
      new Option('--season-calendar <calendar>', 'selects the food guides')
        .choices(SEASON_CALENDARS)
        .makeOptionMandatory(),
    )
    .requiredOption('--supervisor <name>', 'name of the first supervisor', createParser(nameCell))
    .option('--supervisor-phone <number>', 'phone number of the supervisor')
    .option('--language <language>', 'language of the supervisor', createParser(languageCell), 'en')
    .option('--id <id>', 'the id of a team that a restore has lost', createParser(teamIdCell))
    .action(async (name: string, options: CreateTeamOptions) => {
      await write(await createTeam(context, name, options));
    });

  addWorkerCommand('issue-code')
    .description('print a sign-in code that works once, within 24 hours')
    .action(async (text: string, options: TeamOptions) => {
      const worker = await findWorker(getDatabase(), text, options);
      if (worker.deactivatedAt) throw new InputError(`${worker.name} is deactivated`);
      await write(await describeNewCode(getDatabase(), worker, clock.now()));
    });

  addWorkerCommand('revoke-sessions')
    .description("sign out all of a worker's phones and void their codes; no record is deleted")
    .action(async (text: string, options: TeamOptions) => {
      const worker = await findWorker(getDatabase(), text, options);
      const sessionCount = await revokeSessions(getDatabase(), worker.id);
      await write(`Revoked the sessions of ${worker.name}: ${sessionCount}.\n`);
    });
}
