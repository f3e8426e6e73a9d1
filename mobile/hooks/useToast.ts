import { useMemo } from 'react';
import { useAppDispatch } from '../store/hooks';
import { showError, showToast } from '../store/toast';
import { haptics } from '../utils/haptics';

export interface Toasts {
  show(text: string): void;
  /** Shows the message for whatever a call rejected with. */
  error(error: unknown): void;
}

export function useToast(): Toasts {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      show: text => void dispatch(showToast(text)),
      error: error => {
        haptics.error();
        dispatch(showError(error));
      },
    }),
    [dispatch]
  );
}
