import { DAY_MS, type LoungePage, type Moment } from '@lvm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClipFiles } from '../services/clipShelf/types';
import type { ApiError } from '../utils/errors';
import { socketConnected } from './connection';
import { personHidden } from './hidden';
import { queuedOf, refusedOf } from './outbox';

/** How many moments are held beyond the one on screen. */
export const AHEAD = 20;
const REFILL_BELOW = 16;
const LONGEST_HOLD_MS = DAY_MS;

export interface HeldMoment extends Moment {
  /** When it first came, on the server's clock. */
  heldSince: number;
}

export interface LoungeState {
  /** The moment whose view is counted. It keeps the length that it began with. */
  current: { moment: HeldMoment; seconds: number; liked: boolean } | null;
  ahead: HeldMoment[];
  /** Clips on this device. Null marks a download that failed. */
  shelved: Record<string, ClipFiles | null>;
  shelfOpen: boolean;
  /** Whether the Lounge is on screen. */
  open: boolean;
  /** False until the server has had its chance to withdraw stored moments. */
  checked: boolean;
  stale: boolean;
  loading: boolean;
  error: ApiError | null;
  /** Clips viewed here that the page on its way may not know about. */
  unreported: string[];
  unplayable: string[];
  /** The code of a share link that has yet to be looked up. */
  share: string | null;
  muted: boolean;
}

const initialState: LoungeState = {
  current: null,
  ahead: [],
  shelved: {},
  shelfOpen: false,
  open: false,
  checked: false,
  stale: true,
  loading: false,
  error: null,
  unreported: [],
  unplayable: [],
  share: null,
  muted: false,
};

export function showsAny(moment: Moment, ids: string[]): boolean {
  return ids.some(
    id => id === moment.author.id || id === moment.team?.partner.id
  );
}

function drop(state: LoungeState, gone: (moment: HeldMoment) => boolean): void {
  if (state.current && gone(state.current.moment)) state.current = null;
  if (!state.ahead.some(gone)) return;
  state.ahead = state.ahead.filter(moment => !gone(moment));
  state.stale = true;
}

function markLiked(state: LoungeState, clipId: string, liked: boolean): void {
  if (state.current?.moment.clipId === clipId) state.current.liked = liked;
}

interface Arrival {
  page: LoungePage;
  now: number;
  /** The unplayable clips that the request named. */
  told: string[];
}

export const loungeSlice = createSlice({
  name: 'lounge',
  initialState,
  reducers: {
    loungeOpened(state, { payload: open }: PayloadAction<boolean>) {
      state.open = open;
      state.stale ||= open;
    },
    pageWanted(state) {
      state.stale = true;
    },
    shareOpened(state, { payload: code }: PayloadAction<string>) {
      state.share = code;
      state.stale = true;
    },
    shareSettled(state, { payload: code }: PayloadAction<string>) {
      if (state.share === code) state.share = null;
    },
    pageRequested(state) {
      state.loading = true;
    },
    pageSent(state, { payload: unreported }: PayloadAction<string[]>) {
      state.stale = false;
      state.unreported = unreported;
    },
    /** The page repeats all that is still on offer, so it replaces what was held. */
    pageArrived(state, { payload }: PayloadAction<Arrival>) {
      const { page, now, told } = payload;
      const since = new Map(state.ahead.map(m => [m.clipId, m.heldSince]));
      const spent = [...state.unreported, ...state.unplayable];
      const [first] = page.moments;
      const onScreen = state.current?.moment.clipId;
      const shared = page.shared ? first?.clipId : undefined;
      if (shared && shared !== onScreen) state.current = null;
      state.ahead = page.moments
        .filter(({ clipId }) => clipId !== onScreen)
        .filter(({ clipId }) => clipId === shared || !spent.includes(clipId))
        .map(one => ({ ...one, heldSince: since.get(one.clipId) ?? now }));
      state.unplayable = state.unplayable.filter(id => !told.includes(id));
      state.loading = false;
      state.checked = true;
      state.error = null;
    },
    pageFailed(state, { payload: error }: PayloadAction<ApiError>) {
      state.loading = false;
      state.checked = true;
      state.error = error;
    },
    checkOverdue(state) {
      state.checked = true;
    },
    momentStarted(
      state,
      { payload }: PayloadAction<{ moment: HeldMoment; seconds: number }>
    ) {
      const { clipId } = payload.moment;
      state.current = { ...payload, liked: false };
      state.ahead = state.ahead.filter(moment => moment.clipId !== clipId);
      state.unreported.push(clipId);
      state.stale ||= state.ahead.length < REFILL_BELOW;
    },
    momentEnded(state, { payload: clipId }: PayloadAction<string>) {
      if (state.current?.moment.clipId === clipId) state.current = null;
    },
    clipUnplayable(state, { payload: clipId }: PayloadAction<string>) {
      drop(state, moment => moment.clipId === clipId);
      state.unplayable.push(clipId);
    },
    oldClipsDropped(state, { payload: now }: PayloadAction<number>) {
      drop(state, ({ heldSince }) => now - heldSince >= LONGEST_HOLD_MS);
    },
    shelfOpened(state, { payload }: PayloadAction<Record<string, ClipFiles>>) {
      state.shelved = payload;
      state.shelfOpen = true;
    },
    clipShelved(
      state,
      { payload }: PayloadAction<{ clipId: string; files: ClipFiles | null }>
    ) {
      state.shelved[payload.clipId] = payload.files;
    },
    clipUnshelved(state, { payload: clipId }: PayloadAction<string>) {
      delete state.shelved[clipId];
    },
    soundSwitched(state, { payload: on }: PayloadAction<boolean>) {
      state.muted = !on;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(personHidden, (state, { payload: id }) =>
        drop(state, moment => showsAny(moment, [id]))
      )
      .addCase(socketConnected, state => {
        state.stale = true;
        for (const [clipId, files] of Object.entries(state.shelved)) {
          if (!files) delete state.shelved[clipId];
        }
      })
      .addMatcher(queuedOf('like'), (state, { payload }) =>
        markLiked(state, payload.body.clipId, true)
      )
      .addMatcher(refusedOf('like'), (state, { payload }) =>
        markLiked(state, payload.body.clipId, false)
      ),
});

export const lounge = loungeSlice.actions;
