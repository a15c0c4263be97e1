import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

export type { Logger };

/**
 * Keeps an error's class, code and stack frames. The message is dropped, because database and
 * SMTP errors quote their input, which can hold a name or a phone number.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageEndIndex = (error.stack ?? '').indexOf(error.message) + error.message.length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: error instanceof pg.DatabaseError ? error.constraint : undefined,
    query: error instanceof DrizzleQueryError ? error.query.slice(0, 200) : undefined,
    frames: error.stack?.slice(messageEndIndex).match(/(?<=^ {4}at ).+$/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines. Log an error as `logger.error({ err }, 'Message')`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
