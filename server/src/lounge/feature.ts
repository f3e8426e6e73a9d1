import { loungeRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import type { Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import type { Member } from '../schema';
import { pruneHandouts } from './handouts';
import { issueTicket } from './lottery';
import { servePage } from './page';
import { makeShareLink, readShareLink, revokeShareLink } from './shareLink';
import { recordViews } from './views';

export function loungeFeature(): Feature {
  return {
    hooks: { clipLive: issueTicket },
    sweep: pruneHandouts,
    register({ route, platform }) {
      const as = <Result>(
        { id }: Member,
        work: (tx: Tx, member: Member) => Promise<Result>
      ): Promise<Result> =>
        transact(platform, [id], tx => work(tx, tx.actor(id)));

      route(loungeRoutes.page, ({ member, query }) =>
        as(member, (tx, viewer) => servePage(tx, viewer, query))
      );
      route(loungeRoutes.views, ({ member, body }) =>
        as(member, async (tx, viewer) => ({
          limits: await recordViews(tx, viewer, body.views),
        }))
      );
      route(loungeRoutes.shareLink, call =>
        readShareLink(call, call.member.id)
      );
      route(loungeRoutes.makeShareLink, ({ member }) =>
        as(member, tx => makeShareLink(tx, member.id))
      );
      route(loungeRoutes.revokeShareLink, async ({ member }) => {
        await as(member, tx => revokeShareLink(tx, member.id));
        return {};
      });
    },
  };
}
