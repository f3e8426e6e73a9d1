import { MINUTE_MS } from '@lvm/core';
import { clipShelf } from '../services/clipShelf';
import { NetInfo } from '../services/netInfo';
import { serverUrl } from '../services/server';
import { selectOnline } from './connection';
import { signedIn, signedOut } from './events';
import { listen } from './listen';
import { selectReel } from './loungeMoments';
import { AHEAD, lounge, type HeldMoment } from './loungeState';
import type { AppDispatch, RootState } from '.';

const AHEAD_ON_MOBILE_DATA = 3;
const LONGEST_DOWNLOAD_MS = MINUTE_MS;

interface Store {
  dispatch: AppDispatch;
  getState(): RootState;
}

function isHeld({ lounge: held }: RootState, clipId: string): boolean {
  return [held.current?.moment, ...held.ahead].some(m => m?.clipId === clipId);
}

/** The clip on screen streams, so fetching it too would pay for it twice. */
function toFetch(state: RootState, depth: number): HeldMoment[] {
  if (!state.lounge.open || !selectOnline(state)) return [];
  return selectReel(state).slice(1, 1 + depth);
}

async function shelfDepth(): Promise<number> {
  const { type, details } = await NetInfo.fetch();
  const metered = type === 'cellular' || details?.isConnectionExpensive;
  return metered ? AHEAD_ON_MOBILE_DATA : AHEAD;
}

/** Keeps one session's shelf in step with the moments held, a download at a time. */
class Stocker {
  private running = false;
  private stopped = false;
  private download: { clipId: string; abort: AbortController } | null = null;

  constructor(private readonly store: Store) {}

  stop(): void {
    this.stopped = true;
    this.download?.abort.abort();
  }

  async sync(): Promise<void> {
    const { dispatch, getState } = this.store;
    for (const clipId of Object.keys(getState().lounge.shelved)) {
      if (isHeld(getState(), clipId)) continue;
      dispatch(lounge.clipUnshelved(clipId));
      void this.discard(clipId);
    }
    const wanted = toFetch(getState(), AHEAD).map(moment => moment.clipId);
    if (this.download && !wanted.includes(this.download.clipId)) {
      this.download.abort.abort();
    }
    if (this.running) return;
    this.running = true;
    while (!this.stopped) {
      const depth = await shelfDepth();
      const { shelved } = getState().lounge;
      const next = toFetch(getState(), depth).find(m => !(m.clipId in shelved));
      if (!next) break;
      await this.fetch(next);
    }
    this.running = false;
  }

  private async fetch({ clipId, ...moment }: HeldMoment): Promise<void> {
    const abort = new AbortController();
    this.download = { clipId, abort };
    const timer = setTimeout(() => abort.abort(), LONGEST_DOWNLOAD_MS);
    const from = {
      videoUrl: serverUrl(moment.videoUrl),
      posterUrl: serverUrl(moment.posterUrl),
    };
    // A clip that cannot be kept still streams.
    const files = await clipShelf
      .save(clipId, from, abort.signal)
      .catch(() => null);
    clearTimeout(timer);
    this.download = null;
    const state = this.store.getState();
    if (this.stopped || !isHeld(state, clipId)) await this.discard(clipId);
    else if (files || state.lounge.open) {
      this.store.dispatch(lounge.clipShelved({ clipId, files }));
    }
  }

  private discard(clipId: string): Promise<void> {
    return clipShelf.remove(clipId).catch(() => {});
  }
}

let stocker: Stocker | undefined;

listen({
  actionCreator: signedIn,
  effect: async (_action, store) => {
    stocker?.stop();
    stocker = new Stocker(store);
    const shelved = await clipShelf.open().catch(() => ({}));
    store.dispatch(lounge.shelfOpened(shelved));
  },
});

listen({
  actionCreator: signedOut,
  effect: async () => {
    stocker?.stop();
    stocker = undefined;
    // A page served over plain HTTP has no shelf.
    await clipShelf.clear().catch(() => {});
  },
});

listen({
  predicate: (_action, state, before) =>
    state.lounge !== before.lounge ||
    state.session !== before.session ||
    selectOnline(state) !== selectOnline(before),
  effect: () => stocker?.sync(),
});
