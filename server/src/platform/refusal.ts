import type { ErrorBody, ErrorCode } from '@lvm/core';
import type { Logger } from 'pino';

/** A coded "no". Thrown inside a transaction, it also undoes that transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAt?: Date
  ) {
    super(message);
  }
}

/** What is not yours looks the same as what does not exist. */
export function notFound(): Refusal {
  return new Refusal('NOT_FOUND', 'That does not exist, or is not yours.');
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}

/** What a caller is told about `error`. Faults are logged and not described. */
export function explain(error: unknown, log: Logger): ErrorBody {
  if (error instanceof Refusal) {
    const { code, message, retryAt } = error;
    return { code, message, retryAt: retryAt?.toISOString() };
  }
  log.error({ err: error }, 'A call failed');
  return { code: 'UNAVAILABLE', message: 'The server failed. Try again.' };
}
