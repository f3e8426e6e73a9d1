import { SECOND_MS, type LoungePage } from '@lvm/core';
import { t } from '../locales';
import { loungeApi } from '../services/api/lounge';
import { serverNow } from '../services/serverClock';
import { isTransient, toApiError } from '../utils/errors';
import { selectOnline } from './connection';
import { signedIn, signedOut } from './events';
import { selectHiddenIds } from './hidden';
import { listen } from './listen';
import { AHEAD, lounge, showsAny } from './loungeState';
import { itemsOf, selectOutbox } from './outbox';
import { limitsReceived, selectMe } from './session';
import { refreshMe } from './sessionActions';
import { showToast } from './toast';
import type { AppThunk, RootState } from '.';

/** The longest that a slow server keeps stored clips, or the next page, waiting. */
const PATIENCE_MS = 2 * SECOND_MS;
const LOOK_AGAIN_MS = 10 * SECOND_MS;
const MOST_UNPLAYABLE = 30;

const queuedViews = (state: RootState): string[] =>
  itemsOf(selectOutbox(state), 'view').map(item => item.body.clipId);

const settleShare =
  (code: string | null, found: boolean): AppThunk =>
  dispatch => {
    if (!code) return;
    dispatch(lounge.shareSettled(code));
    if (!found) dispatch(showToast(t('lounge.share.unavailable')));
  };

const fetchPage = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const before = getState();
  const { share } = before.lounge;
  const told = before.lounge.unplayable.slice(0, MOST_UNPLAYABLE);
  dispatch(lounge.pageSent(queuedViews(before)));
  const sameMember = (): boolean =>
    selectMe(getState())?.id === selectMe(before)?.id;

  let page: LoungePage;
  try {
    page = await dispatch(
      loungeApi.endpoints.loungePage.initiate(
        { limit: AHEAD + 1, share: share ?? undefined, unplayable: told },
        { track: false }
      )
    ).unwrap();
  } catch (failure) {
    if (!sameMember()) return;
    const error = toApiError(failure);
    // A link opened at the limit waits for midnight, or for Plus.
    if (error.code === 'LOUNGE_LIMIT') dispatch(refreshMe());
    else if (!isTransient(error)) dispatch(settleShare(share, false));
    dispatch(lounge.pageFailed(error));
    return;
  }
  if (!sameMember()) return;

  const after = getState();
  // A view or a Like that crossed this page knows the limits better.
  if (selectMe(after) === selectMe(before) && !selectOutbox(after).length) {
    dispatch(limitsReceived(page.limits));
  }
  const hidden = selectHiddenIds(after);
  const moments = page.moments.filter(moment => !showsAny(moment, hidden));
  const shared = page.shared === true && moments[0] === page.moments[0];
  const now = serverNow();
  dispatch(
    lounge.pageArrived({ page: { ...page, moments, shared }, now, told })
  );
  dispatch(settleShare(share, shared));
};

function needsPage(state: RootState): boolean {
  const { open, stale, loading } = state.lounge;
  return open && stale && !loading && selectOnline(state);
}

listen({
  predicate: (_action, state) => needsPage(state),
  effect: async (_action, store) => {
    const { dispatch, getState, condition } = store;
    if (!needsPage(getState())) return;
    dispatch(lounge.pageRequested());
    // Views go first, or clips seen offline yesterday would be charged to today.
    const sent = (): boolean => queuedViews(getState()).length === 0;
    if (!sent()) await condition(sent, PATIENCE_MS);
    if (getState().lounge.loading) await dispatch(fetchPage());
  },
});

// With nothing ahead, keep looking: someone may have just joined.
listen({
  predicate: action =>
    lounge.pageArrived.match(action) ||
    lounge.pageFailed.match(action) ||
    signedOut.match(action),
  effect: async (action, store) => {
    store.cancelActiveListeners();
    if (signedOut.match(action)) return;
    await store.delay(LOOK_AGAIN_MS);
    const { ahead, error } = store.getState().lounge;
    const wanted = error ? error.code !== 'LOUNGE_LIMIT' : ahead.length === 0;
    if (wanted) store.dispatch(lounge.pageWanted());
  },
});

/** What, when it changes, changes the clips that a member may be given. */
function entitlement(state: RootState): string {
  const me = selectMe(state);
  const { resetsAt, viewsLeft } = me?.limits ?? {};
  return [resetsAt, viewsLeft === null, viewsLeft === 0, me?.team?.id].join();
}

listen({
  predicate: (_action, state, before) =>
    entitlement(state) !== entitlement(before) ||
    (selectOnline(state) && !selectOnline(before)),
  effect: (_action, { dispatch }) => void dispatch(lounge.pageWanted()),
});

listen({
  actionCreator: signedIn,
  effect: async (_action, { dispatch, delay }) => {
    dispatch(lounge.oldClipsDropped(serverNow()));
    await delay(PATIENCE_MS);
    dispatch(lounge.checkOverdue());
  },
});
