import type { Moment } from '@lvm/core';
import { useCallback } from 'react';
import { useAppStore } from '../store/hooks';
import { enqueue } from '../store/outbox';
import { selectActingTeam } from '../store/teams';
import { newId } from '../utils/newId';

/**
 * Queues a Like. It names the Team of the moment it was tapped, so the server
 * refuses it if that Team has ended by the time it arrives.
 */
export function useLike(): (moment: Pick<Moment, 'clipId'>) => void {
  const store = useAppStore();
  return useCallback(
    ({ clipId }) => {
      const teamId = selectActingTeam(store.getState())?.id;
      const body = { id: newId(), clipId, teamId };
      store.dispatch(enqueue({ kind: 'like', body }));
    },
    [store]
  );
}
