import { randomUUID } from 'node:crypto';

import type { SyncEntity } from '@domain/sync-protocol';
import type { Worker } from '@domain/team';

import { createSession } from '../src/auth/sessions';
import { parseConfig } from '../src/config';
import { createLogger } from '../src/logger';
import { type RunningServer, startServer } from '../src/start-server';
import { FakeClock } from './fake-clock';
import { createTestDatabase } from './test-database';

export interface TestServer extends RunningServer {
  clock: FakeClock;
  databaseUrl: string;
  logLines: string[];
  /** Returns a client with a new session of `worker`. */
  connect(worker: Worker): Promise<TestClient>;
}

export function buildPushItem(entity: SyncEntity, record: unknown) {
  return { id: randomUUID(), entity, record };
}

export class TestClient {
  private cursor = '';

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.token) headers.set('Authorization', `Bearer ${this.token}`);
    return fetch(`${this.url}${path}`, { ...init, headers });
  }

  async send(method: string, path: string, body?: unknown) {
    const response = await this.fetch(path, {
      method,
      headers: body === undefined ? {} : { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const content = await response.text();
    return { status: response.status, body: isJson ? JSON.parse(content) : content };
  }

  /** Returns the body, and throws unless the status is 2xx. */
  async request(method: string, path: string, requestBody?: unknown) {
    const { status, body } = await this.send(method, path, requestBody);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  async pushItems(items: unknown[]) {
    return (await this.request('POST', '/sync/push', { items })).results;
  }

  /** Pushes the records in the order given, and returns their results. */
  push(records: Partial<Record<SyncEntity, unknown[]>>) {
    return this.pushItems(
      Object.entries(records).flatMap(([entity, list]) =>
        list.map((record) => buildPushItem(entity as SyncEntity, record)),
      ),
    );
  }

  /** Returns the page after this client's previous one. */
  async pull() {
    const reply = await this.request('GET', `/sync/pull?since=${this.cursor}`);
    this.cursor = reply.cursor;
    return reply;
  }
}

/** Starts the server in this process, on a free port and a new database that `stop` drops. */
export async function startTestServer(
  environment: Record<string, string> = {},
  clock = new FakeClock(),
): Promise<TestServer> {
  const { databaseUrl, drop } = await createTestDatabase();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    RUN_JOBS: 'false',
    ...environment,
  });
  const server = await startServer(config, { clock, logger });
  return {
    ...server,
    clock,
    databaseUrl,
    logLines,
    async connect(worker) {
      const session = { workerId: worker.id, installationId: randomUUID(), codeHash: null };
      return new TestClient(server.url, await createSession(server.database, session, clock.now()));
    },
    async stop() {
      await server.stop();
      await drop();
    },
  };
}
