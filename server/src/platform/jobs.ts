import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection } from './database';
import type { Realtime } from './realtime';

/** Durable work that is due now. Work for later is a column and a sweep. */
export interface Job<Data extends object> {
  name: string;
  /** How many run at once on a node. */
  workers: number;
  retries: number;
  /** After this long a run counts as dead and is retried. */
  timeoutSec: number;
  /** Only carries the type of the job's data. */
  data?: Data;
}

const MAINTENANCE_SEC = 15;
/** A job's data names members, so even a failed one is not kept for long. */
const KEEP_FAILED_SEC = 3600;
const STOP_TIMEOUT_MS = 10_000;

export class Jobs {
  readonly #boss: PgBoss;
  readonly #workerIds = new Map<string, string[]>();
  #stopping?: Promise<void>;

  constructor(
    private readonly db: Connection,
    private readonly realtime: Realtime,
    private readonly log: Logger,
    private readonly runsJobs: boolean
  ) {
    this.#boss = new PgBoss({
      db: { executeSql: db.executeSql },
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_SEC,
      archiveCompletedAfterSeconds: KEEP_FAILED_SEC,
      deleteAfterSeconds: KEEP_FAILED_SEC,
    });
    this.#boss.on('error', err => log.warn({ err }, 'The job queue failed'));
    realtime.onAnnounced('job:ready', ({ name }) => this.#wake(name));
  }

  async start(): Promise<void> {
    await this.#boss.start();
  }

  stop(): Promise<void> {
    this.#stopping ??= this.#boss.stop({ timeout: STOP_TIMEOUT_MS });
    return this.#stopping;
  }

  /** Declares the job and, on a node that runs jobs, starts its workers. */
  async handle<Data extends object>(
    job: Job<Data>,
    handler: (data: Data) => Promise<void>
  ): Promise<void> {
    await this.#createQueue(job.name);
    if (!this.runsJobs) return;
    const run = async (batch: PgBoss.Job<Data>[]): Promise<void> => {
      try {
        for (const { id, data } of batch) {
          await handler(data);
          await this.#boss.deleteJob(job.name, id);
        }
      } catch (err) {
        this.log.warn({ err, job: job.name }, 'A job failed');
        throw new Error('See the log');
      } finally {
        // Else a worker rests for the polling interval, even with a backlog.
        this.#wake(job.name);
      }
    };
    const ids = Array.from({ length: job.workers }, () =>
      this.#boss.work<Data>(job.name, run)
    );
    this.#workerIds.set(job.name, await Promise.all(ids));
  }

  /** Stores the job through `connection`, so that it commits with the rest. */
  async store<Data extends object>(
    connection: Connection,
    job: Job<Data>,
    data: Data
  ): Promise<void> {
    await this.#boss.send(job.name, data, {
      db: connection,
      retryLimit: job.retries,
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: job.timeoutSec,
    });
  }

  announce({ name }: { name: string }): void {
    this.realtime.announce('job:ready', { name });
  }

  /** How many jobs of each kind wait for a worker, on all nodes together. */
  async backlog(): Promise<{ name: string; waiting: number }[]> {
    const queues = await this.#boss.getQueues();
    return Promise.all(
      queues.map(async ({ name }) => ({
        name,
        waiting: await this.#boss.getQueueSize(name),
      }))
    );
  }

  /** Two nodes that create a queue at once deadlock, so they take turns. */
  async #createQueue(name: string): Promise<void> {
    await this.db.executeSql(
      `with turn as materialized (select pg_advisory_xact_lock(hashtext('queues')))
       select pgboss.create_queue($1, '{"policy": "standard"}') from turn`,
      [name]
    );
  }

  #wake(name: string): void {
    this.#workerIds.get(name)?.forEach(id => this.#boss.notifyWorker(id));
  }
}
