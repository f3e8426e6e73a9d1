import { z } from 'zod';
import { Empty, Id, type Commands } from './common';

const MAX_SDP_CHARS = 32 * 1024;

/** A link is one attempt at a WebRTC connection, named by the member's app. */
const Link = z.object({ roomId: Id, linkId: Id });

export const IceServer = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof IceServer>;

/** Signalling between a seated member and the relay. */
export const liveCommands = {
  /** Asks for a `live:offer`, and ends the member's previous link. */
  'live:connect': { payload: Link, answer: Empty },
  'live:answer': {
    payload: Link.extend({ sdp: z.string().max(MAX_SDP_CHARS) }),
    answer: Empty,
  },
} as const satisfies Commands;

/** How much video a member should send. */
export interface SendProfile {
  maxBitrate: number;
  maxFramerate: number;
  scaleResolutionDownBy: number;
}

export interface LiveOffer {
  linkId: string;
  /**
   * The sections `audio` and `video` take what the member sends. Each slot N
   * brings another member in `audioN` and `videoN`, so nothing is renegotiated.
   */
  sdp: string;
  /** Given once a direct link has failed. Connect through these alone. */
  iceServers: IceServer[];
}

export interface LiveSlot {
  slot: number;
  userId: string;
  /** Their video is held back, because your own link is too weak for it. */
  paused: boolean;
  /** Nothing has come from them for a few seconds. */
  stalled: boolean;
}

/** Whom a link carries now. */
export interface LiveView {
  linkId: string;
  slots: LiveSlot[];
  speakingIds: string[];
  send: SendProfile;
}

export interface LiveEvents {
  'live:offer': LiveOffer;
  'live:view': LiveView;
  /** The relay has lost this link, or with no `linkId` the room: connect again. */
  'live:reset': { roomId: string; linkId?: string };
}
