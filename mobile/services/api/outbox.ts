import { api } from './base';

export const outboxApi = api.injectEndpoints({
  endpoints: build => ({
    postQueued: build.mutation<unknown, { url: string; body: object }>({
      query: call => ({ ...call, method: 'POST' }),
      // The queue has its own backoff.
      extraOptions: { once: true },
    }),
  }),
});
