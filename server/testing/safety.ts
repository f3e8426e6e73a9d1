import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@lvm/core';
import { packagePath } from '../src/platform/paths';
import { transact } from '../src/platform/transact';
import { createRoom } from '../src/rooms/lifecycle';
import { makeSpark } from './sparks';
import { until } from './until';

export async function newModerator(server, name = 'Sample Moderator') {
  const moderator = await server.signUp({ name });
  await server.anyone.post('/local/moderators', { userId: moderator.id });
  return moderator;
}

/** `context` is one of `{ clip }`, `{ message }` or `{ room }`, with its id. */
export function report(reporter, target, context, fields = {}) {
  const [[contextType, contextId]] = Object.entries(context);
  return reporter.post('/v1/reports', {
    id: randomUUID(),
    targetUserId: target.id,
    contextType,
    contextId,
    reason: 'harassment',
    ...fields,
  });
}

export async function queueOf(moderator) {
  return (await moderator.get('/v1/moderation/queue?limit=100')).items;
}

export async function itemOf(moderator, id) {
  return (await queueOf(moderator)).find(item => item.id === id);
}

export function decide(moderator, id, action, days?) {
  return moderator.post(`/v1/moderation/items/${id}`, { action, days });
}

export function say(socket, sparkId, body) {
  return socket.send('message:send', { id: randomUUID(), sparkId, body });
}

/** Suspends `target` the way it really happens: a report, and a moderator's decision. */
export async function suspend(server, moderator, target, days?) {
  const reporter = await server.signUp();
  const message = await makeSpark(server, reporter, target);
  const { id } = await report(reporter, target, { message });
  await decide(moderator, id, 'suspend', days);
}

/** A harmless picture, as a report carries it. */
export function aStill() {
  const path = packagePath('server/assets/samples/record/poster.jpg');
  return `data:image/jpeg;base64,${readFileSync(path, 'base64')}`;
}

/** Uploads a clip, and waits until screening has let it through or held it. */
export async function uploadClip(member, kind = 'lounge') {
  const path = packagePath('server/assets/samples/record/video.mp4');
  const { id } = await member.post(
    `/v1/clips?kind=${kind}`,
    readFileSync(path)
  );
  return until(async () => {
    const clip = await member.get(`/v1/clips/${id}`);
    return (clip.status === 'live' || clip.underReview) && clip;
  }, 60_000);
}

/** Puts the members in a room, and answers with their sockets. */
export async function enter(roomId, ...members) {
  const sockets = [];
  for (const member of members) {
    sockets.push(await member.connect());
    await sockets.at(-1).send('room:join', { roomId });
  }
  return sockets;
}

/** Moves the clock to the next evening, and answers with an empty Party room. */
export async function openParty(server) {
  const evening = new Date(server.platform.clock.now().getTime() + DAY_MS);
  evening.setUTCHours(20, 30);
  await server.setClock(evening);
  const room = await transact(server.platform, [], tx =>
    createRoom(tx, 'party')
  );
  return room.id;
}

export async function statusOf(server, address) {
  const response = await fetch(server.url + address);
  await response.arrayBuffer();
  return response.status;
}
