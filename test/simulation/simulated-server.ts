import { setTimeout as delay } from 'node:timers/promises';

import { getTableName } from 'drizzle-orm';

import { SYNC_ENTITIES } from '../../domain/sync-protocol';
import type { Worker } from '../../domain/team';
import { createSession } from '../../server/src/auth/sessions';
import { parseConfig } from '../../server/src/config';
import { type ContentCatalog, loadContent } from '../../server/src/content/load-content';
import { createApp } from '../../server/src/create-app';
import { createLogger } from '../../server/src/logger';
import { CONTENT_DIRECTORY } from '../../server/src/paths';
import { queueReminders } from '../../server/src/sms/queue-messages';
import { sendDueMessages } from '../../server/src/sms/send-due-messages';
import { startSyncEpoch } from '../../server/src/sync/epoch';
import { listRows, RECORD_TABLES } from '../../server/src/sync/record-tables';
import { FakeClock } from '../../server/test/fake-clock';
import { seedStaffedTeam, seedWorker, type StaffedTeam } from '../../server/test/seeds';
import { createTestDatabase, type TestDatabase } from '../../server/test/test-database';
import { type Backup, createBackup, restoreBackup } from './database-backup';
import type { HeldRecord } from './ledger';
import type { SentMessage } from './message-ledger';

const WORKER_COUNT = 3;
const START_TIME = '2026-06-15T06:00:00.000Z';
/** Small, so that most pulls after a reassignment or a restore take several pages. */
const PULL_PAGE_SIZE = '6';
const RECORD_WRITE_PATTERN = /^\s*(insert|update (?!"workers"))/;

/** The real app in this process, on a PostgreSQL database of its own. */
export class SimulatedServer {
  readonly clock = new FakeClock(START_TIME);
  readonly logger = createLogger('silent');
  /** Awaited once, before the next transaction that wrote records commits. A rejection aborts it. */
  beforeCommit: (() => Promise<void>) | null = null;
  app!: ReturnType<typeof createApp>;
  fixture!: StaffedTeam & { workers: Worker[] };
  private initialBackup!: Backup;

  private constructor(
    private readonly testDatabase: TestDatabase,
    private readonly content: ContentCatalog,
  ) {}

  static async start(): Promise<SimulatedServer> {
    const server = new SimulatedServer(
      await createTestDatabase(),
      await loadContent(CONTENT_DIRECTORY),
    );
    server.interceptCommits();
    // The simulation never stops PostgreSQL, so waiting for the disk proves nothing.
    server.database.$client.options.options = '-c synchronous_commit=off';
    const team = await seedStaffedTeam(server.database);
    const workers = [team.worker];
    while (workers.length < WORKER_COUNT) {
      workers.push(await seedWorker(server.database, { teamId: team.team.id }));
    }
    server.fixture = { ...team, workers };
    server.initialBackup = await server.createBackup();
    server.restart();
    return server;
  }

  get database() {
    return this.testDatabase.database;
  }

  stop(): Promise<void> {
    return this.testDatabase.drop();
  }

  /** Discards all that the server holds outside PostgreSQL. */
  restart(): void {
    const { database, clock, logger, content } = this;
    const config = parseConfig({ DATABASE_URL: this.testDatabase.databaseUrl, PULL_PAGE_SIZE });
    this.app = createApp({ database, clock, logger, content }, config);
  }

  /** Returns to the state before the first run. */
  async reset(): Promise<void> {
    this.clock.set(START_TIME);
    await restoreBackup(this.database.$client, this.initialBackup);
  }

  createBackup(): Promise<Backup> {
    return createBackup(this.database.$client);
  }

  /** Follows the operator's procedure: restore, start a new epoch, start the server. */
  async restore(backup: Backup): Promise<void> {
    await restoreBackup(this.database.$client, backup);
    await startSyncEpoch(this.database, this.clock.now());
    this.restart();
  }

  createSession(workerId: string, installationId: string): Promise<string> {
    const session = { workerId, installationId, codeHash: null };
    return createSession(this.database, session, this.clock.now());
  }

  /** Runs the SMS jobs once, and returns what the gateway accepted. */
  async sendMessages(): Promise<SentMessage[]> {
    const { database, clock, logger } = this;
    const messageIds: string[] = [];
    const smsGateway = {
      async send({ id }: { id: string }) {
        messageIds.push(id);
        return { outcome: 'accepted' as const };
      },
    };
    await queueReminders(database, clock.now());
    await sendDueMessages({ database, clock, logger, smsGateway });
    const { rows } = await database.$client.query(
      `select referral_id as "referralId", kind, due_by::text as "dueBy"
       from unnest($1::uuid[]) as id join sms_outbox using (id)
       join referrals on referrals.id = referral_id`,
      [messageIds],
    );
    return rows;
  }

  /** Reads the tables directly, so that a fault in the pull route cannot hide itself. */
  async listRecords(): Promise<(HeldRecord & { ownerId: string })[]> {
    const records = [];
    for (const entity of SYNC_ENTITIES) {
      const table = RECORD_TABLES[entity];
      const ids = (await this.database.select({ id: table.id }).from(table)).map(({ id }) => id);
      for (const row of await listRows(this.database, entity, ids as string[])) {
        const { ownerId, revision: _revision, ...record } = row;
        records.push({ entity, ownerId, record } as HeldRecord & { ownerId: string });
      }
    }
    return records;
  }

  /** Lists the worker's records that a phone with `cursor` will never pull again. */
  async listIdsBehindCursor(workerId: string, cursor: string): Promise<string[]> {
    const [epochId, revision] = cursor.split('.');
    const selections = Object.values(RECORD_TABLES).map(
      (table) =>
        `select id::text from ${getTableName(table)} where owner_id = $1 and revision <= $2`,
    );
    const { rows } = await this.database.$client.query(
      `select id from (${selections.join(' union all ')}) as passed
       where $3 = coalesce((select id from sync_epoch), '0')`,
      [workerId, revision, epochId],
    );
    return rows.map(({ id }) => id);
  }

  /** Resolves when `work` has settled, or when it is waiting for a row lock. */
  async waitUntilSettledOrBlocked(work: Promise<unknown>): Promise<void> {
    const settled = Promise.allSettled([work]).then(() => true);
    while (!(await Promise.race([settled, delay(3, false)]))) {
      const { rowCount } = await this.database.$client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      if (rowCount) return;
    }
  }

  private interceptCommits(): void {
    this.database.$client.on('connect', (client) => {
      const sendQuery = client.query.bind(client) as (...args: unknown[]) => Promise<unknown>;
      let hasWritten = false;
      const interceptQuery = (query: string | { text: string }, ...args: unknown[]) => {
        const text = typeof query === 'string' ? query : query.text;
        hasWritten = text !== 'begin' && (hasWritten || RECORD_WRITE_PATTERN.test(text));
        const hook = text === 'commit' && hasWritten ? this.beforeCommit : null;
        if (!hook) return sendQuery(query, ...args);
        this.beforeCommit = null;
        return hook().then(() => sendQuery(query, ...args));
      };
      Object.assign(client, { query: interceptQuery });
    });
  }
}
