import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import type { Database } from './database';
import { joinPeers, type Peers } from './peers';
import type { Realtime } from './realtime';
import type { SharedRedis } from './redis';

const TICK_MS = 500;
/** Every node notices the same outage; waiting for them all makes it one round. */
const SETTLE_MS = 1500;
/** Each client refetches its screens, so they come back a few at a time. */
const RECONNECTS_PER_TICK = 100;

interface Engines {
  database: Database;
  realtime: Realtime;
  redis: SharedRedis | undefined;
}

/**
 * An event is lost when Redis is away, or when a node or the database dies just
 * after a commit. Clients refetch on reconnecting, so once all is well again
 * every node makes its clients reconnect.
 */
export class CatchUp {
  #interrupted = false;
  #stale: Socket[] = [];
  #dropFrom = 0;
  #peers?: Peers;
  #timer?: NodeJS.Timeout;
  #checking?: Promise<void>;

  constructor(private readonly log: Logger) {}

  readonly interrupted = (): void => {
    this.#interrupted = true;
  };

  async start(engines: Engines): Promise<void> {
    const { realtime, redis } = engines;
    this.#peers = redis && (await joinPeers(redis));
    realtime.onAnnounced('events:lost', () => {
      this.#stale = [...realtime.io.sockets.sockets.values()];
      this.#dropFrom = performance.now() + SETTLE_MS;
    });
    this.#timer = setInterval(() => {
      this.#dropStale();
      this.#checking ??= this.#check(engines)
        // Something is still away: the next tick asks again.
        .catch(() => undefined)
        .finally(() => (this.#checking = undefined));
    }, TICK_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    await this.#checking;
    await this.#peers?.leave();
  }

  async #check({ database, realtime, redis }: Engines): Promise<void> {
    if (redis?.connected === false) return;
    if (await this.#peers?.anyDied()) this.interrupted();
    if (!this.#interrupted) return;
    await database.executeSql('select 1', []);
    this.#interrupted = false;
    this.log.warn('Events may have been lost: clients will reconnect');
    realtime.announce('events:lost', {});
  }

  #dropStale(): void {
    if (performance.now() < this.#dropFrom) return;
    for (const socket of this.#stale.splice(0, RECONNECTS_PER_TICK)) {
      socket.conn.close();
    }
  }
}
