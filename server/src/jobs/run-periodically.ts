import { setTimeout } from 'node:timers/promises';

import type { Logger } from '../logger';

export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  run(signal: AbortSignal): Promise<void>;
}

/** Repeats `job`, logging its errors. Resolves once `signal` aborts and the current run has ended. */
export async function runPeriodically(
  job: Job,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await job
      .run(signal)
      .catch((err: unknown) => logger.error({ err, job: job.name }, 'Job failed'));
    // The timer rejects only on abort, which ends the loop.
    await setTimeout(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}
