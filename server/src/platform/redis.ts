import { Redis } from 'ioredis';
import type { Logger } from 'pino';

export function openRedis(url: string, log: Logger): Redis {
  const redis = new Redis(url);
  redis.on('error', err => log.warn({ err }, 'Redis is unreachable'));
  return redis;
}
