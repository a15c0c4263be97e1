import { createSyncedPhone } from '../../../test/factories/sync-phone';

const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
afterEach(() => jest.useRealTimers());

async function startPhone(...args: Parameters<typeof createSyncedPhone>) {
  const phone = await createSyncedPhone(...args);
  await phone.engine.start();
  phone.transport.requestLog.length = 0;
  async function advanceTime(durationMs: number) {
    await phone.engine.waitUntilIdle();
    await jest.advanceTimersByTimeAsync(durationMs);
    await phone.engine.waitUntilIdle();
  }
  const countPushes = () =>
    phone.transport.requestLog.filter((line) => line.includes('push')).length;
  return { ...phone, advanceTime, countPushes };
}

const refuseRequest = async () => Response.json({}, { status: 503 });

it('syncs after a save', async () => {
  const { addChild, engine, server } = await startPhone();

  await addChild();
  await engine.waitUntilIdle();

  expect(server.records.list('child')).toHaveLength(1);
});

it('syncs every 15 minutes', async () => {
  const { advanceTime, transport } = await startPhone();

  await advanceTime(15 * MINUTE_MS - 1);
  expect(transport.requestLog).toHaveLength(0);
  await advanceTime(1);
  expect(transport.requestLog).toHaveLength(1);
});

it('leaves items pending while offline, and syncs them on regaining the network', async () => {
  const { addChild, advanceTime, network, database } = await startPhone();
  network.setConnected(false);
  await addChild();
  await advanceTime(30 * MINUTE_MS);
  expect(await database.syncItems.getCounts()).toEqual({ unsyncedCount: 1, failedCount: 0 });

  network.setConnected(true);
  await advanceTime(0);

  expect(await database.syncItems.list()).toEqual([]);
});

it('tries on syncNow although the phone reports no network', async () => {
  const { addChild, engine, network, server } = await startPhone();
  network.setConnected(false);
  await addChild();

  await engine.syncNow();

  expect(server.records.list('child')).toHaveLength(1);
});

it('retries a failed item after 1, 5, 30, 60 and 60 minutes', async () => {
  const { addChild, advanceTime, countPushes, transport } = await startPhone();
  transport.interceptor = refuseRequest;
  await addChild();

  const retryMinutes = [];
  for (let minute = 1; minute <= 160; minute++) {
    await advanceTime(MINUTE_MS);
    if (countPushes() > retryMinutes.length + 1) retryMinutes.push(minute);
  }

  expect(retryMinutes).toEqual([1, 6, 36, 96, 156]);
});

it('skips the backoff on syncNow', async () => {
  const { addChild, engine, transport, server } = await startPhone();
  transport.interceptor = refuseRequest;
  await addChild();
  await engine.waitUntilIdle();
  transport.interceptor = null;

  await engine.syncNow();

  expect(server.records.list('child')).toHaveLength(1);
});

it('retries a failed item although the clock was set back by years', async () => {
  const { addChild, advanceTime, engine, transport, server, settings } = await startPhone();
  transport.interceptor = refuseRequest;
  await addChild();
  await engine.waitUntilIdle();
  transport.interceptor = null;
  settings.clockErrorMs = -Date.now();

  await advanceTime(MINUTE_MS);

  expect(server.records.list('child')).toHaveLength(1);
});

it('leaves items pending and lastSuccessAt unchanged when the server stalls for 20 s', async () => {
  const { addChild, engine, transport, database } = await startPhone();
  const { lastSuccessAt } = engine.getStatus();
  transport.interceptor = () => new Promise(() => undefined);
  await addChild();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(engine.getStatus()).toMatchObject({ failure: 'timeout', isSyncing: false, lastSuccessAt });
  expect(await database.syncItems.getCounts()).toEqual({ unsyncedCount: 1, failedCount: 0 });
});

it('runs one sync at a time', async () => {
  const { addChild, engine, transport } = await startPhone();
  let activeCount = 0;
  let maxActiveCount = 0;
  transport.interceptor = async (_request, forward) => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    return forward().finally(() => activeCount--);
  };

  await Promise.all([addChild(), engine.syncNow(), addChild(), engine.syncNow()]);
  await engine.waitUntilIdle();

  expect(maxActiveCount).toBe(1);
});

it('pulls again seconds after pushing a referral, until its SMS is delivered', async () => {
  const { addReferral, advanceTime, server, database, transport } = await startPhone();
  const referral = await addReferral();
  await advanceTime(0);
  server.records.put('referral', { ...referral, smsState: 'delivered' });

  await advanceTime(2_000);
  const requestCount = transport.requestLog.length;
  await advanceTime(MINUTE_MS);

  expect(await database.referrals.get(referral.id)).toMatchObject({ smsState: 'delivered' });
  expect(transport.requestLog).toHaveLength(requestCount);
});

it('syncs a record while a follow-up step is still running', async () => {
  const runStep = jest.fn().mockResolvedValue(undefined);
  const { addChild, engine, server } = await startPhone(undefined, undefined, [runStep]);
  runStep.mockReturnValue(new Promise(() => undefined));
  await engine.syncNow();

  await addChild();
  await engine.syncNow();

  expect(server.records.list('child')).toHaveLength(1);
});

it('runs the follow-up steps of a deactivated worker, whose pull is refused', async () => {
  const runStep = jest.fn().mockResolvedValue(undefined);
  const { engine, transport } = await startPhone(undefined, undefined, [runStep]);
  await engine.waitUntilIdle();
  runStep.mockClear();
  transport.interceptor = async () => Response.json({ code: 'deactivated' }, { status: 403 });

  await engine.syncNow();
  await engine.waitUntilIdle();

  expect(runStep).toHaveBeenCalledTimes(1);
});

it('stops at once during a stalled request, and makes no further one', async () => {
  const { addChild, advanceTime, engine, transport } = await startPhone();
  transport.interceptor = () => new Promise(() => undefined);
  await addChild();
  await jest.advanceTimersByTimeAsync(1);

  await engine.stop();
  await advanceTime(60 * MINUTE_MS);

  expect(transport.requestLog).toHaveLength(1);
});

it('remembers lastSuccessAt across a restart', async () => {
  const { engine, network, signIn } = await startPhone();
  expect(engine.getStatus().lastSuccessAt).not.toBeNull();
  network.setConnected(false);
  const restarted = signIn();

  await restarted.start();

  expect(restarted.getStatus().lastSuccessAt).toBe(engine.getStatus().lastSuccessAt);
});
