import { createSocket, type Socket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { IceUdpMuxListener } from 'node-datachannel';
import type { RelaySettings } from './protocol';
import { TurnGate } from './turnGate';

export interface Endpoint {
  address: string;
  port: number;
  bindAddress: string;
  /** Holds the port while there are no links. */
  listener: IceUdpMuxListener;
  gate?: TurnGate;
}

const WILDCARDS = ['0.0.0.0', '::'];

/** Takes the one UDP port that all of this process's links share. */
export async function openEndpoint(settings: RelaySettings): Promise<Endpoint> {
  const own = Object.values(networkInterfaces()).flatMap(each => each ?? []);
  const outward = own.find(at => !at.internal && at.family === 'IPv4');
  const { address, family } = await lookup(
    WILDCARDS.includes(settings.address)
      ? (outward?.address ?? '127.0.0.1')
      : settings.address,
    { verbatim: false }
  );
  // An address that is not this machine's belongs to a NAT in front of it.
  const isOwn =
    /^127\./.test(address) || own.some(at => at.address === address);
  const bindAddress = isOwn ? address : family === 6 ? '::' : '0.0.0.0';

  const bind = async (port: number): Promise<Socket> => {
    const socket = createSocket(family === 6 ? 'udp6' : 'udp4');
    await once(socket.bind(port, bindAddress), 'listening');
    return socket;
  };

  // The library can neither pick a free port nor say why one is refused.
  const probe = await bind(settings.port);
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const listener = new IceUdpMuxListener(port, bindAddress);
  listener.onUnhandledStunRequest(() => undefined);

  const endpoint = { address, port, bindAddress, listener };
  if (settings.turnPort === undefined) return endpoint;
  const inside = isOwn ? address : family === 6 ? '::1' : '127.0.0.1';
  const outer = await bind(settings.turnPort);
  return { ...endpoint, gate: new TurnGate(outer, { address: inside, port }) };
}
