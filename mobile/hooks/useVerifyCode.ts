import type { CodeCheck } from '@lvm/core';
import { useVerifyCodeMutation } from '../services/api/account';
import { useAppDispatch } from '../store/hooks';
import { beginSession } from '../store/sessionActions';
import { deviceTimeZone } from '../utils/deviceTimeZone';
import { toApiError, type ApiError } from '../utils/errors';
import { haptics } from '../utils/haptics';

/** Signs in, or resolves with why not. */
export function useVerifyCode(): (
  check: Omit<CodeCheck, 'timezone'>
) => Promise<ApiError | undefined> {
  const dispatch = useAppDispatch();
  const [verify] = useVerifyCodeMutation();
  return async check => {
    try {
      const session = await verify({
        ...check,
        timezone: deviceTimeZone(),
      }).unwrap();
      await dispatch(beginSession(session));
      haptics.success();
      return undefined;
    } catch (error) {
      return toApiError(error);
    }
  };
}
