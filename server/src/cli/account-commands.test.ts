import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { runAdmin, runAdminForRows } from '../../test/admin-runner';
import { seedStaffedTeam, seedWorker } from '../../test/seeds';
import { createTestDatabase } from '../../test/test-database';
import { createSession } from '../auth/sessions';
import { hashSignInCode } from '../auth/sign-in-codes';
import { signInCodes } from '../database/schema/auth';
import { syncEpoch } from '../database/schema/sync';
import { workers } from '../database/schema/teams';

const CREATE_TEAM_ARGS = [
  ...['create-team', 'Gulu', '--country', 'ug', '--time-zone', 'africa/kampala'],
  ...['--season-calendar', 'bimodal', '--supervisor', 'Okello David'],
];

let database, drop;

beforeEach(async () => void ({ database, drop } = await createTestDatabase()));
afterEach(() => drop());

describe('create-team', () => {
  it('stores the country and time zone in their standard spelling', async () => {
    await runAdmin(database, CREATE_TEAM_ARGS);

    expect(await runAdminForRows(database, ['list', 'teams'])).toMatchObject([
      { name: 'Gulu', country: 'UG', time_zone: 'Africa/Kampala' },
    ]);
  });

  it('refuses a second team with the same name', async () => {
    await runAdmin(database, CREATE_TEAM_ARGS);

    await expect(runAdmin(database, CREATE_TEAM_ARGS)).rejects.toThrow('already exists');
  });

  it("refuses another team's --id", async () => {
    const { team } = await seedStaffedTeam(database);

    await expect(runAdmin(database, [...CREATE_TEAM_ARGS, '--id', team.id])).rejects.toThrow(
      'already exists',
    );
  });

  it.each([
    ['--id', '12'],
    ['--country', 'Uganda'],
    ['--time-zone', 'EAT'],
    ['--time-zone', 'Africa/Gulu'],
    ['--season-calendar', 'north'],
    ['--supervisor-phone', '12'],
  ])('refuses %s %s', async (option, value) => {
    await expect(runAdmin(database, [...CREATE_TEAM_ARGS, option, value])).rejects.toThrow(option);
  });
});

describe('issue-code', () => {
  it.each(['auma betty', '0700 000001'])(
    'issues a code for the worker given as %s',
    async (text) => {
      const { team } = await seedStaffedTeam(database);
      const fields = { teamId: team.id, name: 'Auma Betty', phone: '+256700000001' };
      const worker = await seedWorker(database, fields);

      const output = await runAdmin(database, ['issue-code', text]);

      const code = output.match(/\d{4} \d{4} \d{4}/)[0].replaceAll(' ', '');
      expect(await database.select().from(signInCodes)).toMatchObject([
        { workerId: worker.id, codeHash: await hashSignInCode(code) },
      ]);
    },
  );

  it('lists the ids when a name matches several workers', async () => {
    const { worker } = await seedStaffedTeam(database);
    await seedStaffedTeam(database);

    await expect(runAdmin(database, ['issue-code', worker.name])).rejects.toThrow(worker.id);
  });

  it('refuses a deactivated worker', async () => {
    const { worker } = await seedStaffedTeam(database);
    await database.update(workers).set({ deactivatedAt: '2026-06-01T00:00:00.000Z' });

    await expect(runAdmin(database, ['issue-code', worker.id])).rejects.toThrow('is deactivated');
  });
});

describe('revoke-sessions', () => {
  it("ends the worker's sessions", async () => {
    const { worker } = await seedStaffedTeam(database);
    const session = { workerId: worker.id, installationId: 'phone', codeHash: null };
    await createSession(database, session, new Date());

    expect(await runAdmin(database, ['revoke-sessions', worker.name])).toMatch(/: 1\.\n$/);
  });
});

describe('new-epoch', () => {
  it('stores the epoch that it prints', async () => {
    const output = await runAdmin(database, ['new-epoch']);

    const [epoch] = await database.select().from(syncEpoch);
    expect(output).toContain(epoch.id);
  });
});

describe('--team', () => {
  it('may be omitted when there is one team', async () => {
    await seedStaffedTeam(database);

    expect(await runAdminForRows(database, ['list', 'villages'])).toHaveLength(1);
  });

  it('is required when there are several teams', async () => {
    await seedStaffedTeam(database, { name: 'Gulu' });
    await seedStaffedTeam(database, { name: 'Lira' });

    await expect(runAdmin(database, ['list', 'villages'])).rejects.toThrow(
      '--team is required, as there are several: "Gulu", "Lira"',
    );
  });
});
