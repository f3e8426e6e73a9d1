import type { Team } from '@lvm/core';
import { useTeamsQuery } from '../services/api/teams';
import { selectHiddenIds } from '../store/hidden';
import { useAppSelector } from '../store/hooks';
import { selectActingTeam } from '../store/teams';

/** The active Team, unless the member has switched to Solo. */
export function useActingTeam(): Team | undefined {
  return useAppSelector(selectActingTeam);
}

export interface InvitationsResult {
  /** Open invitations, sent and received. */
  data?: Team[];
  error?: unknown;
  refetch(): unknown;
}

export function useInvitations(): InvitationsResult {
  const { data, error, refetch } = useTeamsQuery();
  const hiddenIds = useAppSelector(selectHiddenIds);
  const open = data?.teams.filter(
    ({ status, partner }) =>
      status === 'invited' && !hiddenIds.includes(partner.id)
  );
  return { data: open, error, refetch };
}

/** The invitations that wait for this member's answer. */
export function useTeamInviteCount(): number {
  return useInvitations().data?.filter(team => team.incoming).length ?? 0;
}
