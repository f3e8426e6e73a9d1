import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config';

/** A failed query's own message quotes its values, which are members' data. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query };
  }
  return error instanceof Error
    ? { type: error.name, message: error.message, stack: error.stack }
    : { message: String(error) };
}

export function openLog(config: Config): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: describeError } });
}
