import type {
  LikeRequest,
  LikeResult,
  Limits,
  Message,
  MessageDraft,
  ReportRequest,
  View,
} from '@lvm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverNow } from '../services/serverClock';
import type { ApiError } from '../utils/errors';
import { accountReducer } from './accountReducer';
import type { Matcher } from './events';
import type { RootState } from '.';

interface Calls {
  view: { body: View; answer: { limits: Limits } };
  like: { body: LikeRequest; answer: LikeResult };
  message: { body: MessageDraft; answer: Message };
  report: { body: ReportRequest; answer: { id: string; status: string } };
  block: { body: { id: string; userId: string }; answer: object };
}

export type OutboxKind = keyof Calls;

export type Outgoing<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: { kind: K; body: Calls[K]['body'] };
}[Kind];

export type OutboxItem<Kind extends OutboxKind = OutboxKind> =
  Outgoing<Kind> & {
    status: 'sending' | 'failed';
    /** On the server's clock. */
    queuedAt: string;
  };

export type Delivery<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: Outgoing<K> & { answer: Calls[K]['answer'] };
}[Kind];

export type Refusal<Kind extends OutboxKind = OutboxKind> = Outgoing<Kind> & {
  error: ApiError;
};

const slice = createSlice({
  name: 'outbox',
  initialState: { items: [] as OutboxItem[] },
  reducers: {
    enqueue: {
      prepare: (outgoing: Outgoing) => ({
        payload: {
          ...outgoing,
          status: 'sending' as const,
          queuedAt: new Date(serverNow()).toISOString(),
        },
      }),
      reducer(state, { payload }: PayloadAction<OutboxItem>) {
        if (state.items.some(item => item.body.id === payload.body.id)) return;
        state.items.push(payload);
      },
    },
    restored(state, { payload }: PayloadAction<OutboxItem[]>) {
      state.items = payload;
    },
    /** The member asks for another try now. */
    retryOutbox(state) {
      for (const item of state.items) item.status = 'sending';
    },
    /** Items of this kind, or of every kind, could not go and will be tried again. */
    stalled(state, { payload: kind }: PayloadAction<OutboxKind | undefined>) {
      for (const item of state.items) {
        if (!kind || item.kind === kind) item.status = 'failed';
      }
    },
    delivered(state, { payload }: PayloadAction<Delivery>) {
      state.items = state.items.filter(
        item => item.body.id !== payload.body.id
      );
    },
    refused(state, { payload }: PayloadAction<Refusal>) {
      state.items = state.items.filter(
        item => item.body.id !== payload.body.id
      );
    },
  },
});

export const { enqueue, restored, retryOutbox, stalled, delivered, refused } =
  slice.actions;
/** `outboxStorage` stores it, item by item. */
export const outboxReducer = accountReducer(slice);

/** The person whom a report or a block gets the member away from. */
export function avoidedBy(item: Outgoing): string | undefined {
  if (item.kind === 'report') return item.body.targetUserId;
  return item.kind === 'block' ? item.body.userId : undefined;
}

export function queuedOf<Kind extends OutboxKind>(
  kind: Kind
): Matcher<OutboxItem<Kind>> {
  return (action): action is PayloadAction<OutboxItem<Kind>> =>
    enqueue.match(action) && action.payload.kind === kind;
}

export function deliveredOf<Kind extends OutboxKind>(
  kind: Kind
): Matcher<Delivery<Kind>> {
  return (action): action is PayloadAction<Delivery<Kind>> =>
    delivered.match(action) && action.payload.kind === kind;
}

export function refusedOf<Kind extends OutboxKind>(
  kind: Kind
): Matcher<Refusal<Kind>> {
  return (action): action is PayloadAction<Refusal<Kind>> =>
    refused.match(action) && action.payload.kind === kind;
}

export const selectOutbox = (state: RootState): OutboxItem[] =>
  state.outbox.items;

export function itemsOf<Kind extends OutboxKind>(
  items: OutboxItem[],
  kind: Kind
): OutboxItem<Kind>[] {
  return items.filter(
    item => item.kind === kind
  ) as unknown as OutboxItem<Kind>[];
}
