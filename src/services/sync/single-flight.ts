export interface SingleFlight {
  /** Resolves after a run of the task that began no earlier than this call. */
  run(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Runs `task`, which must not reject, one call at a time. Calls during a run share the next run. */
export function createSingleFlight(task: () => Promise<void>): SingleFlight {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return {
    run() {
      if (isRunQueued) return lastRun;
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
      return lastRun;
    },
    waitUntilIdle: () => lastRun,
  };
}
