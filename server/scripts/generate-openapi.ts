import { writeFile } from 'node:fs/promises';

import packageJson from '../package.json';
import { systemClock } from '../src/clock';
import { parseConfig } from '../src/config';
import { loadContent } from '../src/content/load-content';
import { createApp } from '../src/create-app';
import { openDatabase } from '../src/database/database';
import { createLogger } from '../src/logger';
import { CONTENT_DIRECTORY } from '../src/paths';

// The pool connects on its first query, and this script runs none.
const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });
const logger = createLogger('silent');
const database = openDatabase(config.DATABASE_URL, logger);
const content = await loadContent(CONTENT_DIRECTORY);

const app = createApp({ database, clock: systemClock, logger, content }, config);
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Kula API', version: packageJson.version },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
