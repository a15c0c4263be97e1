import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listAppTexts } from './list-app-texts';

// The server imports nothing from the app, so it is given a copy of the app's texts.
const OUTPUT_PATH = join(__dirname, '../../server/src/languages/app-texts.generated.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(listAppTexts(), null, 2)}\n`);
