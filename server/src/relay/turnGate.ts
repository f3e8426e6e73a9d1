import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import type { Credentials } from './protocol';
import { readCheck } from './stun';

/** A member calls from one address for each TURN address and network. */
const MAX_ADDRESSES = 16;

interface Caller {
  icePwd: string;
  addresses: string[];
}

/**
 * The port that members reach through TURN, in front of the relay's own.
 *
 * Over TURN's TCP and TLS, Chromium's ICE checks carry a tie-breaker of 0, which
 * libjuice takes for a missing one and refuses (libjuice issue 355). The gate
 * mends those checks, and passes all else on unread.
 */
export class TurnGate {
  readonly port: number;
  /** By the ICE name that the relay has towards them. */
  readonly #callers = new Map<string, Caller>();
  /** By caller's address. The library tells members apart by where they send from. */
  readonly #inners = new Map<string, Socket>();

  constructor(
    private readonly outer: Socket,
    private readonly relay: { address: string; port: number }
  ) {
    this.port = outer.address().port;
    outer.on('message', (bytes, from) => this.#receive(bytes, from));
    outer.on('error', lose);
  }

  /** Lets in whoever knows these credentials, until the returned function is called. */
  admit({ iceUfrag, icePwd }: Credentials): () => void {
    const addresses: string[] = [];
    this.#callers.set(iceUfrag, { icePwd, addresses });
    return () => {
      this.#callers.delete(iceUfrag);
      for (const address of addresses) {
        this.#inners.get(address)?.close();
        this.#inners.delete(address);
      }
    };
  }

  #receive(bytes: Buffer, from: RemoteInfo): void {
    const address = `${from.address} ${from.port}`;
    const check = readCheck(bytes);
    if (!check) return this.#passIn(address, bytes);
    const caller = this.#callers.get(check.iceUfrag);
    const mended = caller && check.mended(caller.icePwd);
    if (!caller || !mended || from.port === 0) return;
    if (!this.#inners.has(address) && caller.addresses.length < MAX_ADDRESSES) {
      caller.addresses.push(address);
      this.#inners.set(address, this.#openInner(from));
    }
    this.#passIn(address, mended);
  }

  #passIn(address: string, bytes: Buffer): void {
    this.#inners.get(address)?.send(bytes, this.relay.port, this.relay.address);
  }

  #openInner(caller: RemoteInfo): Socket {
    const { relay, outer } = this;
    return createSocket(caller.family === 'IPv6' ? 'udp6' : 'udp4')
      .on('message', (bytes, { address, port }) => {
        if (address !== relay.address || port !== relay.port) return;
        outer.send(bytes, caller.port, caller.address);
      })
      .on('error', lose)
      .bind(0, relay.address);
  }
}

/** A failed send loses the packet, as a network might. */
function lose(): void {}
