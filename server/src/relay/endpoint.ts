import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { IceUdpMuxListener } from 'node-datachannel';
import type { RelaySettings } from './protocol';

export interface Endpoint extends RelaySettings {
  bindAddress: string;
  /** Holds the port while there are no links. */
  listener: IceUdpMuxListener;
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

  // The library can neither pick a free port nor say why one is refused.
  const probe = createSocket(family === 6 ? 'udp6' : 'udp4');
  await once(probe.bind(settings.port, bindAddress), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const listener = new IceUdpMuxListener(port, bindAddress);
  listener.onUnhandledStunRequest(() => undefined);
  return { address, port, bindAddress, listener };
}
