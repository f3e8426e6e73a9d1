import { isAnyOf } from '@reduxjs/toolkit';
import { outboxApi } from '../services/api/outbox';
import { serverNow } from '../services/serverClock';
import { socket } from '../services/socket';
import { backoffMs } from '../utils/backoff';
import { isTransient, toApiError } from '../utils/errors';
import { selectOnline, socketConnected } from './connection';
import { signedIn, signedOut } from './events';
import { listen } from './listen';
import {
  avoidedBy,
  delivered,
  enqueue,
  refused,
  retryOutbox,
  selectOutbox,
  stalled,
  type Delivery,
  type OutboxItem,
  type OutboxKind,
} from './outbox';
import { showError } from './toast';
import type { AppDispatch, RootState } from '.';

const VIEWS_PER_CALL = 100;
const URLS = {
  view: '/v1/lounge/views',
  like: '/v1/likes',
  report: '/v1/reports',
  block: '/v1/blocks',
};
const KINDS = ['message', ...Object.keys(URLS)] as OutboxKind[];

type Batch = [OutboxItem, ...OutboxItem[]];

interface Store {
  dispatch: AppDispatch;
  getState(): RootState;
}

/** Reports and blocks go first, the rest in order, and consecutive views together. */
function nextBatch(items: OutboxItem[]): Batch | undefined {
  const first = items.find(avoidedBy) ?? items[0];
  if (first?.kind !== 'view') return first && [first];
  const run = items.slice(1, VIEWS_PER_CALL);
  const end = run.findIndex(item => item.kind !== 'view');
  return [first, ...(end < 0 ? run : run.slice(0, end))];
}

function send(batch: Batch, dispatch: AppDispatch): Promise<unknown> {
  const [first] = batch;
  if (first.kind === 'message') return socket.send('message:send', first.body);
  const body =
    first.kind === 'view'
      ? { views: batch.map(item => item.body) }
      : first.body;
  return dispatch(
    outboxApi.endpoints.postQueued.initiate(
      { url: URLS[first.kind], body },
      { track: false }
    )
  ).unwrap();
}

let sender: Sender | undefined;

/** Sends one session's queue, one call at a time. */
class Sender {
  /** A kind that the server cannot take yet waits without holding up the others. */
  private readonly held = new Map<OutboxKind, ReturnType<typeof setTimeout>>();
  private failures = 0;
  private running = false;
  private wakes = 0;

  constructor(private readonly store: Store) {}

  /** Ends every wait, since what they waited for may have come. */
  wake(): void {
    this.wakes += 1;
    this.release();
    void this.run();
  }

  release(): void {
    this.held.forEach(clearTimeout);
    this.held.clear();
  }

  queued(kind: OutboxKind): void {
    if (!selectOnline(this.store.getState())) this.store.dispatch(stalled());
    else if (this.held.has(kind)) this.store.dispatch(stalled(kind));
    void this.run();
  }

  private get active(): boolean {
    return this === sender;
  }

  private async run(): Promise<void> {
    if (this.running) return;
    this.running = true;
    while (this.active) {
      const batch = nextBatch(
        selectOutbox(this.store.getState()).filter(
          item => !this.held.has(item.kind)
        )
      );
      if (!batch) break;
      await this.attempt(batch);
    }
    this.running = false;
  }

  private async attempt(batch: Batch): Promise<void> {
    const { dispatch } = this.store;
    const { wakes } = this;
    let answer: unknown;
    try {
      answer = await send(batch, dispatch);
    } catch (failure) {
      if (!this.active) return;
      const error = toApiError(failure);
      if (!isTransient(error)) {
        for (const item of batch) dispatch(refused({ ...item, error }));
        dispatch(showError(error));
      } else if (wakes === this.wakes) {
        this.hold(batch[0].kind, error.retryAt);
      }
      return;
    }
    if (!this.active) return;
    this.failures = 0;
    for (const item of batch)
      dispatch(delivered({ ...item, answer } as Delivery));
  }

  private hold(kind: OutboxKind, retryAt?: string): void {
    const asked = retryAt ? Date.parse(retryAt) - serverNow() : 0;
    const waitMs = Math.max(asked, backoffMs(++this.failures));
    if (selectOnline(this.store.getState())) {
      const resume = (): void => {
        this.held.delete(kind);
        void this.run();
      };
      this.held.set(kind, setTimeout(resume, waitMs));
      this.store.dispatch(stalled(kind));
      return;
    }
    // With no server at all everything waits together, which keeps the order.
    this.release();
    const timer = setTimeout(() => this.wake(), waitMs);
    for (const each of KINDS) this.held.set(each, timer);
    this.store.dispatch(stalled());
  }
}

listen({
  matcher: isAnyOf(signedIn, signedOut),
  effect: (action, store) => {
    sender?.release();
    sender = signedIn.match(action) ? new Sender(store) : undefined;
    sender?.wake();
  },
});

listen({
  actionCreator: enqueue,
  effect: ({ payload }) => sender?.queued(payload.kind),
});

listen({
  predicate: (action, state, before) =>
    isAnyOf(retryOutbox, socketConnected)(action) ||
    (selectOnline(state) && !selectOnline(before)),
  effect: () => sender?.wake(),
});
