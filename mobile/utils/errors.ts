import { isErrorBody, type ErrorBody } from '@lvm/core';
import { t } from '../locales';

export const OFFLINE = { code: 'OFFLINE', message: 'No answer' } as const;
export const UNAVAILABLE: ErrorBody = {
  code: 'UNAVAILABLE',
  message: 'Failed',
};

/** What every failed HTTP call and socket command rejects with. */
export type ApiError = ErrorBody | (typeof OFFLINE & { retryAt?: undefined });

export function toApiError(error: unknown): ApiError {
  if (isErrorBody(error)) return error;
  const coded = typeof error === 'object' && error !== null && 'code' in error;
  return coded && error.code === OFFLINE.code ? OFFLINE : UNAVAILABLE;
}

export function errorCode(error: unknown): ApiError['code'] {
  return toApiError(error).code;
}

/** True when the server gave no verdict, so that the same call may yet succeed. */
export function isTransient(error: unknown): boolean {
  return ['OFFLINE', 'UNAVAILABLE', 'RATE_LIMITED'].includes(errorCode(error));
}

export function errorText(error: unknown): string {
  const { code, message } = toApiError(error);
  return code === 'INVALID_INPUT' && message ? message : t(`errors.${code}`);
}
