import { gunzipSync, strFromU8 } from 'fflate';
import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ProgrammeContent, SignInRequest } from '@/services/api/api-types';
import type { Certification } from '@domain/certification';
import type { GrowthStandards } from '@domain/growth-standards';
import { MAX_PUSH_ITEM_COUNT, type PushItem } from '@domain/sync-protocol';
import { SIGN_IN_CODE_LENGTH, type Worker } from '@domain/team';

import { FakeRecordStore } from './fake-record-store';
import { summarizeWorker, updateCertification } from './fake-team-summary';

type Environment = { Variables: { worker: Worker } };
type RequestContext = Context<Environment>;

function sendError(context: Context, status: ContentfulStatusCode, code: string): Response {
  return context.json({ code, message: code }, status);
}

async function readItems({ req }: Context): Promise<PushItem[]> {
  const body = new Uint8Array(await req.arrayBuffer());
  const isCompressed = req.header('Content-Type') === 'application/gzip';
  return JSON.parse(strFromU8(isCompressed ? gunzipSync(body) : body)).items;
}

/** The server's main routes, in memory. The contract suite holds it to the real server's behaviour. */
export class FakeApi {
  readonly app = new Hono<Environment>();
  readonly workers = new Map<string, Worker>();
  readonly certifications = new Map<string, Certification>();
  /** The files of all language packs, by name. */
  readonly languageFiles = new Map<string, string>();
  readonly records = new FakeRecordStore((villageId) =>
    this.content.villages.some(({ id }) => id === villageId),
  );

  private growthStandards: GrowthStandards | null = null;
  private readonly codes = new Map<string, { workerId: string; installationId?: string }>();
  private readonly sessions = new Map<string, Worker>();
  private sessionCount = 0;

  constructor(
    private readonly clock: { now(): Date },
    public content: ProgrammeContent,
  ) {
    this.app
      .use(cors())
      .post('/auth/sign-in', (context) => this.signIn(context))
      .get('/languages', (context) => context.json({ languages: this.content.languages }))
      .get('/languages/:code/files/:name', (context) => {
        const text = this.languageFiles.get(context.req.param('name'));
        return text ? context.text(text) : sendError(context, 404, 'notFound');
      })
      .use(async (context, next) => {
        const token = context.req.header('Authorization')?.replace('Bearer ', '');
        const worker = this.sessions.get(token ?? '');
        if (!worker) return sendError(context, 401, 'unauthenticated');
        context.set('worker', worker);
        await next();
      })
      .get('/content', (context) => context.json({ ...this.content, worker: context.var.worker }))
      .get('/content/growth-standards', (context) =>
        this.growthStandards
          ? context.json(this.growthStandards)
          : sendError(context, 404, 'notFound'),
      )
      .post('/sync/push', (context) => this.push(context))
      .get('/sync/pull', (context) => this.pull(context))
      .use(async (context, next) => {
        if (context.var.worker.role !== 'supervisor') return sendError(context, 403, 'forbidden');
        await next();
      })
      .post('/signoffs', (context) => this.push(context))
      .get('/team', (context) => this.getTeam(context));
  }

  /** Adds `worker` if it is new, and returns a single-use code. */
  issueSignInCode(worker: Worker, code?: string): string {
    const issuedCode = code ?? String(this.codes.size + 1).padStart(SIGN_IN_CODE_LENGTH, '1');
    this.workers.set(worker.id, worker);
    this.codes.set(issuedCode, { workerId: worker.id });
    return issuedCode;
  }

  /** Adds `worker` if it is new, and returns a token. */
  createSession(worker: Worker): string {
    const token = `token-${++this.sessionCount}`;
    this.workers.set(worker.id, worker);
    this.sessions.set(token, worker);
    return token;
  }

  revokeSessions(): void {
    this.sessions.clear();
  }

  updateContent(changes: Partial<ProgrammeContent>): void {
    const version = `${this.content.version}+`;
    this.content = { ...this.content, ...changes, version };
  }

  setGrowthStandards(growthStandards: GrowthStandards): void {
    this.growthStandards = growthStandards;
    this.updateContent({ growthStandardsVersion: this.content.version });
  }

  private getServerTime(): string {
    return this.clock.now().toISOString();
  }

  private getCertification(workerId: string): Certification {
    const certification = updateCertification(
      this.records,
      workerId,
      this.certifications.get(workerId),
      this.content.modules,
      this.clock.now(),
    );
    this.certifications.set(workerId, certification);
    return certification;
  }

  private async signIn(context: RequestContext): Promise<Response> {
    const { code, installationId } = await context.req.json<SignInRequest>();
    const entry = this.codes.get(code);
    const worker = entry && this.workers.get(entry.workerId);
    if (!worker || (entry.installationId ??= installationId) !== installationId) {
      return sendError(context, 401, 'invalidCode');
    }
    const token = this.createSession(worker);
    return context.json({
      token,
      worker,
      serverTime: this.getServerTime(),
    });
  }

  private async push(context: RequestContext): Promise<Response> {
    const items = await readItems(context);
    if (items.length > MAX_PUSH_ITEM_COUNT) return sendError(context, 413, 'tooLarge');
    const workerId = context.var.worker.id;
    const results = items.map((item) => this.records.push(workerId, item, this.clock.now()));
    return context.json({ results, serverTime: this.getServerTime() });
  }

  private pull(context: RequestContext): Response {
    const workerId = context.var.worker.id;
    return context.json({
      ...this.records.pull(workerId, context.req.query('since')),
      certification: this.getCertification(workerId),
      contentVersion: this.content.version,
      serverTime: this.getServerTime(),
    });
  }

  private getTeam(context: RequestContext): Response {
    const workers = [...this.workers.values()]
      .filter(({ id }) => id !== context.var.worker.id)
      .map((worker) =>
        summarizeWorker(this.records, worker, this.getCertification(worker.id), this.clock.now()),
      );
    return context.json({ serverTime: this.getServerTime(), workers });
  }
}
