import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { markOf, rtpPacket } from '../../../testing/peer';
import { Downlink } from '../downlink';
import { Outlet } from '../outlet';
import {
  keyframeRequest,
  readRtcp,
  resendRequest,
  startsKeyframe,
} from '../packets';
import { readAnswer } from '../sdp';
import { Source } from '../source';

const OUT = 1001;
const SEED = { seed: 6, numRuns: 200 };

function camera(ssrc, sequence = 0) {
  const feedback = [];
  const source = new Source('video', rtcp => feedback.push(...readRtcp(rtcp)));
  source.ssrc = ssrc;
  const next = options => {
    const timestamp = (ssrc * 1e9 + sequence * 3000) >>> 0;
    const sequenceNumber = sequence++ & 0xffff;
    return rtpPacket('video', { ssrc, sequenceNumber, timestamp }, options);
  };
  return {
    source,
    feedback,
    next,
    send: options => source.receive(next(options)),
  };
}

function viewer() {
  const got = [];
  const downlink = new Downlink(7);
  const outlet = new Outlet(OUT, rtp => got.push(Buffer.from(rtp)), downlink);
  return { outlet, got, downlink };
}

const sequenceOf = rtp => rtp.readUInt16BE(2);

describe('an outlet', () => {
  it('is one unbroken stream, which each source joins at a keyframe', () => {
    const step = fc.oneof(fc.record({ follow: fc.constantFrom(0, 1, 2) }), {
      weight: 6,
      arbitrary: fc.record({ from: fc.nat(1), key: fc.boolean() }),
    });
    const steps = fc.array(step, { minLength: 30, maxLength: 200 });
    fc.assert(
      fc.property(
        steps,
        fc.integer({ min: 65_450, max: 65_535 }),
        (run, start) => {
          const cameras = [camera(1, start), camera(2, 7)];
          const { outlet, got } = viewer();
          const due = [];
          let followed;
          let started = false;
          run.forEach((each: any, mark) => {
            if ('follow' in each) {
              started &&= followed === each.follow;
              followed = each.follow;
              return outlet.follow(cameras[followed]?.source);
            }
            cameras[each.from].send({ key: each.key, mark });
            started ||= each.from === followed && each.key;
            if (started && each.from === followed) due.push(mark);
          });
          expect(got.map(markOf)).toEqual(due);
          got.forEach((rtp, n) => {
            expect([sequenceOf(rtp), rtp.readUInt32BE(8)]).toEqual([
              n + 1,
              OUT,
            ]);
            const before = got[n - 1]?.readUInt32BE(4) ?? 0;
            expect((rtp.readUInt32BE(4) - before) | 0).toBeGreaterThan(0);
          });
        }
      ),
      SEED
    );
  });

  it('resends what it sent, and nothing from while it was cut off', () => {
    const ana = camera(1);
    const { outlet, got } = viewer();
    for (let n = 0; n < 5; n++) ana.send({ key: true, mark: 1 });
    outlet.follow(ana.source);
    ana.send({ key: true, mark: 2 });
    ana.send({ mark: 3 });
    const first = got.splice(0);
    outlet.resend([65_533, 65_534, 65_535, 0, 1, 2, 3]);
    expect(got).toEqual(first);
  });

  it("rations one viewer's keyframe requests", () => {
    const ana = camera(1);
    const { outlet } = viewer();
    outlet.follow(ana.source);
    ana.send({ key: true });
    for (let n = 0; n < 50; n++) outlet.askForKeyframe();
    expect(ana.feedback.map(packet => packet.feedback.mediaSsrc)).toEqual([1]);
  });

  it('closes up a leap in the numbering, which would otherwise spoil the slot', () => {
    const ana = camera(1);
    const { outlet, got } = viewer();
    outlet.follow(ana.source);
    ana.send({ key: true });
    for (let n = 0; n < 30_000; n++) ana.next({});
    ana.send({ key: true });
    expect(got.map(sequenceOf)).toEqual([1, 2]);
  });
});

describe('a downlink', () => {
  function second(downlink, { lost = 0, roundTripMs = 40 } = {}) {
    Object.assign(downlink, { sent: 200, roundTripMs });
    for (let n = 0; n < lost; n++) downlink.allowResend();
    downlink.judge(7);
    return downlink.videos;
  }
  const seconds = (count, downlink, link?) =>
    Array.from({ length: count }, () => second(downlink, link));

  it('keeps every video at 10% loss, and through one bad second', () => {
    const downlink = new Downlink(7);
    expect(seconds(20, downlink, { lost: 20 }).at(-1)).toBe(7);
    expect([second(downlink, { lost: 150 }), second(downlink)]).toEqual([7, 7]);
  });

  it.each([{ lost: 80 }, { roundTripMs: 2500 }])(
    'sheds videos at %o, then probes its way back',
    link => {
      const downlink = new Downlink(7);
      seconds(10, downlink);
      expect(seconds(6, downlink, link)).toEqual([7, 3, 3, 1, 1, 0]);
      expect(seconds(8, downlink)).toEqual([0, 0, 0, 1, 1, 1, 1, 2]);
      expect(seconds(20, downlink).at(-1)).toBe(7);
    }
  );

  it('waits longer after a probe that failed', () => {
    const downlink = new Downlink(7);
    seconds(6, downlink, { lost: 80 });
    seconds(4, downlink);
    seconds(2, downlink, { lost: 80 });
    expect(seconds(8, downlink)).toEqual([0, 0, 0, 0, 0, 0, 0, 1]);
  });
});

describe('reading', () => {
  it.each([
    ['a keyframe with a long picture id', [0x90, 0x80, 0x81, 0x01, 0x00], true],
    ['a keyframe with every field', [0x90, 0xe0, 0x01, 0x01, 0x01, 0x00], true],
    ['another frame', [0x90, 0x80, 0x80, 0x00, 0x01], false],
    ['the middle of a frame', [0x80, 0x80, 0x80, 0x00, 0x00], false],
    ['an empty packet', [], false],
  ])('%s', (_name, payload, key) => {
    const header = rtpPacket('video', {}).subarray(0, 12);
    expect(startsKeyframe(Buffer.concat([header, Buffer.from(payload)]))).toBe(
      key
    );
  });

  it('ends a NACK where its length says', () => {
    const [nack]: any = readRtcp(
      Buffer.concat([resendRequest(OUT, [9]), keyframeRequest(OUT)])
    );
    expect(nack.feedback.lost).toEqual([9]);
  });

  it('takes no jumble of SDP lines for an answer', () => {
    const start = fc.constantFrom(
      'm=audio ',
      'm=',
      'a=mid:',
      'a=ssrc:',
      'a=fingerprint:',
      'a=',
      ''
    );
    const line = fc.tuple(start, fc.string()).map(parts => parts.join(''));
    fc.assert(
      fc.property(fc.array(line), lines => {
        expect(readAnswer(lines.join('\r\n'))).toBeUndefined();
      }),
      SEED
    );
  });
});
