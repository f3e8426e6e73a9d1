import { MINUTE_MS } from '@lvm/core';
import type { Api, CommandCall, Feature } from '../platform/feature';
import type { Rate } from '../platform/limiter';
import { notFound, Refusal } from '../platform/refusal';
import type { LinkAddress, Signal } from '../relay/protocol';
import { readAnswer } from '../relay/sdp';
import { readRoster } from '../rooms';
import { passesOf, RelayHost } from './host';
import { pinRoom } from './pins';

declare module '../platform/realtime' {
  interface Announcements {
    /** For the node that carries the room, from the node that has the socket. */
    'live:signal': { nodeId: string; signal: Signal };
  }
}

type LinkCall = CommandCall<'live:connect'>;

/** Each link costs a key pair and a handshake. */
const LINKS: Rate = { name: 'live-links', calls: 30, perMs: MINUTE_MS };

async function seatedAddress(call: LinkCall): Promise<LinkAddress> {
  const { roomId, linkId } = call.payload;
  const socketId = call.socket.id;
  const roster = await readRoster(call, roomId);
  const passes = roster ? passesOf(roster) : [];
  if (!passes.some(pass => pass.socketId === socketId)) throw notFound();
  return { roomId, socketId, linkId };
}

function serveSignals({ command, platform }: Api, host: RelayHost): void {
  const { realtime, database } = platform;

  async function send(signal: Signal): Promise<void> {
    const nodeId = await pinRoom(database.db, signal.roomId, host.nodeId);
    if (nodeId === host.nodeId) host.signal(signal);
    else realtime.announce('live:signal', { nodeId, signal });
  }

  command('live:connect', async call => {
    await platform.limit(LINKS, call.member.id);
    await send({ ...(await seatedAddress(call)), type: 'connect' });
    return {};
  });

  command('live:answer', async call => {
    const address = await seatedAddress(call);
    const answer = readAnswer(call.payload.sdp);
    if (!answer) {
      throw new Refusal('INVALID_INPUT', 'That is no answer to the offer.');
    }
    await send({ ...address, type: 'answer', answer });
    return {};
  });

  realtime.onAnnounced('live:signal', ({ nodeId, signal }) => {
    if (nodeId === host.nodeId) host.signal(signal);
  });
  realtime.onAnnounced('room:changed', ({ roomId }) =>
    host.roomChanged(roomId)
  );
}

export function liveFeature(): Feature {
  let host: RelayHost | undefined;
  return {
    async register(api) {
      host = new RelayHost(api.platform);
      serveSignals(api, host);
      // Or a node would call itself ready, and fail every room.
      if (!api.platform.config.local) await host.start();
    },
    sweep: async () => host?.sweep(),
    stop: async () => host?.stop(),
  };
}
