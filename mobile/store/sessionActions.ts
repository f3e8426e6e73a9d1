import type { SignedIn } from '@lvm/core';
import { clearAccountStorage } from '../services/accountStorage';
import { api } from '../services/api/base';
import {
  clearCredentials,
  saveCredentials,
  sessionUserId,
} from '../services/credentials';
import { serverHeaders, serverUrl } from '../services/server';
import { signedIn, signedOut } from './events';
import { meReceived } from './session';
import type { AppThunk } from '.';

export const beginSession =
  ({ token, me }: SignedIn): AppThunk<Promise<void>> =>
  async dispatch => {
    await saveCredentials({ token, userId: me.id });
    dispatch(meReceived(me));
    dispatch(signedIn());
  };

/** Clears this device of a session that the server has already ended. */
export const forgetSession = (): AppThunk<Promise<void>> => async dispatch => {
  const userId = sessionUserId();
  if (!userId) return;
  const cleared = [clearCredentials(), clearAccountStorage(userId)];
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
  await Promise.all(cleared);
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
