import type { SignedIn } from '@lvm/core';
import { clearAccountStorage } from '../services/accountStorage';
import { api } from '../services/api/base';
import {
  clearCredentials,
  saveCredentials,
  sessionToken,
  sessionUserId,
} from '../services/credentials';
import { endSession } from '../services/signOuts';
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

/** Signs out at once; the server is told as soon as it can be reached. */
export const signOut = (): AppThunk<Promise<void>> => dispatch => {
  const token = sessionToken();
  if (token) void endSession(token);
  return dispatch(forgetSession());
};

export const refreshMe = (): AppThunk => dispatch => {
  dispatch(api.util.invalidateTags(['Me']));
};
