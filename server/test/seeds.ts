import { randomUUID } from 'node:crypto';

import type { HealthCentre, Team, Village, Worker } from '@domain/team';

import { markTeamContentChanged } from '../src/content/content-changes';
import type { Queryable } from '../src/database/database';
import { centres, teams, villages } from '../src/database/schema/teams';
import { createWorker } from '../src/team/workers';

export async function seedTeam(database: Queryable, overrides: Partial<Team> = {}): Promise<Team> {
  const team: Team = {
    id: randomUUID(),
    name: 'Test team',
    country: 'UG',
    timeZone: 'Africa/Kampala',
    seasonCalendar: 'bimodal',
    ...overrides,
  };
  await database.insert(teams).values(team);
  return team;
}

export function seedWorker(
  database: Queryable,
  overrides: Partial<Worker> & { teamId: string },
): Promise<Worker> {
  return createWorker(
    database,
    {
      name: 'Nakato Grace',
      role: 'worker',
      supervisorId: null,
      phone: null,
      language: 'en',
      villageIds: [],
      ...overrides,
    },
    new Date('2026-01-01T00:00:00.000Z'),
  );
}

export async function seedVillage(
  database: Queryable,
  overrides: Partial<Village> & { teamId: string },
): Promise<Village> {
  const village = { id: randomUUID(), name: 'Test village', lat: 2.77, lng: 32.3, ...overrides };
  await database.insert(villages).values(village);
  await markTeamContentChanged(database, village.teamId);
  return village;
}

export async function seedCentre(
  database: Queryable,
  { teamId, ...overrides }: Partial<HealthCentre> & { teamId: string },
): Promise<HealthCentre> {
  const centre: HealthCentre = {
    id: randomUUID(),
    name: 'Test HC III',
    lat: 2.79,
    lng: 32.31,
    services: ['outpatientCare'],
    phone: null,
    ...overrides,
  };
  await database.insert(centres).values({ ...centre, teamId });
  await markTeamContentChanged(database, teamId);
  return centre;
}

export interface StaffedTeam {
  team: Team;
  supervisor: Worker;
  worker: Worker;
  village: Village;
  centre: HealthCentre;
}

/** Seeds a team with one supervisor, one worker, one village and one centre. */
export async function seedStaffedTeam(
  database: Queryable,
  overrides: Partial<Team> = {},
): Promise<StaffedTeam> {
  const team = await seedTeam(database, overrides);
  const teamId = team.id;
  const supervisor = await seedWorker(database, {
    teamId,
    name: 'Okello David',
    role: 'supervisor',
  });
  return {
    team,
    supervisor,
    worker: await seedWorker(database, { teamId, supervisorId: supervisor.id }),
    village: await seedVillage(database, { teamId }),
    centre: await seedCentre(database, { teamId }),
  };
}
