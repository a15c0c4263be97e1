import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTemporaryDirectory } from './temporary-files';
import { INDICATOR_FILES } from '../src/imports/read-growth-standards';

/**
 * Writes made-up tables in WHO's layout: L is 1, S is 0.1, and M is 10 for boys and 20 for girls.
 * `editLines` may change each file's lines first.
 */
export async function writeGrowthStandardFiles(editLines = (lines: string[]) => lines) {
  const directory = await createTemporaryDirectory();
  for (const { fileName, keyHeader, keyRange, rowsPerUnit } of Object.values(INDICATOR_FILES)) {
    const lines = [`sex\t${keyHeader}\tl\tm\ts`];
    for (const sex of [1, 2]) {
      for (let key = keyRange.min * rowsPerUnit; key <= keyRange.max * rowsPerUnit; key++) {
        lines.push(`${sex}\t${key / rowsPerUnit}\t1\t${sex * 10}\t0.1`);
      }
    }
    await writeFile(join(directory, fileName), editLines(lines).join('\r\n'));
  }
  return directory;
}
