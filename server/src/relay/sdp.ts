import { parse, write } from 'sdp-transform';
import { z } from 'zod';
import type { Answer, Kind, RelaySettings } from './protocol';

export const PAYLOAD_TYPE = { audio: 111, video: 96 } as const;
export const AUDIO_LEVEL_ID = 1;
const HOST_PRIORITY = 2130706431;

const iceText = (min: number): z.ZodType<string> =>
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

/**
 * A member's own text never reaches the native library, and their candidates
 * are left out, so that the relay sends only to addresses that called it.
 */
export function readAnswer(sdp: string): Answer | undefined {
  const { media, ...session } = parse(sdp);
  const transport = { ...session, ...media[0] };
  const ssrcOf = (kind: Kind): unknown =>
    media.find(({ mid }) => mid === kind)?.ssrcs?.[0]?.id;
  // Not from `parse`, which makes a number of a name such as "1e50".
  const attribute = (name: string): string =>
    new RegExp(`^a=${name}:(.*)$`, 'm').exec(sdp)?.[1] ?? '';
  return Checked.safeParse({
    iceUfrag: attribute('ice-ufrag'),
    icePwd: attribute('ice-pwd'),
    fingerprint: transport.fingerprint?.hash,
    setup: transport.setup,
    ssrcs: { audio: ssrcOf('audio'), video: ssrcOf('video') },
  }).data;
}

/** The description that accepts all of `offer` on the member's terms. */
export function writeAnswer(offer: string, answer: Answer): string {
  const { iceUfrag, icePwd, setup, ssrcs } = answer;
  const fingerprint = { type: 'sha-256', hash: answer.fingerprint };
  const { media, ...session } = parse(offer);
  return write({
    ...session,
    fingerprint,
    media: media.map(section => {
      const sends = section.direction === 'recvonly';
      const id = ssrcs[section.type as Kind];
      return {
        ...section,
        iceUfrag,
        icePwd,
        setup,
        fingerprint,
        direction: sends ? 'sendonly' : 'recvonly',
        ssrcs: sends ? [{ id, attribute: 'cname', value: 'member' }] : [],
        msid: undefined,
        candidates: [],
        endOfCandidates: undefined,
      };
    }),
  });
}

/** The library's offer, naming the relay's announced address and no other. */
export function announceAt(
  offer: string,
  { address, port }: RelaySettings
): string {
  const candidate = `a=candidate:1 1 UDP ${HOST_PRIORITY} ${address} ${port} typ host`;
  return offer
    .replace(/^a=(candidate:.*|end-of-candidates)\r\n/gm, '')
    .replace(/^c=.*/gm, 'c=IN IP4 0.0.0.0')
    .replace('a=mid:audio\r\n', `$&${candidate}\r\na=end-of-candidates\r\n`);
}
