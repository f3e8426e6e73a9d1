import { parse, write, type SessionDescription } from 'sdp-transform';
import { z } from 'zod';
import type { Answer, Credentials, Kind, RelaySettings } from './protocol';

type Section = SessionDescription['media'][number];

export const PAYLOAD_TYPE = { audio: 111, video: 96 } as const;
export const AUDIO_LEVEL_ID = 1;
const FIRST_SSRC = 1000;
const HOST_PRIORITY = 2130706431;
const KINDS = ['audio', 'video'] as const;

const { audio: OPUS, video: VP8 } = PAYLOAD_TYPE;
const CODECS = {
  audio: {
    rtp: [{ payload: OPUS, codec: 'opus', rate: 48_000, encoding: 2 }],
    fmtp: [{ payload: OPUS, config: 'minptime=10;useinbandfec=1;usedtx=1' }],
    ext: [
      {
        value: AUDIO_LEVEL_ID,
        uri: 'urn:ietf:params:rtp-hdrext:ssrc-audio-level',
      },
    ],
  },
  video: {
    rtp: [{ payload: VP8, codec: 'VP8', rate: 90_000 }],
    fmtp: [],
    rtcpFb: [
      { payload: VP8, type: 'nack' },
      { payload: VP8, type: 'nack', subtype: 'pli' },
      { payload: VP8, type: 'goog-remb' },
    ],
  },
} satisfies Record<Kind, Partial<Section>>;

const iceText = (min: number): z.ZodString =>
  z.string().regex(new RegExp(`^[\\w+/=-]{${min},256}$`));
const Ssrc = z.coerce.number().int().min(1).max(0xffffffff);

const Checked = z.object({
  iceUfrag: iceText(4),
  icePwd: iceText(22),
  fingerprint: z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/i),
  setup: z.enum(['active', 'passive']),
  ssrcs: z
    .object({ audio: Ssrc, video: Ssrc })
    .refine(({ audio, video }) => audio !== video),
});

export function slotSsrc(kind: Kind, slot: number): number {
  return FIRST_SSRC + 2 * slot + KINDS.indexOf(kind);
}

// Not by `parse`, which makes a number of a name such as "1e50".
function attribute(sdp: string, start: string): string {
  return new RegExp(`^a=${start}(.*)$`, 'm').exec(sdp)?.[1] ?? '';
}

export function readCredentials(sdp: string): Credentials {
  return {
    iceUfrag: attribute(sdp, 'ice-ufrag:'),
    icePwd: attribute(sdp, 'ice-pwd:'),
    fingerprint: attribute(sdp, 'fingerprint:sha-256 '),
  };
}

function transportOf({
  iceUfrag,
  icePwd,
  fingerprint,
}: Credentials): Partial<Section> {
  return {
    iceUfrag,
    icePwd,
    fingerprint: { type: 'sha-256', hash: fingerprint },
  };
}

/** What a member is offered: a pair of sections to send in, and a pair for each slot. */
export function writeOffer(
  credentials: Credentials,
  { address, port }: Pick<RelaySettings, 'address' | 'port'>,
  slots: number
): string {
  const section = (kind: Kind, more: Partial<Section>): Section => ({
    type: kind,
    port: 9,
    protocol: 'UDP/TLS/RTP/SAVPF',
    payloads: `${PAYLOAD_TYPE[kind]}`,
    connection: { version: 4, ip: '0.0.0.0' },
    rtcpMux: 'rtcp-mux',
    rtcpRsize: 'rtcp-rsize',
    setup: 'actpass',
    ...transportOf(credentials),
    ...CODECS[kind],
    ...more,
  });
  const candidate = {
    foundation: '1',
    component: 1,
    transport: 'UDP',
    priority: HOST_PRIORITY,
    ip: address,
    port,
    type: 'host',
  };
  const media = [
    section('audio', {
      mid: 'audio',
      direction: 'recvonly',
      candidates: [candidate],
      endOfCandidates: 'end-of-candidates',
    }),
    section('video', { mid: 'video', direction: 'recvonly' }),
  ];
  for (let slot = 0; slot < slots; slot += 1) {
    // One stream name has a slot's sound and picture played in step.
    const stream = `slot${slot}`;
    for (const kind of KINDS) {
      const mid = `${kind}${slot}`;
      const ssrcs = [
        { id: slotSsrc(kind, slot), attribute: 'cname', value: stream },
      ];
      const msid = [{ id: stream, appdata: mid }];
      media.push(section(kind, { mid, direction: 'sendonly', msid, ssrcs }));
    }
  }
  return write({
    version: 0,
    origin: {
      username: '-',
      sessionId: 1,
      sessionVersion: 0,
      netType: 'IN',
      ipVer: 4,
      address: '0.0.0.0',
    },
    name: '-',
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: media.map(({ mid }) => mid).join(' ') }],
    media,
  });
}

/**
 * A member's own text never reaches the native library, and their candidates
 * are left out, so that the relay sends only to addresses that called it.
 */
export function readAnswer(sdp: string): Answer | undefined {
  const { media } = parse(sdp);
  const ssrcOf = (kind: Kind): unknown =>
    media.find(({ mid }) => mid === kind)?.ssrcs?.[0]?.id;
  return Checked.safeParse({
    ...readCredentials(sdp),
    setup: attribute(sdp, 'setup:'),
    ssrcs: { audio: ssrcOf('audio'), video: ssrcOf('video') },
  }).data;
}

/** What the library is told that a member answered to its own `offer`. */
export function writeAnswer(offer: string, answer: Answer): string {
  const { media, ...session } = parse(offer);
  return write({
    ...session,
    fingerprint: undefined,
    media: media.map(section => ({
      ...section,
      ...transportOf(answer),
      setup: answer.setup,
      candidates: [],
      endOfCandidates: undefined,
    })),
  });
}
