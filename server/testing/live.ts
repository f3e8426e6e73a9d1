import { randomInt } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { execa } from 'execa';
import { transact } from '../src/platform/transact';
import { openSparkTime, ring } from '../src/rooms';
import { linkUp, markOf } from './peer';
import { makeSpark } from './sparks';
import { until } from './until';

/** Opens a Spark Time for two new Sparks, without a Knock. Answers with its id. */
export async function makeSparkTime(server, a, b) {
  const sparkId = await makeSpark(server, a, b);
  return transact(server.platform, [a.id, b.id], async tx => {
    const room = await openSparkTime(tx, sparkId);
    await ring(tx, room, { userId: a.id, byUserId: b.id, reason: 'invite' });
    await ring(tx, room, { userId: b.id, byUserId: a.id, reason: 'invite' });
    return room.id;
  });
}

const children = [];
subscribe('child_process', (started: any) => children.push(started.process));

/** The process ids of the running relays that this process started. */
export const relayPids = () =>
  children
    .filter(child => child.exitCode === null && child.signalCode === null)
    .filter(child => child.spawnargs.some(arg => arg.includes('relay.child')))
    .map(child => child.pid);

/** The same for a server in a process of its own. */
export async function relayPidsOf(serverPid) {
  const search = ['-P', `${serverPid}`, '-f', 'relay.child'];
  const { stdout } = await execa('pgrep', search, { reject: false });
  return stdout.split('\n').filter(Boolean).map(Number);
}

/** Seats a member and connects a peer, which keeps every packet that it gets. */
export async function goLive(member, roomId, devices = {}) {
  const session = await member.connect();
  await session.send('room:join', { roomId });
  const setDevices = change =>
    session.send('room:devices', {
      roomId,
      microphone: true,
      camera: true,
      ...change,
    });
  await setDevices(devices);
  const received = [];
  const feedback = [];
  const guest = {
    id: member.id,
    session,
    setDevices,
    received,
    feedback,
    peer: undefined,
    async relink() {
      guest.peer?.close();
      guest.peer = await linkUp(session, roomId);
      guest.peer.onRtp = (mid, rtp) => received.push({ mid, rtp });
      guest.peer.onRtcp = packet => feedback.push(packet);
    },
    /** The packets of one kind that came from `other`. */
    from: (other, kind) =>
      received
        .filter(
          ({ mid, rtp }) => mid.startsWith(kind) && markOf(rtp) === other.mark
        )
        .map(({ rtp }) => rtp),
    mark: randomInt(2 ** 32),
    /** Sends one packet of each kind. */
    speak() {
      for (const kind of ['audio', 'video']) {
        guest.peer.send(kind, guest.peer.packet(kind, { mark: guest.mark }));
      }
    },
    close() {
      guest.peer.close();
      session.close();
    },
  };
  await guest.relink();
  return guest;
}

/** Everyone sends until `done`. */
export function talkUntil(guests, done) {
  const step = () => {
    for (const guest of guests) guest.speak();
    return done();
  };
  return until(step, 20_000, 10);
}

/** Everyone sends until `listener` has had `count` more packets from `speaker`. */
export function hear(guests, listener, speaker, kind = 'video', count = 10) {
  const goal = listener.from(speaker, kind).length + count;
  return talkUntil(guests, () => listener.from(speaker, kind).length >= goal);
}
