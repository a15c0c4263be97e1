import { createFakeTransport } from '../../dev/fake-api/fake-transport';
import { createFakeNetwork } from '../../dev/fakes/fake-network';
import { FakeSqliteDriver } from '../../dev/fakes/fake-sqlite-driver';
import type { Referral } from '../../domain/records';
import type { Worker } from '../../domain/team';
import { type ApiClient, createApiClient } from '../../src/services/api/api-client';
import type { SqliteConnection } from '../../src/services/database/sqlite-driver';
import {
  getWorkerDatabaseName,
  openWorkerDatabase,
  type WorkerDatabase,
} from '../../src/services/database/worker-database';
import { createSyncEngine, type SyncEngine } from '../../src/services/sync/sync-engine';
import type { HeldRecord } from './ledger';
import type { SeededRandom } from './seeded-random';
import type { SimulatedServer } from './simulated-server';

const DATABASE_KEY = '0'.repeat(64);

/** The app's real database, API client and engine. The simulation starts each sync itself. */
export class SimulatedPhone {
  readonly transport = createFakeTransport((request) => this.server.app.fetch(request));
  database!: WorkerDatabase;
  api!: ApiClient;
  engine!: SyncEngine;
  clockErrorMs = 0;
  /** The process is killed in place of running the SQL statement that brings this to 0. */
  statementsUntilKill = Infinity;
  isSyncing = false;

  private readonly sqlite = new FakeSqliteDriver();
  private readonly clock = {
    now: () => new Date(this.server.clock.now().getTime() + this.clockErrorMs),
  };
  private readonly installationId: string;
  private token = '';

  constructor(
    readonly name: string,
    readonly worker: Worker,
    private readonly server: SimulatedServer,
    private readonly random: SeededRandom,
    private readonly onReferralUpload: (referralId: string) => void,
  ) {
    this.installationId = random.createUuid();
  }

  get isKilled(): boolean {
    return this.statementsUntilKill <= 0;
  }

  async signIn(): Promise<void> {
    this.token = await this.server.createSession(this.worker.id, this.installationId);
    await this.launch();
  }

  /** Starts a new process, which keeps only what SQLite had committed. */
  async launch(): Promise<void> {
    await this.database?.close();
    this.statementsUntilKill = Infinity;
    const { clock, token, transport } = this;
    this.database = await openWorkerDatabase({
      workerId: this.worker.id,
      key: DATABASE_KEY,
      clock,
      crypto: this.random,
      sqlite: {
        open: async () => this.makeKillable(await this.openConnection()),
        exists: (name) => this.sqlite.exists(name),
        delete: (name) => this.sqlite.delete(name),
      },
    });
    const api = createApiClient({ baseUrl: 'http://api.test', token, adapter: transport.adapter });
    this.api = {
      ...api,
      push: (items) => {
        for (const { entity, record } of items) {
          if (entity === 'referral') this.onReferralUpload((record as Referral).id);
        }
        return api.push(items);
      },
    };
    this.engine = createSyncEngine({
      database: this.database,
      api: this.api,
      clock,
      network: createFakeNetwork(),
      getLanguage: () => 'en',
    });
  }

  /** Includes deleted and hidden records. */
  async listRecords(): Promise<HeldRecord[]> {
    const connection = await this.openConnection();
    const rows = await connection.query('select entity, record from records', []);
    return rows.map(
      ([entity, record]) => ({ entity, record: JSON.parse(String(record)) }) as HeldRecord,
    );
  }

  /** Like the other reads for checks, it bypasses the killable connection. */
  async getCursor(): Promise<string | null> {
    const connection = await this.openConnection();
    const query = `select value ->> '$' from stored_values where key = 'pullCursor'`;
    return ((await connection.query(query, []))[0]?.[0] as string | undefined) ?? null;
  }

  async countUnsyncedItems(): Promise<number> {
    const connection = await this.openConnection();
    return (await connection.query('select id from sync_items', [])).length;
  }

  dispose(): Promise<void> {
    return this.sqlite.delete(getWorkerDatabaseName(this.worker.id));
  }

  private openConnection(): Promise<SqliteConnection> {
    return this.sqlite.open(getWorkerDatabaseName(this.worker.id), DATABASE_KEY);
  }

  private makeKillable(connection: SqliteConnection): SqliteConnection {
    const countStatement = async (): Promise<void> => {
      this.statementsUntilKill -= 1;
      if (this.isKilled) throw new Error('The process was killed');
    };
    return {
      execute: (script) => countStatement().then(() => connection.execute(script)),
      query: (...args) => countStatement().then(() => connection.query(...args)),
      close: connection.close,
    };
  }
}
