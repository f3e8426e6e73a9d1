import { availableParallelism } from 'node:os';
import { execa, type ResultPromise } from 'execa';
import type { Logger } from 'pino';
import { childPath } from '../platform/paths';
import { lowerPriority } from './children';
import type { Scorer } from './scorer';

const TIMEOUT_MS = 120_000;

const OPTIONS = {
  ipc: true,
  stdin: 'ignore',
  stdout: 'ignore',
  buffer: { ipc: false },
  killSignal: 'SIGKILL',
  reject: false,
} as const;

type Child = ResultPromise<typeof OPTIONS>;

/** nsfwjs in a child process that stays up between clips, and is replaced if it dies. */
class Lane {
  #child?: Child;
  #last: Promise<unknown> = Promise.resolve();
  #stopped = false;

  constructor(private readonly log: Logger) {}

  /** Starts loading the model, and does not wait for it. */
  warm(): void {
    this.#running();
  }

  /** One clip at a time, so that an answer belongs to the last question. */
  score: Scorer = frames => {
    const ask = (): Promise<number> => this.#ask(frames);
    const answer = this.#last.then(() => ask().catch(ask));
    this.#last = answer.catch(() => undefined);
    return answer;
  };

  async stop(): Promise<void> {
    this.#stopped = true;
    this.#child?.kill();
    await this.#child;
  }

  async #ask(frames: Uint8Array[]): Promise<number> {
    const child = this.#running();
    const timer = setTimeout(() => child.kill(), TIMEOUT_MS);
    try {
      // Each is copied out, or the whole buffer that they share would go with it.
      const sent = child.sendMessage(
        frames.map(frame => new Uint8Array(frame))
      );
      const [answer] = await Promise.all([child.getOneMessage(), sent]);
      return Number(answer);
    } catch (error) {
      child.kill();
      await child;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  #running(): Child {
    if (this.#stopped) throw new Error('Screening has stopped');
    if (this.#child) return this.#child;
    const child = execa(process.execPath, [childPath('screening')], OPTIONS);
    lowerPriority(child);
    void child.then(({ stderr }) => {
      this.#child = undefined;
      if (!this.#stopped) this.log.warn({ stderr }, 'Screening ended');
    });
    this.#child = child;
    return child;
  }
}

export type ModelScreening = Pick<Lane, 'warm' | 'score' | 'stop'>;

/** The model uses one core and is most of a copied clip's wait, so two lanes share its frames. */
export function modelScreening(log: Logger): ModelScreening {
  const length = availableParallelism() >= 4 ? 2 : 1;
  const lanes = Array.from({ length }, () => new Lane(log));
  return {
    warm: () => lanes.forEach(lane => lane.warm()),
    async score(frames) {
      const scores = lanes
        .slice(0, frames.length)
        .map((lane, turn) =>
          lane.score(frames.filter((_, at) => at % length === turn))
        );
      return Math.max(...(await Promise.all(scores)));
    },
    async stop() {
      await Promise.all(lanes.map(lane => lane.stop()));
    },
  };
}
