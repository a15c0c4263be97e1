import { randomUUID } from 'node:crypto';

import { buildGrowthStandards } from '../../test/factories/growth-standards';
import openApiDocument from '../openapi.json';
import { issueSignInCode } from '../src/auth/sign-in-codes';
import { saveGrowthStandards } from '../src/content/content-changes';
import { listLanguages } from '../src/languages/pack-store';
import { runAdmin } from './admin-runner';
import { writePackFiles } from './language-pack-files';
import type { Actor } from './server-fixtures';
import { buildPushItem, type TestClient, type TestServer } from './test-server';
import { buildQuizAttempt, buildSignOff } from './training-records';

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a464946ffd9', 'hex');

/** Such as `GET /sync/pull`. */
export const ROUTE_NAMES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

export interface RouteExample {
  method: string;
  /** With `{name}` in place of each entry of `parameters`. */
  template: string;
  parameters: Record<string, string>;
  body?: unknown;
}

export function sendExample(
  client: TestClient,
  { method, template, parameters, body }: RouteExample,
  headers: Record<string, string> = {},
): Promise<Response> {
  const path = template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(parameters[name]!));
  return client.fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body instanceof Uint8Array ? body : JSON.stringify(body),
  });
}

interface RouteFixtures {
  server: TestServer;
  worker: Actor;
  teammate: Actor;
  supervisor: Actor;
}

/** Stores a child of `worker` with a photo, and returns a valid request about them for a route. */
export async function prepareRouteExample(
  routeName: string,
  { server, worker, teammate, supervisor }: RouteFixtures,
): Promise<RouteExample> {
  const [method, route] = routeName.split(' ') as [string, string];
  const workerId = worker.id;
  const module = server.content.modules[0]!;
  const child = worker.buildChild({ photoPath: `${randomUUID()}.jpg` });
  const assessment = worker.buildAssessment(child, { muacMm: 112 });
  await worker.client.push({ child: [child] });
  await worker.client.fetch(`/children/${child.id}/attachments/${child.photoPath}`, {
    method: 'PUT',
    body: JPEG_BYTES,
  });
  if (route === '/content/growth-standards') {
    await saveGrowthStandards(server.database, buildGrowthStandards());
  }
  if (route.startsWith('/languages/')) {
    await runAdmin(server.database, (await writePackFiles()).importArguments);
    const [pack] = await listLanguages(server.database);
    const parameters = { code: pack!.code, name: `${pack!.manifestSha256}.json` };
    return { method, template: route, parameters };
  }

  const { code } = await issueSignInCode(server.database, workerId, server.clock.now());
  const progress = { id: `${workerId}:arm`, workerId, moduleId: 'arm', lessonsDone: ['first'] };
  const bodies: Record<string, unknown> = {
    'POST /auth/sign-in': { code, installationId: randomUUID() },
    'POST /sync/push': {
      items: [
        buildPushItem('child', child),
        buildPushItem('assessment', assessment),
        buildPushItem('referral', worker.buildReferral(assessment)),
        buildPushItem('moduleProgress', { ...progress, updatedAt: child.updatedAt }),
        buildPushItem('quizAttempt', buildQuizAttempt(module, { workerId })),
      ],
    },
    'POST /signoffs': {
      items: [buildPushItem('signOff', buildSignOff({ workerId, supervisorId: supervisor.id }))],
    },
    'PUT /children/{childId}/attachments/{path}': JPEG_BYTES,
    'POST /team/workers': {
      id: randomUUID(),
      name: 'Adong Joan',
      phone: '+256700000002',
      language: 'sw',
      villageIds: [],
    },
    'POST /team/workers/{workerId}/move-children': {
      toWorkerId: teammate.id,
      childIds: [child.id],
    },
    'POST /sms/delivery-reports': { messageId: `<${randomUUID()}@kula>`, status: 'delivered' },
  };
  const queries: Record<string, string> = {
    '/content': '?language={language}',
    '/sync/pull': '?since={since}',
  };
  const path = route.startsWith('/children') ? child.photoPath! : module.imagePath;
  return {
    method,
    template: route + (queries[route] ?? ''),
    parameters: { workerId, childId: child.id, path, language: 'sw', since: '0.0' },
    body: bodies[routeName],
  };
}
