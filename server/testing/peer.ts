import { randomInt, randomUUID } from 'node:crypto';
import { Audio, PeerConnection, Video } from 'node-datachannel';
import { isRtcp, RtpHeader } from 'werift-rtp';
import { readRtcp } from '../src/relay/packets';
import { PAYLOAD_TYPE } from '../src/relay/sdp';
import { until } from './until';

/** An RTP packet whose payload begins as VP8 does, and ends with `mark`. */
export function rtpPacket(
  kind,
  header,
  { key = false, size = 100, mark = 0 } = {}
) {
  const payload = Buffer.alloc(size);
  payload.set([0x10, key ? 0 : 1]);
  payload.writeUInt32BE(mark, size - 4);
  const fields = { payloadType: PAYLOAD_TYPE[kind], marker: true, ...header };
  return Buffer.concat([new RtpHeader(fields).serialize(12), payload]);
}

export const markOf = rtp => rtp.readUInt32BE(rtp.length - 4);

/** A WebRTC endpoint on loopback that sends and receives bare packets. */
export class Peer {
  readonly ssrcs = { audio: randomInt(1e6, 2e9), video: randomInt(2e9, 4e9) };
  readonly sequences = { audio: 65_500, video: 65_500 };
  readonly tracks = {};
  readonly native;
  /** Set by a keyframe request, as in an encoder. */
  owesKeyframe = true;
  onRtp = (_mid, _rtp) => {};
  onRtcp = _packet => {};

  constructor({ publishes = true, bindAddress = '127.0.0.1' } = {}) {
    this.native = new PeerConnection('peer', {
      iceServers: [],
      bindAddress,
      disableAutoNegotiation: true,
    });
    this.native.onStateChange(() => {});
    this.native.onTrack(track => this.#keep(track));
    if (!publishes) return;
    const audio = new Audio('audio', 'SendOnly');
    audio.addOpusCodec(PAYLOAD_TYPE.audio);
    audio.addSSRC(this.ssrcs.audio, 'peer');
    const video = new Video('video', 'SendOnly');
    video.addVP8Codec(PAYLOAD_TYPE.video);
    video.addSSRC(this.ssrcs.video, 'peer');
    for (const media of [audio, video]) this.#keep(this.native.addTrack(media));
  }

  async describe(type) {
    this.native.setLocalDescription(type);
    await until(() => this.native.gatheringState() === 'complete', 20_000, 1);
    return this.native.localDescription().sdp;
  }

  answer(offer) {
    // Left to call first, this library waits a whole second if it was early.
    const passive = offer.replaceAll('a=setup:actpass', 'a=setup:active');
    this.native.setRemoteDescription(passive, 'offer');
    return this.describe('answer');
  }

  /** The kind's next packet. `send` it, or keep it back to play a loss. */
  packet(kind, options = {}) {
    const count = this.sequences[kind]++;
    const header = {
      ssrc: this.ssrcs[kind],
      sequenceNumber: count & 0xffff,
      timestamp: (count * 960) >>> 0,
    };
    const key = kind === 'video' && this.owesKeyframe;
    if (key) this.owesKeyframe = false;
    return rtpPacket(kind, header, { key, ...options });
  }

  send(mid, bytes = this.packet(mid)) {
    if (this.tracks[mid]?.isOpen()) this.tracks[mid].sendMessageBinary(bytes);
  }

  close() {
    for (const track of Object.values<any>(this.tracks)) track.close();
    this.native.close();
  }

  #keep(track) {
    const mid = track.mid();
    this.tracks[mid] = track;
    track.onClosed(() => {});
    track.onMessage(bytes => {
      if (!isRtcp(bytes)) return this.onRtp(mid, bytes);
      for (const packet of readRtcp(bytes)) {
        const { feedback } = packet as any;
        if (feedback?.count === 1 && packet.type === 206)
          this.owesKeyframe = true;
        this.onRtcp(packet);
      }
    });
  }
}

/** Connects a new peer to the relay, for a socket that is seated in the room. */
export async function linkUp(session, roomId, options?) {
  const link = { roomId, linkId: randomUUID() };
  const mine = ({ linkId }) => linkId === link.linkId;
  await session.send('live:connect', link);
  const offer = await session.next('live:offer', mine);
  const peer = new Peer(options);
  const sdp = await peer.answer(offer.sdp);
  await session.send('live:answer', { ...link, sdp });
  const view = () => session.seen('live:view').findLast(mine);
  const isUp = () => view() && peer.tracks['video'].isOpen();
  await until(() => isUp() || session.seen('live:reset').some(mine), 20_000, 1);
  if (!isUp()) {
    // On loopback a handshake can overtake its answer. The app tries again too.
    peer.close();
    await session.next('live:reset', mine);
    return linkUp(session, roomId, options);
  }
  return Object.assign(peer, { link, offer, view });
}
