import { open, rename, rm } from 'node:fs/promises';

import { Option } from 'commander';

import { InputError } from '../tables/input-error';
import type { AdminContext } from './admin-context';

export interface OutputOptions {
  output?: string;
}

export function createOutputOption(): Option {
  return new Option('--output <file>', 'file to write (default: standard output)');
}

/** A file appears only once it is complete, and only its owner can read it. */
export async function writeOutput(
  context: AdminContext,
  { output: filePath }: OutputOptions,
  produce: (write: AdminContext['write']) => Promise<void>,
): Promise<void> {
  if (filePath === undefined) return produce(context.write);

  const partialPath = `${filePath}.partial`;
  const file = await open(partialPath, 'w', 0o600).catch((error: Error) => {
    throw new InputError(`--output ${filePath} cannot be written: ${error.message}`);
  });
  try {
    await produce((text) => file.appendFile(text)).finally(() => file.close());
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
  await context.write(`Wrote ${filePath}.\n`);
}
