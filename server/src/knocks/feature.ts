import { MINUTE_MS } from '@lvm/core';
import { knockRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import type { Rate } from '../platform/limiter';
import { acceptKnock, declineKnock, joinKnock, noteMeeting } from './answer';
import { cancelKnockOf, dropTeam, refundKnockOf } from './cancel';
import { announceUnanswered, deliverKnockOf, deliverWithheld } from './deliver';
import { readInbox, readKnock, readTimeline } from './lists';
import { sendKnock } from './send';
import { sweepKnocks } from './sweep';

/** Join is free and rings a phone, so it must not become a way round the quota. */
const JOINS: Rate = { name: 'knock-joins', calls: 5, perMs: 10 * MINUTE_MS };

export function knocksFeature(): Feature {
  return {
    register({ route, platform }) {
      route(knockRoutes.send, ({ member, params, body }) =>
        sendKnock(platform, member.id, params.id, body)
      );
      route(knockRoutes.timeline, call =>
        readTimeline(call, call.member.id, call.params.id, call.query)
      );
      route(knockRoutes.inbox, call => readInbox(call, call.member.id));
      route(knockRoutes.read, call =>
        readKnock(call, call.member.id, call.params.id)
      );
      route(knockRoutes.accept, ({ member, params, body }) =>
        acceptKnock(platform, member.id, params.id, body.teamId)
      );
      route(knockRoutes.decline, async ({ member, params }) => {
        await declineKnock(platform, member.id, params.id);
        return {};
      });
      route(knockRoutes.join, async ({ member, params }) => {
        await platform.limit(JOINS, `${member.id}:${params.id}`);
        return joinKnock(platform, member.id, params.id);
      });
    },
    hooks: {
      clipLive: async (tx, clip) => {
        if (clip.kind === 'knock') await deliverKnockOf(tx, clip);
      },
      hiddenByReports: async (tx, { memberId, hidden }) => {
        await announceUnanswered(tx, memberId);
        if (!hidden) await deliverWithheld(tx, memberId);
      },
      clipRemoved: async (tx, { id, kind }) => {
        if (kind === 'knock') await cancelKnockOf(tx, id);
      },
      clipFailed: (tx, { id }) => refundKnockOf(tx, id),
      teamEnded: (tx, { teamId }) => dropTeam(tx, teamId),
      roomEntered: async (tx, { room, presentIds }) => {
        if (room.sparkId) await noteMeeting(tx, room.sparkId, presentIds);
      },
    },
    sweep: sweepKnocks,
  };
}
