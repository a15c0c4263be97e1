import { Option } from 'commander';
import { inArray } from 'drizzle-orm';

import { normalizePhoneNumber } from '@domain/phone-number';
import type { Team } from '@domain/team';

import type { Queryable } from '../database/database';
import { teams, workers } from '../database/schema/teams';
import { toMatchKey } from '../tables/cells';
import { InputError } from '../tables/input-error';

export interface TeamOptions {
  team?: string;
}

export function createTeamOption(defaultDescription = 'the only team'): Option {
  return new Option('--team <team>', `name or id of the team (default: ${defaultDescription})`);
}

function isIdentifiedBy(record: { id: string; name: string }, text: string): boolean {
  return record.id === text || toMatchKey(record.name) === toMatchKey(text);
}

function listNames(records: Team[]): string {
  return records.map(({ name }) => `"${name}"`).join(', ');
}

/** Returns the team that `--team` names, or every team when the option is omitted. */
export async function findTeams(database: Queryable, options: TeamOptions): Promise<Team[]> {
  const allTeams = await database.select().from(teams).orderBy(teams.name);
  if (allTeams.length === 0) throw new InputError('There is no team yet. Run create-team first.');
  const { team: text } = options;
  const matches = allTeams.filter((team) => text === undefined || isIdentifiedBy(team, text));
  if (matches.length === 0) {
    throw new InputError(`--team "${text}" is not one of ${listNames(allTeams)}`);
  }
  return matches;
}

export async function findTeam(database: Queryable, options: TeamOptions): Promise<Team> {
  const matches = await findTeams(database, options);
  const [team] = matches;
  if (team && matches.length === 1) return team;
  throw new InputError(`--team is required, as there are several: ${listNames(matches)}`);
}

/** `text` is the worker's id, name or phone number. */
export async function findWorker(
  database: Queryable,
  text: string,
  options: TeamOptions,
): Promise<typeof workers.$inferSelect> {
  const searchedTeams = await findTeams(database, options);
  const phones = searchedTeams.flatMap(({ country }) => normalizePhoneNumber(text, country) ?? []);
  const teamIds = searchedTeams.map(({ id }) => id);
  const candidates = await database.select().from(workers).where(inArray(workers.teamId, teamIds));
  const matches = candidates.filter(
    (worker) => isIdentifiedBy(worker, text) || phones.includes(worker.phone ?? ''),
  );
  const [worker] = matches;
  if (!worker) throw new InputError(`No worker has the id, name or phone number "${text}"`);
  if (matches.length === 1) return worker;
  const lines = matches.map(({ id, name, phone }) => `${id}  ${name}  ${phone ?? ''}`);
  throw new InputError([`"${text}" matches several workers. Give an id:`, ...lines].join('\n  '));
}
