import { isErrorBody } from '@lvm/core';
import {
  createApi,
  fetchBaseQuery,
  retry,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import { SERVER_ORIGIN } from '../../config/server';
import { callFailed, serverAnswered } from '../../store/connection';
import { backoffMs } from '../../utils/backoff';
import {
  errorCode,
  OFFLINE,
  UNAVAILABLE,
  type ApiError,
} from '../../utils/errors';
import { sessionToken } from '../credentials';
import { serverHeaders } from '../server';

const TIMEOUT_MS = 12_000;
const RETRIES = 2;

export interface CallOptions {
  /** Never repeat this call by itself. */
  once?: boolean;
  /** A server that fails this call is down, even if its proxy answers. */
  vital?: boolean;
}

const fetchJson = fetchBaseQuery({
  baseUrl: SERVER_ORIGIN,
  timeout: TIMEOUT_MS,
  prepareHeaders: headers => {
    for (const [name, value] of Object.entries(serverHeaders())) {
      headers.set(name, value);
    }
  },
});

const callOnce: BaseQueryFn<
  string | FetchArgs,
  unknown,
  ApiError,
  CallOptions
> = async (args, context, options?: CallOptions) => {
  const token = sessionToken();
  const { data, error } = await fetchJson(args, context, {});
  // An answer that outlived its session must not reach the next account.
  if (token !== sessionToken() || context.signal.aborted) {
    return retry.fail(UNAVAILABLE);
  }
  if (!error) {
    context.dispatch(serverAnswered());
    return { data };
  }
  const silent =
    error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR';
  const failure = isErrorBody(error.data)
    ? error.data
    : silent
      ? OFFLINE
      : UNAVAILABLE;
  const down = options?.vital && failure.code === 'UNAVAILABLE';
  context.dispatch(callFailed(down ? OFFLINE : failure));
  return { error: failure };
};

/** Shared, so that one feature can refresh another's data. */
export const TAGS = [
  'Me',
  /** Anything worked out from the tier or the day, such as Knocks left. */
  'Limits',
  'Sparks',
  'Messages',
  'Knocks',
  'Teams',
  'Party',
  'Rings',
  'Clip',
  'ShareLink',
  'Blocks',
  'Subscription',
  'Moderation',
] as const;

export const api = createApi({
  baseQuery: retry(callOnce, {
    retryCondition: (error, _args, { attempt, extraOptions }) =>
      attempt <= RETRIES &&
      !(extraOptions as CallOptions | undefined)?.once &&
      ['OFFLINE', 'UNAVAILABLE'].includes(errorCode(error)),
    backoff: attempt =>
      new Promise(resolve => setTimeout(resolve, backoffMs(attempt))),
  }),
  tagTypes: TAGS,
  endpoints: () => ({}),
});
