import { afterAll, beforeAll, beforeEach } from 'vitest';

import { runAdmin, runAdminForRows } from './admin-runner';
import { seedTeam } from './seeds';
import { writeTemporaryFile } from './temporary-files';
import { createTestDatabase } from './test-database';

/** Gives the test file a database, and each of its tests a new, empty team. */
export function setUpImportContext() {
  let testDatabase;
  let team;
  beforeAll(async () => void (testDatabase = await createTestDatabase()));
  beforeEach(async () => void (team = await seedTeam(testDatabase.database)));
  afterAll(() => testDatabase.drop());

  const runCommand = (...args: string[]) =>
    runAdmin(testDatabase.database, [...args, '--team', team.id]);
  return {
    getDatabase: () => testDatabase.database,
    getTeamId: () => team.id,
    runCommand,
    importCsv: async (records: string, csv: string, ...options: string[]) =>
      runCommand('import', records, await writeTemporaryFile(csv), ...options),
    listRecords: (records: string) =>
      runAdminForRows(testDatabase.database, ['list', records, '--team', team.id]),
  };
}
