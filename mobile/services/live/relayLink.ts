import type { LiveOffer, LiveView, SendProfile } from '@lvm/core';
import { newId } from '../../utils/newId';
import { socket } from '../socket';
import type { Feed, MediaState } from './roomMedia';
import type { WebRtc } from './webRtcApi';

/** No offer comes when the room's node has died. */
const OFFER_WITHIN_MS = 4000;
const CONNECT_WITHIN_MS = 15_000;
/** A connection that stays silent is made anew: the relay cannot restart ICE. */
const SILENT_FOR_MS = 2000;

type Kind = 'audio' | 'video';
export type Tracks = Record<Kind, MediaStreamTrack | null>;

interface LinkEvents {
  changed(state: Pick<MediaState, 'connected' | 'feeds' | 'speakingIds'>): void;
  failed(): void;
}

/** One attempt at a connection to the relay, from its offer to its end. */
export class RelayLink {
  private readonly linkId = newId();
  private readonly cleanUps: (() => void)[];
  /** By the name of their video's section in the offer. */
  private readonly streams = new Map<string | null, MediaStream | undefined>();
  private readonly senders: Partial<Record<Kind, RTCRtpSender>> = {};
  private profile?: SendProfile;
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly roomId: string,
    private tracks: Tracks,
    private readonly events: LinkEvents
  ) {
    const { linkId } = this;
    this.cleanUps = [
      socket.on('live:offer', offer => {
        if (offer.linkId === linkId) this.answer(offer).catch(this.fail);
      }),
      socket.on('live:view', view => {
        if (view.linkId === linkId) this.show(view);
      }),
      socket.on('live:reset', reset => {
        if (reset.roomId !== roomId) return;
        if ((reset.linkId ?? linkId) === linkId) this.fail();
      }),
    ];
    this.failIn(OFFER_WITHIN_MS);
    socket.send('live:connect', { roomId, linkId }).catch(this.fail);
  }

  publish(tracks: Tracks): void {
    this.tracks = tracks;
    const { audio, video } = this.senders;
    if (audio) this.webRtc.speak(audio, tracks.audio).catch(this.fail);
    video?.replaceTrack(tracks.video).catch(this.fail);
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    this.cleanUps.splice(0).forEach(cleanUp => cleanUp());
  }

  private readonly fail = (): void => {
    if (this.closed) return;
    this.close();
    this.events.failed();
  };

  private failIn(ms: number): void {
    clearTimeout(this.timer);
    if (!this.closed) this.timer = setTimeout(this.fail, ms);
  }

  private async answer({ sdp, iceServers }: LiveOffer): Promise<void> {
    this.failIn(CONNECT_WITHIN_MS);
    const peer = this.webRtc.connect({
      iceServers,
      iceTransportPolicy: iceServers.length > 0 ? 'relay' : 'all',
      bundlePolicy: 'max-bundle',
    });
    this.cleanUps.push(() => peer.close());
    peer.addEventListener('track', ({ track, transceiver, streams }) => {
      if (this.closed) return;
      if (track.kind === 'audio') this.cleanUps.push(this.webRtc.play(track));
      else this.streams.set(transceiver.mid, streams[0]);
    });
    peer.addEventListener('connectionstatechange', () => {
      const state = peer.connectionState;
      if (state === 'connected') clearTimeout(this.timer);
      else if (state === 'connecting') this.failIn(CONNECT_WITHIN_MS);
      // Even `failed` passes, when it was only the first route tried.
      else this.failIn(SILENT_FOR_MS);
    });

    await peer.setRemoteDescription({ type: 'offer', sdp });
    if (this.closed) return;
    for (const transceiver of peer.getTransceivers()) {
      const { mid, sender } = transceiver;
      if (mid !== 'audio' && mid !== 'video') continue;
      transceiver.direction = 'sendonly';
      this.senders[mid] = sender;
    }
    this.publish(this.tracks);
    const answer = await peer.createAnswer();
    const { roomId, linkId } = this;
    await Promise.all([
      socket.send('live:answer', { roomId, linkId, sdp: answer.sdp ?? '' }),
      peer.setLocalDescription(answer),
    ]);
  }

  private show({ slots, speakingIds, send }: LiveView): void {
    const feeds: Record<string, Feed> = {};
    for (const { slot, userId, paused, stalled } of slots) {
      if (stalled) continue;
      feeds[userId] = { stream: this.streams.get(`video${slot}`), paused };
    }
    this.events.changed({ connected: true, feeds, speakingIds });
    if (send.maxBitrate !== this.profile?.maxBitrate) this.limit(send);
  }

  private limit(profile: SendProfile): void {
    const sender = this.senders.video;
    const parameters = sender?.getParameters();
    const encoding = parameters?.encodings[0];
    if (!sender || !parameters || !encoding) return;
    this.profile = profile;
    Object.assign(encoding, profile);
    // Tried again with the next view; the relay's own feedback holds the rate meanwhile.
    sender.setParameters(parameters).catch(() => (this.profile = undefined));
  }
}
