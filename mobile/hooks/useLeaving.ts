import { useState } from 'react';
import { t } from '../locales';
import { useDeleteAccountMutation } from '../services/api/safety';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOutbox } from '../store/outbox';
import { forgetSession, signOut } from '../store/sessionActions';
import { errorText } from '../utils/errors';
import { useToast } from './useToast';

export interface Leaving {
  asking?: 'signOut' | 'delete';
  /** Signs out, asking first only if that would lose something. */
  askSignOut(): void;
  signOut(): void;
  askDelete(): void;
  deleteAccount(): Promise<void>;
  cancel(): void;
  deleting: boolean;
  deleteError?: string;
}

export function useLeaving(): Leaving {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [asking, setAsking] = useState<Leaving['asking']>();
  const [remove, { isLoading, error, reset }] = useDeleteAccountMutation();
  const unsent = useAppSelector(state =>
    selectOutbox(state).some(item => item.kind !== 'view')
  );
  const leave = (): void => void dispatch(signOut());
  return {
    asking,
    askSignOut: () => (unsent ? setAsking('signOut') : leave()),
    signOut: leave,
    askDelete() {
      reset();
      setAsking('delete');
    },
    async deleteAccount() {
      if ((await remove()).error) return;
      await dispatch(forgetSession());
      toast.show(t('safety.settings.deleted'));
    },
    cancel: () => setAsking(undefined),
    deleting: isLoading,
    deleteError: error && errorText(error),
  };
}
