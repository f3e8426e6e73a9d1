import { SECOND_MS, type Subscription } from '@lvm/core';
import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { plusApi } from '../services/api/plus';
import { isTransient } from '../utils/errors';
import { accountReducer } from './accountReducer';
import { socketConnected } from './connection';
import { signedOut } from './events';
import { listen } from './listen';
import type { AppThunk, RootState } from '.';

const RESEND_MS = 30 * SECOND_MS;

const unanswered = createAction('plus/unanswered');

/** Receipts that the server has yet to answer, so that no purchase is lost. */
const slice = createSlice({
  name: 'plus',
  initialState: { receipts: [] as string[] },
  reducers: {
    held(state, { payload }: PayloadAction<string>) {
      if (!state.receipts.includes(payload)) state.receipts.push(payload);
    },
    answered(state, { payload }: PayloadAction<string>) {
      state.receipts = state.receipts.filter(receipt => receipt !== payload);
    },
  },
});

export const plusReducer = accountReducer(slice, { persist: ['receipts'] });

export const selectReceiptWaits = (state: RootState): boolean =>
  state.plus.receipts.length > 0;

/** Sends a receipt, which is kept until the server gives its verdict. */
export function redeem(
  receipt: string
): AppThunk<Promise<{ data?: Subscription; error?: unknown }>> {
  return async dispatch => {
    dispatch(slice.actions.held(receipt));
    const outcome = await dispatch(
      plusApi.endpoints.redeemReceipt.initiate(receipt, { track: false })
    );
    const waits = outcome.error && isTransient(outcome.error);
    dispatch(waits ? unanswered() : slice.actions.answered(receipt));
    return outcome;
  };
}

listen({
  matcher: isAnyOf(socketConnected, unanswered, signedOut),
  async effect(action, store) {
    store.cancelActiveListeners();
    if (unanswered.match(action)) await store.delay(RESEND_MS);
    for (const receipt of store.getState().plus.receipts) {
      await store.pause(store.dispatch(redeem(receipt)));
    }
  },
});
