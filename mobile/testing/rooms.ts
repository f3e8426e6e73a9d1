import { randomUUID } from 'node:crypto';
import { RoomScreen } from '../app/screens/RoomScreen';
import { renderScreen } from './renderScreen';

export const aSeat = (person, fields = {}) => ({
  person,
  state: 'present',
  microphone: true,
  camera: true,
  ...fields,
});

export const aRoom = (members, fields = {}) => ({
  id: randomUUID(),
  kind: 'sparkTime',
  status: 'live',
  channelName: 'room',
  capacity: 6,
  seatsLeft: 6 - members.length,
  members,
  awaited: [],
  revision: 1,
  ...fields,
});

/** The payloads of one command that the app has sent. */
export const sentAs = (app, name) =>
  app.emitter.sent.filter(each => each.name === name).map(each => each.payload);

/** The room screen, once `room:join` has been answered with `answer`. */
export async function renderRoom(me, room, live, answer = room) {
  const params = { roomId: room.id, live };
  const app = await renderScreen(RoomScreen, {
    name: 'Room',
    params,
    me,
    offline: true,
  });
  app.emitter.answer('room:join', () => answer);
  await app.goOnline();
  return app;
}
