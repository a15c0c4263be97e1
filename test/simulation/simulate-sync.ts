import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { Command, InvalidArgumentError } from 'commander';

import type { RunReport } from './simulation-process';

/** Each process takes a few PostgreSQL connections and about 300 MB of memory. */
const DEFAULT_PROCESS_COUNT = Math.min(availableParallelism(), 4);

interface Options {
  seed: number;
  runCount: number;
  processCount: number;
  trace?: boolean;
}

function createIntegerParser(minimum: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`Expected an integer of at least ${minimum}.`);
  };
}

async function simulateSync(options: Options): Promise<void> {
  const { runCount } = options;
  const eventCounts: Record<string, number> = {};
  const startMs = performance.now();
  let passCount = 0;

  function printReport({ seed, faults, trace }: RunReport): void {
    if (options.trace) console.log(trace.join('\n'));
    for (const line of trace) {
      const kind = line.split(' ')[0]!;
      eventCounts[kind] = (eventCounts[kind] ?? 0) + 1;
    }
    if (faults.length === 0) {
      passCount += 1;
      return;
    }
    const replayLine = `Replay: npm run simulate:sync -- --seed ${seed} --run-count 1 --trace`;
    console.error([`Seed ${seed} failed:`, ...faults, replayLine].join('\n  '));
  }

  const processCount = Math.min(options.processCount, runCount);
  const childProcesses = Array.from({ length: processCount }, (_, index) => {
    const seedRange = [options.seed + index, options.seed + runCount, processCount].map(String);
    return fork(join(__dirname, 'simulation-process.ts'), seedRange).on('message', printReport);
  });
  await Promise.all(childProcesses.map((childProcess) => once(childProcess, 'close')));

  const seconds = Math.round((performance.now() - startMs) / 1000);
  console.log('Events:', eventCounts);
  console.log(`${passCount} of ${runCount} runs passed in ${seconds} s`);
  process.exitCode = passCount === runCount ? 0 : 1;
}

void new Command('simulate:sync')
  .description('Runs phones and the server under random faults, and checks that nothing is lost.')
  .option('--seed <integer>', 'seed of the first run; each run adds 1', createIntegerParser(0), 1)
  .option('--run-count <integer>', 'number of runs', createIntegerParser(1), 100)
  .option(
    '--process-count <integer>',
    'runs at once',
    createIntegerParser(1),
    DEFAULT_PROCESS_COUNT,
  )
  .option('--trace', 'print every event')
  .action(simulateSync)
  .parseAsync();
