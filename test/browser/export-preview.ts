import { execFileSync } from 'node:child_process';
import { fileURLToPath, URL } from 'node:url';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));
export const PREVIEW_DIRECTORY = `${DEV_DIRECTORY}/dist`;

/** Builds the dev entry for the browser. REUSE_EXPORT=1 keeps the previous build. */
export function setup(): void {
  if (process.env.REUSE_EXPORT) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: undefined,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
