import { PeerConnection, Video, type Track } from 'node-datachannel';
import type { Endpoint } from './endpoint';
import type { Answer, Credentials } from './protocol';
import { PAYLOAD_TYPE, readCredentials, writeAnswer } from './sdp';

export interface ConnectionEvents {
  connected(): void;
  failed(reason: string): void;
}

/**
 * One member's ICE, DTLS and SRTP, as a pipe for plain RTP and RTCP.
 *
 * The library is told of a single track, whatever the member is offered. With
 * more it sorts packets itself, and one malformed RTCP packet makes a thread
 * that all rooms share spin for ever.
 */
export class Connection {
  readonly #native: PeerConnection;
  readonly #track: Track;
  #offer?: string;
  #closed = false;

  constructor(
    endpoint: Endpoint,
    events: ConnectionEvents,
    receive: (bytes: Buffer) => void
  ) {
    this.#native = new PeerConnection('member', {
      iceServers: [],
      bindAddress: endpoint.bindAddress,
      portRangeBegin: endpoint.port,
      portRangeEnd: endpoint.port,
      enableIceUdpMux: true,
      disableAutoNegotiation: true,
    });
    this.#native.onStateChange(state => {
      if (this.#closed || ['connecting', 'connected'].includes(state)) return;
      events.failed(state);
    });
    const media = new Video('all', 'SendRecv');
    media.addVP8Codec(PAYLOAD_TYPE.video);
    this.#track = this.#native.addTrack(media);
    this.#track.onOpen(() => this.#closed || events.connected());
    // The library frees a track only if it has this callback.
    this.#track.onClosed(() => undefined);
    this.#track.onMessage(bytes => {
      try {
        if (!this.#closed) receive(bytes);
      } catch (error) {
        events.failed(String(error));
      }
    });
  }

  readonly send = (bytes: Buffer): void => {
    try {
      this.#track.sendMessageBinary(bytes);
    } catch {
      // A track that is not open loses the packet, as a network might.
    }
  };

  /** Starts listening for the member. */
  open(): Credentials {
    this.#native.setLocalDescription('offer');
    this.#offer = this.#native.localDescription()?.sdp ?? '';
    return readCredentials(this.#offer);
  }

  accept(answer: Answer): void {
    if (!this.#offer) throw new Error('answered twice');
    const sdp = writeAnswer(this.#offer, answer);
    this.#offer = undefined;
    this.#native.setRemoteDescription(sdp, 'answer');
  }

  close(): void {
    if (this.#closed) return;
    this.#closed = true;
    this.#track.close();
    this.#native.close();
  }
}
