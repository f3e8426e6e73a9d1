import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { childPath } from '../platform/paths';
import type { LinkNotice, Notice, Order, RelaySettings } from './protocol';

const PING_MS = 250;
/** Counted in pings, not time, so that a stall of the server kills no relay. */
const HUNG_AFTER_PINGS = 10;
const START_WITHIN_PINGS = 80;

export interface RelayEvents {
  notice(notice: LinkNotice): void;
  /** Its rooms are gone. The next order starts it again. */
  died(cause: string): void;
}

/** One relay child process, started on first need at the latest, and watched from then on. */
export class RelayProcess {
  #child?: ChildProcess;
  /** Orders that wait for the child to be ready. */
  #waiting?: Order[];
  #started?: (failure?: string) => void;

  constructor(
    private readonly settings: RelaySettings,
    private readonly events: RelayEvents
  ) {}

  /** Resolves once it has its ports. */
  start(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.#started = failure =>
        failure === undefined ? resolve() : reject(new Error(failure));
      this.send({ type: 'ping' });
    });
  }

  send(order: Order): void {
    this.#child ??= this.#fork();
    if (this.#waiting) this.#waiting.push(order);
    // A failed write is followed by the child's exit, which is handled.
    else this.#child.send(order, () => undefined);
  }

  async stop(): Promise<void> {
    const child = this.#child;
    this.#child = undefined;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  #fork(): ChildProcess {
    const child = fork(childPath('relay'), [JSON.stringify(this.settings)], {
      // It reads strangers' packets, so it is given none of the server's secrets.
      env: {},
      // A small young heap hands packets' memory back soon.
      execArgv: ['--max-semi-space-size=2'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.#waiting = [];
    let patience = START_WITHIN_PINGS;
    let killedFor: string | undefined;
    const kill = (reason: string): void => {
      killedFor = reason;
      child.kill('SIGKILL');
    };
    const watchdog = setInterval(() => {
      if (--patience < 0) kill('it hung');
      else if (!this.#waiting) child.send({ type: 'ping' }, () => undefined);
    }, PING_MS);

    const ended = (cause: unknown): void => {
      clearInterval(watchdog);
      if (this.#child !== child) return;
      this.#child = undefined;
      const reason = killedFor ?? String(cause);
      this.#started?.(reason);
      this.events.died(reason);
    };
    child.on('error', ended);
    child.on('exit', (code, signal) => ended(signal ?? `exit code ${code}`));
    child.on('message', (notice: Notice) => {
      if (this.#child !== child) return;
      if (notice.type === 'unable') return kill(notice.reason);
      if (notice.type !== 'pong') return this.events.notice(notice);
      this.#started?.();
      patience = HUNG_AFTER_PINGS;
      const waiting = this.#waiting ?? [];
      this.#waiting = undefined;
      for (const order of waiting) this.send(order);
    });
    return child;
  }
}
