import { afterAll, beforeAll, expect, test } from 'vitest';

import { SimulatedServer } from './simulated-server';
import { SimulationRun } from './simulation-run';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

let server: SimulatedServer;

beforeAll(async () => {
  server = await SimulatedServer.start();
});
afterAll(() => server.stop());

test.each(SEEDS)('seed %i loses, leaks and repeats nothing', async (seed) => {
  expect(await new SimulationRun(server, seed).findFaults()).toEqual([]);
});

test('the same seed gives the same events', async () => {
  const [first, second] = [new SimulationRun(server, 7), new SimulationRun(server, 7)];

  await first.findFaults();
  await second.findFaults();

  expect(second.trace).toEqual(first.trace);
});
