import { Audio, PeerConnection, Video, type Track } from 'node-datachannel';
import type { Endpoint } from './endpoint';
import type { Answer, Kind } from './protocol';
import { announceAt, AUDIO_LEVEL_ID, PAYLOAD_TYPE, writeAnswer } from './sdp';

const OPUS = 'minptime=10;useinbandfec=1;usedtx=1';
const AUDIO_LEVEL = `extmap:${AUDIO_LEVEL_ID} urn:ietf:params:rtp-hdrext:ssrc-audio-level`;

export type Send = (bytes: Buffer) => void;
type Receive = (bytes: Buffer) => void;

export interface ConnectionEvents {
  connected(): void;
  failed(reason: string): void;
}

/** One member's ICE, DTLS and SRTP: all use of the WebRTC library for a link. */
export class Connection {
  readonly #native: PeerConnection;
  readonly #tracks: Track[] = [];
  #offer?: string;
  #closed = false;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly events: ConnectionEvents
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
      if (this.#closed || state === 'connecting') return;
      if (state === 'connected') events.connected();
      else events.failed(state);
    });
  }

  /** A track that the member sends on. */
  addInbound(kind: Kind, receive: Receive): Send {
    return this.#add(describe(kind, kind, 'RecvOnly'), receive);
  }

  /** A track that the member receives. Those of one slot are played in step. */
  addOutbound(kind: Kind, slot: number, ssrc: number, receive: Receive): Send {
    const mid = `${kind}${slot}`;
    const media = describe(kind, mid, 'SendOnly');
    media.addSSRC(ssrc, `slot${slot}`, `slot${slot}`, mid);
    return this.#add(media, receive);
  }

  offer(): string {
    this.#native.setLocalDescription('offer');
    this.#offer = this.#native.localDescription()?.sdp ?? '';
    return announceAt(this.#offer, this.endpoint);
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
    for (const track of this.#tracks) track.close();
    this.#native.close();
  }

  #add(media: Audio | Video, receive: Receive): Send {
    const track = this.#native.addTrack(media);
    this.#tracks.push(track);
    // The library frees a track only if it has this callback.
    track.onClosed(() => undefined);
    track.onMessage(bytes => {
      try {
        if (!this.#closed) receive(bytes);
      } catch (error) {
        this.events.failed(String(error));
      }
    });
    return bytes => {
      try {
        track.sendMessageBinary(bytes);
      } catch {
        // A track that is not open loses the packet, as a network might.
      }
    };
  }
}

function describe(
  kind: Kind,
  mid: string,
  direction: 'SendOnly' | 'RecvOnly'
): Audio | Video {
  if (kind === 'video') {
    const video = new Video(mid, direction);
    video.addVP8Codec(PAYLOAD_TYPE.video);
    return video;
  }
  const audio = new Audio(mid, direction);
  audio.addOpusCodec(PAYLOAD_TYPE.audio, OPUS);
  audio.parseSdpLine(`a=${AUDIO_LEVEL}`);
  return audio;
}
