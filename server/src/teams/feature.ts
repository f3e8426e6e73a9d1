import type { Team } from '@lvm/core';
import { teamRoutes } from '@lvm/core/wire';
import type { Call, Feature } from '../platform/feature';
import type { Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { readActivity } from './activity';
import { acceptInvitation, invite, leave, listTeams } from './invitations';
import { involvedIn } from './present';

type Change = (tx: Tx, callerId: string, teamId: string) => Promise<Team>;
type TeamCall = Call<typeof teamRoutes.accept | typeof teamRoutes.end>;

function withBothLocked(change: Change): (call: TeamCall) => Promise<Team> {
  return async call => {
    const { platform, member, params } = call;
    const involved = await involvedIn(call, member.id, params.id);
    return transact(platform, involved, tx =>
      change(tx, tx.actor(member.id).id, params.id)
    );
  };
}

export function teamsFeature(): Feature {
  return {
    register({ route, platform }) {
      route(teamRoutes.list, async call => ({
        teams: await listTeams(call, call.member.id),
      }));
      route(teamRoutes.activity, async call => ({
        deeds: await readActivity(call, call.member.id, call.params.id),
      }));
      route(teamRoutes.invite, ({ member, body }) =>
        transact(platform, [member.id, body.partnerId], tx =>
          invite(tx, tx.actor(member.id).id, body.partnerId)
        )
      );
      route(teamRoutes.accept, withBothLocked(acceptInvitation));
      route(teamRoutes.end, withBothLocked(leave));
    },
  };
}
