import { availableParallelism } from 'node:os';
import { lowerPriority, Resident } from './children';
import type { Scorer } from './scorer';

const TIMEOUT_MS = 120_000;

type Lane = Resident<Uint8Array[], number>;

export interface ModelScreening {
  /** Starts loading the model, and does not wait for it. */
  warm(): void;
  score: Scorer;
  stop(): Promise<void>;
}

/** nsfwjs uses one core and is most of a copied clip's wait, so two processes share its frames. */
export function modelScreening(): ModelScreening {
  const length = availableParallelism() >= 4 ? 2 : 1;
  const lanes = Array.from(
    { length },
    (): Lane => new Resident('screening', lowerPriority)
  );
  let stopped = false;

  async function ask(lane: Lane, frames: Uint8Array[]): Promise<number> {
    if (stopped) throw new Error('Screening has stopped');
    const timer = setTimeout(() => void lane.stop(), TIMEOUT_MS);
    return lane.ask(frames).finally(() => clearTimeout(timer));
  }

  return {
    warm: () => lanes.forEach(lane => lane.start()),
    async score(frames) {
      const scores = lanes.slice(0, frames.length).map((lane, turn) => {
        const share = frames.filter((_, at) => at % length === turn);
        return ask(lane, share).catch(() => ask(lane, share));
      });
      return Math.max(...(await Promise.all(scores)));
    },
    async stop() {
      stopped = true;
      await Promise.all(lanes.map(lane => lane.stop()));
    },
  };
}
