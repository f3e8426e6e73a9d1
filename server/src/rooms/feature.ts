import { MINUTE_MS } from '@lvm/core';
import { roomRoutes } from '@lvm/core/wire';
import type { Socket } from 'socket.io';
import type { Api, Feature } from '../platform/feature';
import type { Rate } from '../platform/limiter';
import { transact } from '../platform/transact';
import { actingDuo } from '../profiles/duo';
import { invite } from './invites';
import { releaseTeam } from './partings';
import { drop, enter, leave, setDevices } from './presence';
import { presentRoom } from './present';
import { ringsFor } from './rings';
import { lockRoomFor, takeSeats } from './seats';
import { sweepRooms } from './sweep';

/** Both can ring someone's phone. */
const INVITES: Rate = { name: 'room-invites', calls: 20, perMs: MINUTE_MS };
const JOINS: Rate = { name: 'room-joins', calls: 60, perMs: MINUTE_MS };

function registerRoutes({ route, platform }: Api): void {
  route(roomRoutes.rings, async call => ({
    rings: await ringsFor(call, call.member.id),
  }));

  route(roomRoutes.join, async ({ member, params, body }) => {
    await platform.limit(JOINS, member.id);
    return transact(
      platform,
      async scope => (await actingDuo(scope, member.id, body.teamId)).memberIds,
      async tx => {
        const duo = await actingDuo(tx, tx.actor(member.id).id, body.teamId);
        const room = await lockRoomFor(tx, params.id, duo.memberIds);
        await takeSeats(tx, room, duo);
        return presentRoom(tx, member.id, room.id);
      }
    );
  });

  route(roomRoutes.invite, async ({ member, params, body }) => {
    await platform.limit(INVITES, member.id);
    await transact(platform, [member.id, body.userId], tx =>
      invite(tx, params.id, tx.actor(member.id).id, body.userId)
    );
    return {};
  });
}

function registerCommands({ command, platform }: Api): void {
  const watched = new WeakSet<Socket>();

  function watchForDrop(socket: Socket, userId: string): void {
    const dropped = (): void =>
      platform.background(() =>
        transact(platform, [userId], tx => drop(tx, userId, socket.id))
      );
    if (socket.disconnected) dropped();
    else if (!watched.has(socket)) socket.once('disconnect', dropped);
    watched.add(socket);
  }

  command('room:join', async ({ member, payload, socket }) => {
    const room = await transact(platform, [member.id], tx =>
      enter(tx, tx.actor(member.id).id, payload, socket)
    );
    watchForDrop(socket, member.id);
    return room;
  });

  command('room:leave', async ({ member, payload }) => {
    await transact(platform, [member.id], tx => leave(tx, member.id, payload));
    return {};
  });

  command('room:devices', async ({ member, payload, socket }) => {
    await transact(platform, [member.id], tx =>
      setDevices(tx, member.id, socket.id, payload)
    );
    return {};
  });
}

export function roomsFeature(): Feature {
  return {
    register(api) {
      registerRoutes(api);
      registerCommands(api);
    },
    hooks: {
      teamEnded: (tx, { teamId, memberIds }) =>
        releaseTeam(tx, teamId, memberIds),
    },
    sweep: sweepRooms,
  };
}
