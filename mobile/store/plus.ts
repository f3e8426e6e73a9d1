import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { plusApi } from '../services/api/plus';
import { isTransient } from '../utils/errors';
import { accountReducer } from './accountReducer';
import { socketConnected } from './connection';
import { listen } from './listen';
import type { AppThunk, RootState } from '.';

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

/** Sends a receipt, and answers with the error if it failed. */
export function redeem(receipt: string): AppThunk<Promise<unknown>> {
  return async dispatch => {
    dispatch(slice.actions.held(receipt));
    const { error } = await dispatch(
      plusApi.endpoints.redeemReceipt.initiate(receipt)
    );
    if (!error || !isTransient(error)) {
      dispatch(slice.actions.answered(receipt));
    }
    return error;
  };
}

listen({
  actionCreator: socketConnected,
  async effect(_, { dispatch, getState }) {
    for (const receipt of getState().plus.receipts) {
      await dispatch(redeem(receipt));
    }
  },
});
