import { systemClock } from './clock';
import { parseConfig } from './config';
import { assertDatabaseMigrated } from './database/migrate-database';
import { createLogger } from './logger';
import { startServer } from './start-server';

try {
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer(config, { clock: systemClock, logger });

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
