import type { Redis } from 'ioredis';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Clock } from './clock';
import { Refusal } from './refusal';

export interface Rate {
  name: string;
  calls: number;
  perMs: number;
}

/** Counts a call against `rate` for `key`, or refuses with RATE_LIMITED. */
export type Limiter = (rate: Rate, key: string) => Promise<void>;

export const noLimiter: Limiter = async () => undefined;

export function createLimiter(clock: Clock, redis?: Redis): Limiter {
  const counters = new Map<string, RateLimiterAbstract>();

  function counter({ name, calls, perMs }: Rate): RateLimiterAbstract {
    const options = { keyPrefix: name, points: calls, duration: perMs / 1000 };
    const memory = new RateLimiterMemory(options);
    if (!redis) return memory;
    return new RateLimiterRedis({
      ...options,
      storeClient: redis,
      rejectIfRedisNotReady: true,
      insuranceLimiter: memory,
    });
  }

  return async (rate, key) => {
    const counted = counters.get(rate.name) ?? counter(rate);
    counters.set(rate.name, counted);
    // The window is part of the key, so that it follows the server's clock.
    const window = Math.floor(clock.now().getTime() / rate.perMs);
    await counted.consume(`${key}:${window}`).catch((error: unknown) => {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAt = new Date((window + 1) * rate.perMs);
      throw new Refusal('RATE_LIMITED', 'Too many requests.', retryAt);
    });
  };
}
