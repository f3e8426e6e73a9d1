import { randomUUID } from 'node:crypto';
import type { SharedRedis } from './redis';

const NODES = 'nodes';

export interface Peers {
  /** Whether a node has gone without leaving. Only one node is told of each. */
  anyDied(): Promise<boolean>;
  leave(): Promise<void>;
}

/**
 * Each node listens on a channel of its own. Redis counts the listeners, so a
 * node that is merely slow is never taken for dead.
 */
export async function joinPeers(redis: SharedRedis): Promise<Peers> {
  const own = `node:${randomUUID()}`;
  await redis.duplicate().subscribe(own);
  await redis.sadd(NODES, own);
  return {
    async anyDied() {
      // Redis may have come back empty.
      await redis.sadd(NODES, own);
      const nodes = await redis.smembers(NODES);
      const counts = await redis.pubsub('NUMSUB', ...nodes);
      const dead = nodes.filter((_, at) => Number(counts[2 * at + 1]) === 0);
      return dead.length > 0 && (await redis.srem(NODES, dead)) > 0;
    },
    async leave() {
      await redis.srem(NODES, own).catch(() => undefined);
    },
  };
}
