import { Command, InvalidArgumentError } from 'commander';

import { SimulatedServer } from './simulated-server';
import { SimulationRun } from './simulation-run';

interface Options {
  seed: number;
  runCount: number;
  trace?: boolean;
}

function createIntegerParser(minimum: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`Expected an integer of at least ${minimum}.`);
  };
}

async function simulateSync({ seed: firstSeed, runCount, trace }: Options): Promise<void> {
  const server = await SimulatedServer.start();
  const eventCounts: Record<string, number> = {};
  const startTime = performance.now();
  let failureCount = 0;
  try {
    for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
      const run = new SimulationRun(server, seed);
      const faults = await run.findFaults().catch((error: Error) => [error.stack]);
      if (trace) console.log(run.trace.join('\n'));
      for (const line of run.trace) {
        const kind = line.split(' ')[0]!;
        eventCounts[kind] = (eventCounts[kind] ?? 0) + 1;
      }
      if (faults.length === 0) continue;
      failureCount += 1;
      console.error(`Seed ${seed} failed:\n  ${faults.join('\n  ')}`);
      console.error(`  Replay: npm run simulate:sync -- --seed ${seed} --run-count 1 --trace`);
    }
  } finally {
    await server.stop();
  }
  const seconds = Math.round((performance.now() - startTime) / 1000);
  console.log('Events:', eventCounts);
  console.log(`${runCount - failureCount} of ${runCount} runs passed in ${seconds} s`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

const program = new Command('simulate:sync')
  .description('Runs phones and the server under random faults, and checks that nothing is lost.')
  .option('--seed <integer>', 'seed of the first run; each run adds 1', createIntegerParser(0), 1)
  .option('--run-count <integer>', 'number of runs', createIntegerParser(1), 100)
  .option('--trace', 'print every event')
  .action(simulateSync);

program.parseAsync().catch((error: Error) => program.error(error.message));
