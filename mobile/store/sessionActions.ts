import type { SignedIn } from '@lvm/core';
import { api } from '../services/api/base';
import {
  clearCredentials,
  loadCredentials,
  saveCredentials,
} from '../services/credentials';
import { serverHeaders, serverUrl } from '../services/server';
import { signedIn, signedOut } from './events';
import { meReceived, selectMe } from './session';
import type { AppThunk } from '.';

/** Picks up the stored session, once the stored state has been read. */
export const restoreSession =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const credentials = await loadCredentials();
    const storedId = selectMe(getState())?.id;
    if (storedId && storedId !== credentials?.userId) dispatch(signedOut());
    if (credentials) dispatch(signedIn());
  };

export const beginSession =
  ({ token, me }: SignedIn): AppThunk<Promise<void>> =>
  async dispatch => {
    await saveCredentials({ token, userId: me.id });
    dispatch(meReceived(me));
    dispatch(signedIn());
  };

/** Clears this device of a session that the server has already ended. */
export const forgetSession = (): AppThunk<Promise<void>> => dispatch => {
  const cleared = clearCredentials();
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
  return cleared;
};

/** Signs out at once; the server is told if it can be reached. */
export const signOut = (): AppThunk<Promise<void>> => dispatch => {
  fetch(serverUrl('/v1/auth/sign-out'), {
    method: 'POST',
    headers: serverHeaders(),
  }).catch(() => {});
  return dispatch(forgetSession());
};

export const refreshMe = (): AppThunk => dispatch => {
  dispatch(api.util.invalidateTags(['Me']));
};
