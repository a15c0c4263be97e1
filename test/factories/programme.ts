import { randomUUID } from 'node:crypto';

import type { Team, Village, Worker } from '../../domain/team';
import type { ProgrammeContent } from '../../src/services/api/api-types';

const TEST_TEAM: Team = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Lira North',
  country: 'UG',
  timeZone: 'Africa/Kampala',
  seasonCalendar: 'bimodal',
};

export const TEST_VILLAGE: Village = {
  id: '00000000-0000-4000-8000-000000000002',
  teamId: TEST_TEAM.id,
  name: 'Abongo',
  lat: 2.25,
  lng: 32.9,
};

export const OTHER_VILLAGE: Village = {
  ...TEST_VILLAGE,
  id: '00000000-0000-4000-8000-0000000000aa',
  name: 'Barlonyo',
};

export function buildWorker(overrides: Partial<Worker> = {}): Worker {
  return {
    id: randomUUID(),
    teamId: TEST_TEAM.id,
    name: 'Adong Grace',
    role: 'worker',
    supervisorId: null,
    phone: null,
    language: 'en',
    villageIds: [],
    createdAt: '2026-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export function buildProgrammeContent(overrides: Partial<ProgrammeContent> = {}): ProgrammeContent {
  return {
    version: '1',
    worker: buildWorker(),
    growthStandardsVersion: null,
    team: TEST_TEAM,
    villages: [TEST_VILLAGE],
    centres: [],
    modules: [],
    library: [],
    files: [],
    languages: [],
    ...overrides,
  };
}
