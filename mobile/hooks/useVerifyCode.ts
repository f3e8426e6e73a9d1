import type { CodeCheck, SignedIn } from '@lvm/core';
import { useVerifyCodeMutation } from '../services/api/account';
import { useAppDispatch } from '../store/hooks';
import { beginSession } from '../store/sessionActions';
import { deviceTimeZone, nearestFixedZone } from '../utils/deviceTimeZone';
import { errorCode, toApiError, type ApiError } from '../utils/errors';
import { haptics } from '../utils/haptics';

/** Signs in, or resolves with why not. */
export function useVerifyCode(): (
  check: Omit<CodeCheck, 'timezone'>
) => Promise<ApiError | undefined> {
  const dispatch = useAppDispatch();
  const [verify] = useVerifyCodeMutation();
  return async check => {
    const verifyIn = (timezone: string): Promise<SignedIn> =>
      verify({ ...check, timezone }).unwrap();
    try {
      const session = await verifyIn(deviceTimeZone()).catch(
        (error: unknown) => {
          if (errorCode(error) !== 'INVALID_INPUT') throw error;
          // A device may give a name that the server does not know, such as GMT+05:30.
          return verifyIn(nearestFixedZone());
        }
      );
      await dispatch(beginSession(session));
      haptics.success();
      return undefined;
    } catch (error) {
      return toApiError(error);
    }
  };
}
