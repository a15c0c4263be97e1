import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { getRetryDelayMs } from '@domain/retry-backoff';

import type { Network } from '../device/network';
import { getRemainingBackoffMs } from './backoff';
import { runSync } from './run-sync';
import { createSingleFlight } from './single-flight';
import { createSmsWatch } from './sms-watch';
import type { FollowUpStep, SyncContext } from './sync-context';
import {
  classifySyncFailure,
  INITIAL_SYNC_STATUS,
  SYNC_TIMES_KEY,
  type SyncFailure,
  type SyncStatus,
} from './sync-status';

const SYNC_INTERVAL_MS = 15 * millisecondsInMinute;

/** No method rejects: a failure appears in the status. */
export interface SyncEngine {
  /** Syncs now, after each save, on regaining the network, on the backoff and every 15 minutes. */
  start(): Promise<void>;
  /** Final. Resolves once nothing is using the database, which may then be closed. */
  stop(): Promise<void>;
  /** Always tries, and skips the backoff. */
  syncNow(): Promise<void>;
  /** Syncs if the phone has a network, and leaves failed items to their backoff. */
  requestSync(): Promise<void>;
  /** Resolves once the follow-up steps of the syncs so far have finished too. */
  waitUntilIdle(): Promise<void>;
  getStatus(): SyncStatus;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface SyncEngineOptions extends Omit<SyncContext, 'signal'> {
  network: Network;
  followUpSteps?: FollowUpStep[];
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, api, clock, network, followUpSteps = [] } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const context: SyncContext = { ...options, signal };
  const status = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);
  const smsWatch = createSmsWatch(context);
  const unsubscribers: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextRun = { isForced: false, skipsBackoff: false };
  let failureCount = 0;

  const followUps = createSingleFlight(async () => {
    for (const runStep of followUpSteps) {
      if (!signal.aborted) await runStep(context).catch(() => undefined);
    }
  });

  async function recordOutcome(failure: SyncFailure | null): Promise<void> {
    const now = database.clock.now().toISOString();
    const needsSignIn = failure === 'unauthorized' || (!!failure && status.getState().needsSignIn);
    const time = failure ? { lastFailureAt: now } : { lastSuccessAt: now };
    failureCount = failure ? failureCount + 1 : 0;
    status.setState({ isSyncing: false, failure, needsSignIn, ...time });
    const { lastSuccessAt, lastFailureAt } = status.getState();
    await database.silentValues.set(SYNC_TIMES_KEY, { lastSuccessAt, lastFailureAt });
  }

  async function attemptSync(skipsBackoff: boolean): Promise<void> {
    status.setState({ isSyncing: true });
    let failure: SyncFailure | null = null;
    try {
      smsWatch.add(await runSync(context, skipsBackoff));
    } catch (error) {
      failure = classifySyncFailure(error);
    }
    if (signal.aborted) return;
    // A deactivated worker is refused only the pull, and may still upload attachments.
    if (!failure || failure === 'forbidden') void followUps.run();
    await recordOutcome(failure);
  }

  async function getNextDelayMs(): Promise<number> {
    if (failureCount > 0) return getRetryDelayMs(failureCount);
    const nowMs = clock.now().getTime();
    // An item with no attempt was saved during this sync, and that save has queued the next one.
    return (await database.outbox.listEntries())
      .filter((entry) => entry.attempts > 0)
      .map((entry) => Math.max(getRemainingBackoffMs(entry, nowMs), 1_000))
      .reduce((first, second) => Math.min(first, second), await smsWatch.getNextDelayMs());
  }

  const syncs = createSingleFlight(async () => {
    if (signal.aborted) return;
    const { isForced, skipsBackoff } = nextRun;
    nextRun = { isForced: false, skipsBackoff: false };
    let delayMs = SYNC_INTERVAL_MS;
    try {
      const storedTimes = await database.silentValues.get(SYNC_TIMES_KEY);
      const isOnline = await network.isConnected();
      status.setState({ ...storedTimes, isOnline });
      if (isOnline || isForced) {
        await attemptSync(skipsBackoff);
        delayMs = Math.min(delayMs, await getNextDelayMs());
      }
    } catch (error) {
      status.setState({ isSyncing: false, failure: classifySyncFailure(error) });
    }
    clearTimeout(timer);
    const isStarted = unsubscribers.length > 0;
    if (isStarted) timer = setTimeout(syncs.run, delayMs);
  });

  function syncWithoutBackoff(): Promise<void> {
    nextRun.skipsBackoff = true;
    return syncs.run();
  }

  async function waitUntilIdle(): Promise<void> {
    await syncs.waitUntilIdle();
    await followUps.waitUntilIdle();
  }

  return {
    start() {
      unsubscribers.push(
        database.subscribe((change) => {
          if (change === 'save') void syncs.run();
        }),
        network.subscribe((isOnline) => {
          const isRegained = isOnline && !status.getState().isOnline;
          status.setState({ isOnline });
          if (isRegained) void syncWithoutBackoff();
        }),
      );
      return syncWithoutBackoff();
    },
    stop() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
      controller.abort();
      api.abortRequests();
      return waitUntilIdle();
    },
    syncNow() {
      nextRun.isForced = true;
      return syncWithoutBackoff();
    },
    requestSync: syncs.run,
    waitUntilIdle,
    getStatus: status.getState,
    subscribe: status.subscribe,
  };
}
