import { randomBytes, randomUUID } from 'node:crypto';
import { GenericNack, RtcpSenderInfo, RtcpSrPacket } from 'werift-rtp';
import { afterEach, describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import {
  goLive,
  hear,
  makeSparkTime,
  relayPids,
  talkUntil,
} from '../../../testing/live';
import { Peer } from '../../../testing/peer';
import { makeSpark } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { resendRequest } from '../../relay/packets';

const server = serverForSuite({ env: { LOG_LEVEL: 'silent' } });

let all = [];
afterEach(() => all.splice(0).forEach(guest => guest.close()));

async function openRoom(size = 2, devices = {}) {
  const members = await server.members(size);
  const [host, other, ...invited] = members;
  const roomId = await makeSparkTime(server, host, other);
  const guests = [await goLive(host, roomId, devices)];
  for (const member of invited) {
    await makeSpark(server, host, member);
    await host.post(`/v1/rooms/${roomId}/invites`, { userId: member.id });
  }
  for (const member of members.slice(1))
    guests.push(await goLive(member, roomId));
  all = [...all, ...guests];
  return { roomId, members, guests };
}

/** Resolves once nothing of `kind` passes while `witness` shows that the speaker is sending. */
async function expectCut(guests, listener, speaker, kind, witness) {
  await expect
    .poll(async () => {
      const before = listener.from(speaker, kind).length;
      await hear(guests, witness.listener, speaker, witness.kind, 15);
      return listener.from(speaker, kind).length - before;
    })
    .toBe(0);
}

/** Of the current link alone: an earlier handshake may have been tried again. */
const isDropped = ({ session, peer }) =>
  session.seen('live:reset').some(({ linkId }) => linkId === peer.link.linkId);

const dropOf = guest =>
  guest.session.next(
    'live:reset',
    reset => reset.linkId === guest.peer.link.linkId
  );

describe('who is forwarded', () => {
  it('starts no relay before a room needs one', async () => {
    expect(relayPids()).toEqual([]);
  });

  it('carries everyone to everyone else, and nobody to themselves', async () => {
    const { guests } = await openRoom(3);
    for (const listener of guests) {
      const others = guests.filter(other => other !== listener);
      for (const speaker of others) {
        await hear(guests, listener, speaker, 'video', 3);
        await hear(guests, listener, speaker, 'audio', 3);
      }
      const { slots, send } = listener.peer.view();
      expect(slots.map(slot => slot.userId).sort()).toEqual(
        others.map(other => other.id).sort()
      );
      expect(send.maxBitrate).toBe(500_000);
      expect(listener.from(listener, 'video')).toEqual([]);
    }
  });

  it('follows the seat, whatever the app sends', async () => {
    const { guests } = await openRoom(2, { camera: false });
    const [ana, bo] = guests;
    await hear(guests, bo, ana, 'audio', 20);
    expect(bo.from(ana, 'video')).toEqual([]);

    await ana.setDevices({ microphone: false });
    await hear(guests, bo, ana, 'video');
    await expectCut(guests, bo, ana, 'audio', { listener: bo, kind: 'video' });
  });

  it('cuts a blocked pair both ways, and nobody else', async () => {
    const { guests, members } = await openRoom(3);
    const [ana, bo, cy] = guests;
    await hear(guests, bo, cy);
    await members[1].post('/v1/blocks', { userId: cy.id });
    for (const kind of ['audio', 'video']) {
      await expectCut(guests, bo, cy, kind, { listener: ana, kind });
      await expectCut(guests, cy, bo, kind, { listener: ana, kind });
    }
    expect(cy.peer.view().slots.map(slot => slot.userId)).toEqual([ana.id]);
  });

  it('cuts off a member who leaves, and a device whose seat has moved', async () => {
    const { guests, members, roomId } = await openRoom(4);
    const [ana, bo, cy, di] = guests;
    await hear(guests, bo, ana);
    await hear(guests, cy, ana);
    await bo.session.send('room:leave', { roomId });
    const phone = await members[2].connect();
    await phone.send('room:join', { roomId });
    for (const gone of [bo, cy]) {
      await expectCut(guests, gone, ana, 'video', {
        listener: di,
        kind: 'video',
      });
    }
    expect(ana.peer.view().slots.map(slot => slot.userId)).toEqual([di.id]);
    phone.close();
  });

  it('makes no offer to anyone but the seated socket', async () => {
    const { members, roomId } = await openRoom();
    const link = { roomId, linkId: randomUUID() };
    for (const member of [members[0], await server.signUp()]) {
      const session = await member.connect();
      expect(await codeOf(session.send('live:connect', link))).toBe(
        'NOT_FOUND'
      );
      expect(
        await codeOf(session.send('live:answer', { ...link, sdp: '' }))
      ).toBe('NOT_FOUND');
      session.close();
    }
  });

  it('offers one loopback port, and no outside server', async () => {
    const { guests } = await openRoom();
    const [first, second] = guests.map(({ peer }) => peer.offer);
    const candidates = first.sdp.match(/^a=candidate.*/gm);
    expect(candidates).toEqual([expect.stringContaining(' 127.0.0.1 ')]);
    expect(second.sdp.match(/^a=candidate.*/gm)).toEqual(candidates);
    expect(first.iceServers).toEqual([]);
  });
});

describe('weak links', () => {
  it('tells the others while nothing comes from a member whose camera is on', async () => {
    const { guests } = await openRoom();
    const [ana, bo] = guests;
    await hear(guests, bo, ana);
    const stalled = () => bo.peer.view().slots[0].stalled;
    expect(await talkUntil([bo], stalled)).toBe(true);
    await talkUntil(guests, () => !stalled());
  });

  it('asks a publisher for what was lost, and resends to a subscriber', async () => {
    const { guests } = await openRoom();
    const [ana, bo] = guests;
    await hear(guests, bo, ana);
    const lost = ana.peer.packet('video', { mark: ana.mark, size: 333 });
    const copies = () =>
      bo.from(ana, 'video').filter(rtp => rtp.length === lost.length);
    const nack = await talkUntil(guests, () =>
      ana.feedback.find(packet => packet.feedback instanceof GenericNack)
    );
    expect(nack.feedback.lost).toEqual([lost.readUInt16BE(2)]);

    ana.peer.send('video', lost);
    await expect.poll(copies).toHaveLength(1);
    const [copy] = copies();
    const earlier = (copy.readUInt16BE(2) - 1) & 0xffff;
    expect(bo.from(ana, 'video').map(rtp => rtp.readUInt16BE(2))).toContain(
      earlier
    );
  });

  it('passes sender reports on, and tells a publisher its loss and rate', async () => {
    const { guests } = await openRoom();
    const [ana, bo] = guests;
    await hear(guests, bo, ana);
    const senderInfo = new RtcpSenderInfo({
      ntpTimestamp: 77n << 32n,
      rtpTimestamp: 0,
      packetCount: 1,
      octetCount: 1,
    });
    ana.peer.send(
      'video',
      new RtcpSrPacket({ ssrc: ana.peer.ssrcs.video, senderInfo }).serialize()
    );
    await expect
      .poll(
        () =>
          bo.feedback.find(packet => packet.senderInfo)?.senderInfo.ntpTimestamp
      )
      .toBe(77n << 32n);

    const report = await talkUntil(guests, () => {
      ana.peer.packet('audio');
      return ana.feedback
        .flatMap(packet => packet.reports ?? [])
        .find(({ fractionLost }) => fractionLost > 100);
    });
    expect(report.ssrc).toBe(ana.peer.ssrcs.audio);
    const limit = await talkUntil(guests, () =>
      ana.feedback.findLast(packet => packet.feedback?.bitrate)
    );
    expect(Number(limit.feedback.bitrate) / 1e6).toBeCloseTo(1.08, 1);
  });

  it('holds video back from a member who loses much of it, and from nobody else', async () => {
    const { guests } = await openRoom(3);
    const [ana, bo, cy] = guests;
    const keep = cy.peer.onRtp;
    cy.peer.onRtp = (mid, rtp) => {
      keep(mid, rtp);
      const sequence = rtp.readUInt16BE(2);
      if (!mid.startsWith('video') || sequence % 2) return;
      cy.peer.send(mid, resendRequest(rtp.readUInt32BE(8), [sequence]));
    };
    await talkUntil(guests, () =>
      cy.peer.view().slots.some(slot => slot.paused)
    );
    await hear(guests, cy, ana, 'audio');
    await hear(guests, cy, bo, 'audio');
    await hear(guests, ana, bo);
    expect(ana.peer.view().slots.map(slot => slot.paused)).toEqual([
      false,
      false,
    ]);
  });
});

describe('bad input costs only its sender', () => {
  it('refuses an answer that is none', async () => {
    const { guests, roomId } = await openRoom();
    const [ana, bo] = guests;
    const peer = new Peer();
    const good = await peer.answer(ana.peer.offer.sdp);
    peer.close();
    for (const sdp of [
      '',
      'hello',
      randomBytes(2000).toString('latin1'),
      good.replace(/a=fingerprint:.*/g, 'a=fingerprint:sha-256 zz'),
      good.replace(/a=ssrc:.*\r\n/g, ''),
      good.repeat(20),
    ]) {
      const answer = ana.session.send('live:answer', { ...ana.peer.link, sdp });
      expect(await codeOf(answer)).toBe('INVALID_INPUT');
    }
    expect(await codeOf(ana.session.send('live:connect', { roomId }))).toBe(
      'INVALID_INPUT'
    );
    await hear(guests, bo, ana);

    await ana.session.send('live:answer', { ...ana.peer.link, sdp: good });
    await dropOf(ana);
  });

  const wrongCodec = ({ peer }) =>
    peer.send('video', peer.packet('video').fill(35, 1, 2));
  const cutShort = ({ peer }) => {
    const whole = resendRequest(peer.ssrcs.video, [1]);
    peer.send('video', Buffer.concat([whole, whole.subarray(0, 8)]));
  };
  const strayStream = ({ peer }) =>
    peer.send('video', peer.packet('video').fill(7, 8, 12));
  // A source description with no end, from a new sender each time.
  const garbled = ({ peer }) => {
    const packet = Buffer.from('81ca0002000000000109ffff', 'hex');
    peer.send('video', packet.fill(randomBytes(4), 4, 8));
  };
  const flood = ({ peer }) => {
    for (let n = 0; n < 200; n++)
      peer.send('video', peer.packet('video', { size: 1100 }));
  };

  it.each([
    ['a codec that was not agreed on', wrongCodec],
    ['a stream that was not agreed on', strayStream],
    ['truncated RTCP', cutShort],
    ['garbled RTCP', garbled],
    ['many times its rate', flood],
  ])('drops a member who sends %s', async (_name, misbehave) => {
    const { guests } = await openRoom(3);
    const [ana, bo, cy] = guests;
    const pids = relayPids();
    await talkUntil([ana, bo], () => {
      misbehave(cy);
      return isDropped(cy);
    });
    await hear(guests, bo, ana);
    expect(isDropped(ana)).toBe(false);
    expect(relayPids()).toEqual(pids);
  });
});

describe('a relay process', () => {
  it('leaves it to the server to stop it', async () => {
    const { guests } = await openRoom();
    const pids = relayPids();
    for (const signal of ['SIGINT', 'SIGTERM']) process.kill(pids[0], signal);
    await hear(guests, guests[0], guests[1]);
    expect(relayPids()).toEqual(pids);
  });

  it.each([
    ['dies', 'SIGKILL'],
    ['hangs', 'SIGSTOP'],
  ])('is replaced when it %s, and its rooms return', async (_name, signal) => {
    const { guests, roomId } = await openRoom();
    const [pid] = relayPids();
    process.kill(pid, signal);
    for (const guest of guests) {
      expect(await guest.session.next('live:reset')).toEqual({ roomId });
      await guest.relink();
    }
    await hear(guests, guests[0], guests[1]);
    expect(relayPids()).toEqual([expect.toSatisfy(next => next !== pid)]);
  });
});
