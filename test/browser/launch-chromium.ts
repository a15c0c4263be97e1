import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type LaunchOptions,
} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Uses CHROMIUM_PATH, or the Chromium on PATH. */
function getLaunchOptions(): LaunchOptions {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}

/**
 * Launches Chromium with a temporary profile on disk. `browser.newContext` is incognito, where
 * each page that SQLite reads or writes is a synchronous call to the browser process.
 */
export function launchDiskContext(options?: BrowserContextOptions): Promise<BrowserContext> {
  return chromium.launchPersistentContext('', { ...getLaunchOptions(), ...options });
}
