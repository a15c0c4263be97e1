import { writeFile } from 'node:fs/promises';

import { createTapeSheet, getTapeSheetPath } from './create-tape-sheet';

async function generateTapeSheets(): Promise<void> {
  for (const stock of ['paper', 'laminated'] as const) {
    await writeFile(getTapeSheetPath(stock), await createTapeSheet(stock));
    console.log(`Wrote ${getTapeSheetPath(stock)}`);
  }
}

void generateTapeSheets();
