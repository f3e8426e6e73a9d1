import type { Feature } from './feature';
import type { Platform } from './platform';

const INTERVAL_MS = 2000;

export interface Sweeper {
  /** Resolves once a whole sweep, begun after this call, has finished. */
  sweep(): Promise<void>;
  stop(): Promise<void>;
}

/** Settles every feature's deadlines, one sweep at a time. */
export function createSweeper(
  platform: Platform,
  features: Feature[]
): Sweeper {
  let last = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function sweepAll(): Promise<void> {
    clearTimeout(timer);
    if (stopped) return;
    for (const feature of features) {
      await feature
        .sweep?.(platform)
        .catch(err => platform.log.error({ err }, 'A sweep failed'));
    }
    if (!stopped) timer = setTimeout(sweep, INTERVAL_MS);
  }

  function sweep(): Promise<void> {
    last = last.then(sweepAll);
    return last;
  }

  return {
    sweep,
    stop() {
      stopped = true;
      return sweep();
    },
  };
}
