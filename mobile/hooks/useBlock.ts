import type { Person } from '@lvm/core';
import { t } from '../locales';
import { useAppDispatch } from '../store/hooks';
import { enqueue } from '../store/outbox';
import { haptics } from '../utils/haptics';
import { newId } from '../utils/newId';
import { useToast } from './useToast';

/** A block is queued, so that it holds on this device at once, offline too. */
export function useBlock(): (person: Person) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return ({ id: userId, displayName: name }) => {
    dispatch(enqueue({ kind: 'block', body: { id: newId(), userId } }));
    haptics.success();
    toast.show(t('safety.report.blocked', { name }));
  };
}
