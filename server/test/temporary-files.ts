import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** The directory is removed when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'kula-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function writeTemporaryFile(content: string | Uint8Array, fileName = 'table.csv') {
  const filePath = join(await createTemporaryDirectory(), fileName);
  await writeFile(filePath, content);
  return filePath;
}
