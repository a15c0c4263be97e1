import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test } from 'vitest';

import { buildAssessment, buildChild, buildReferral } from '../../../test/factories/records';
import { seedStaffedTeam } from '../../test/seeds';
import { createTemporaryDirectory } from '../../test/temporary-files';
import { createTestDatabase } from '../../test/test-database';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { claimMessage } from '../sms/outbox';
import { listWorkerActivity } from '../team/worker-activity';
import { migrateDatabase } from './migrate-database';
import { assessments, children, referrals } from './schema/screening';
import { smsOutbox } from './schema/sms';

/** Returns a database with every migration that precedes the one whose tag ends in `name`. */
async function createDatabaseBefore(name: string) {
  const testDatabase = await createTestDatabase({ isMigrated: false });
  onTestFinished(testDatabase.drop);
  const migrationsFolder = await createTemporaryDirectory();
  await cp(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries.length = journal.entries.findIndex(({ tag }) => tag.endsWith(name));
  await writeFile(journalPath, JSON.stringify(journal));
  await migrate(testDatabase.database, { migrationsFolder });
  return testDatabase;
}

test('a message queued before sms_holds existed is still due', async () => {
  const { database, databaseUrl } = await createDatabaseBefore('sms_holds');
  const { worker, village } = await seedStaffedTeam(database);
  const owner = { workerId: worker.id, ownerId: worker.id, revision: 1 };
  const child = { ...buildChild({ villageId: village.id }), ...owner };
  const assessment = { ...buildAssessment({ childId: child.id }), ...owner };
  const referral = buildReferral({
    childId: child.id,
    assessmentId: assessment.id,
    centreId: null,
  });
  await database.insert(children).values(child);
  await database.insert(assessments).values(assessment);
  await database.insert(referrals).values({ ...referral, ...owner });
  const nextAttemptAt = referral.createdAt;
  await database
    .insert(smsOutbox)
    .values({ referralId: referral.id, kind: 'referral', nextAttemptAt });

  await migrateDatabase(databaseUrl);

  expect(await claimMessage(database, new Date(nextAttemptAt))).toMatchObject({
    referralId: referral.id,
  });
});

test('children stored before children_in_care_index existed are still counted', async () => {
  const { database, databaseUrl } = await createDatabaseBefore('children_in_care_index');
  const { team, worker, village } = await seedStaffedTeam(database);
  const owner = { workerId: worker.id, ownerId: worker.id, revision: 1 };
  const rows = [{}, {}, { deleted: true }, { careExitReason: 'moved' }].map((overrides) => ({
    ...buildChild({ villageId: village.id, ...overrides }),
    ...owner,
  }));
  await database.insert(children).values(rows);

  await migrateDatabase(databaseUrl);

  const scope = { teamId: team.id, workerIds: [worker.id] };
  const month = { start: new Date(0), end: new Date() };
  expect(await listWorkerActivity(database, scope, month)).toMatchObject([{ childCount: 2 }]);
});
