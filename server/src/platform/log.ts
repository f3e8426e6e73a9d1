import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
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

interface Entry {
  msg?: string;
  err?: { message: string; stack?: string };
}

/** Local mode's log is read by a person at a terminal. */
const plainLines: DestinationStream = {
  write(json) {
    const { msg, err, ...rest } = JSON.parse(json) as Entry;
    const details = Object.entries(rest)
      .filter(([name]) => name !== 'level')
      .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
    const cause = err ? [`\n${err.stack ?? err.message}`] : [];
    console.log([msg, ...details, ...cause].join(' '));
  },
};

export function openLog(config: Config): Logger {
  const options = {
    level: config.LOG_LEVEL,
    serializers: { err: describeError },
  };
  return config.local
    ? pino({ ...options, base: null, timestamp: false }, plainLines)
    : pino(options);
}
