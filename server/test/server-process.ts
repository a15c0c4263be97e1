import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath, URL } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal`, waits for the process to end, and returns its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point on a free port, from source unless `nodeArguments` differs. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = ['--import', 'tsx', 'src/main.ts'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    port = JSON.parse(line).port;
    if (port) break;
  }
  if (!port) throw new Error(`The server exited with code ${await exitCode} before listening`);
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
