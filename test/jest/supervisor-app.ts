import type { WorkerSummary } from '@domain/team-dashboard';

import { buildWorker } from '../factories/programme';
import { createTestServices } from './create-test-services';
import { startSignedInApp } from './render-app';

/**
 * Signs in a supervisor and stubs the team routes, which the fake API lacks. `GET /team` returns
 * `summaries`; `replies` holds the body of each other route, keyed as in `POST /team/workers`.
 */
export async function startSupervisorApp(
  summaries: WorkerSummary[],
  replies: Record<string, object> = {},
) {
  const services = createTestServices();
  const teamWrites: { route: string; body: unknown }[] = [];
  for (const { worker } of summaries) services.fakeApi.workers.set(worker.id, worker);

  services.transport.interceptor = async (request, forward) => {
    const { pathname } = new URL(request.url);
    if (!pathname.startsWith('/team') || !(await services.network.isConnected())) return forward();
    if (pathname === '/team') {
      return Response.json({ serverTime: new Date().toISOString(), workers: summaries });
    }
    const route = `${request.method} ${pathname}`;
    const text = await request.text();
    if (request.method !== 'GET')
      teamWrites.push({ route, body: text ? JSON.parse(text) : undefined });
    return Response.json(replies[route] ?? {});
  };

  const worker = buildWorker({ name: 'Okello David', role: 'supervisor' });
  return { ...(await startSignedInApp({ services, worker })), teamWrites };
}
