import { SimulatedServer } from './simulated-server';
import { SimulationRun } from './simulation-run';

export interface RunReport {
  seed: number;
  faults: string[];
  trace: string[];
}

/** The entry point of a child process of `simulate-sync.ts`, which gets one message for each seed. */
async function runSeeds(firstSeed: number, endSeed: number, seedStep: number): Promise<void> {
  let isInterrupted = false;
  process.on('SIGINT', () => (isInterrupted = true));
  const server = await SimulatedServer.start();
  try {
    for (let seed = firstSeed; seed < endSeed && !isInterrupted; seed += seedStep) {
      const run = new SimulationRun(server, seed);
      const faults = await run.findFaults().catch((error: Error) => [String(error.stack)]);
      const report: RunReport = { seed, faults, trace: run.trace };
      await new Promise((resolve) => process.send!(report, resolve));
    }
  } finally {
    await server.stop();
  }
}

runSeeds(...(process.argv.slice(2).map(Number) as [number, number, number])).catch(
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
