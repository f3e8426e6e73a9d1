import { useState } from 'react';
import { t } from '../locales';
import {
  useAcceptTeamMutation,
  useEndTeamMutation,
  useInviteToTeamMutation,
} from '../services/api/teams';
import { errorCode } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { useToast } from './useToast';

export interface TeamActions {
  /** The member or the invitation that a call is under way for. */
  busyId?: string;
  invite(memberId: string): void;
  accept(teamId: string): void;
  /** Withdraws or declines. */
  end(teamId: string): void;
}

type Trigger = (id: string) => { unwrap(): Promise<unknown> };

export function useTeamActions(): TeamActions {
  const toast = useToast();
  const [busyId, setBusyId] = useState<string>();
  const [invite] = useInviteToTeamMutation();
  const [accept] = useAcceptTeamMutation();
  const [end] = useEndTeamMutation();

  const run = (trigger: Trigger) => (id: string) => {
    haptics.tap();
    setBusyId(id);
    void trigger(id)
      .unwrap()
      .then(haptics.success, (error: unknown) =>
        errorCode(error) === 'NO_TEAM'
          ? toast.show(t('teams.invitation.stale'))
          : toast.error(error)
      )
      .finally(() => setBusyId(undefined));
  };
  return { busyId, invite: run(invite), accept: run(accept), end: run(end) };
}
