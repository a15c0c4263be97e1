import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import type { DevBackend } from './dev-backend';
import { DEMO_ACCOUNTS } from '../demo/demo-team';

const apiPort = Number(process.env.API_PORT ?? 3000);
const appPort = Number(process.env.APP_PORT ?? 8081);
const apiUrl = `http://localhost:${apiPort}`;
const previewUrl = `http://localhost:${appPort}`;

async function startSelectedBackend(): Promise<DevBackend> {
  if (!existsSync('server/node_modules')) {
    throw new Error('The server\'s packages are missing. Run "npm --prefix server ci".');
  }
  const { values } = parseArgs({ options: { 'fake-api': { type: 'boolean' } } });
  const { startBackend } = await (values['fake-api']
    ? import('./start-fake-backend')
    : import('./start-real-backend'));
  return startBackend({ port: apiPort, previewUrl });
}

async function printInstructionsWhenReady(backend: DevBackend): Promise<void> {
  while (!(await fetch(`${previewUrl}/status`).catch(() => null))?.ok) await setTimeout(500);

  const lines = [
    `App      ${previewUrl}`,
    `Gallery  ${previewUrl}/?gallery`,
    `API      ${apiUrl}`,
    '',
    'Sign-in codes, each for one use:',
  ];
  for (const { worker, description } of DEMO_ACCOUNTS) {
    const code = await backend.issueCode(worker);
    lines.push(`  ${code.match(/\d{4}/g)?.join(' ')}  ${description} (${worker.name})`);
  }
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<number> {
  const backend = await startSelectedBackend();
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  // --offline keeps the CLI from contacting Expo's services; the local network is still served.
  const bundler = spawn(
    process.execPath,
    [expoCliPath, 'start', 'dev', '--dev-client', '--offline', '--port', String(appPort)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'exit']) process.on(signal, () => bundler.kill());
  void printInstructionsWhenReady(backend);

  const [exitCode] = await once(bundler, 'exit');
  await backend.stop();
  return exitCode ?? 0;
}

try {
  process.exit(await startDevelopment());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
