import { expect, it, vi } from 'vitest';

import { createLogger } from '../logger';
import { runPeriodically } from './run-periodically';

const logger = createLogger('silent');

it('runs a job again after it fails', async () => {
  const controller = new AbortController();
  const run = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockImplementationOnce(async () => controller.abort());

  await runPeriodically({ name: 'test', intervalMs: 1, run }, logger, controller.signal);

  expect(run).toHaveBeenCalledTimes(2);
});

it('ends on abort without waiting for the interval', async () => {
  const run = vi.fn().mockResolvedValue(undefined);

  await runPeriodically({ name: 'test', intervalMs: 1e9, run }, logger, AbortSignal.timeout(10));

  expect(run).toHaveBeenCalledOnce();
});
