import { transact } from '../src/platform/transact';
import { solo } from '../src/profiles/duo';
import { createRoom } from '../src/rooms/lifecycle';
import { openSparkTime, takeSeats } from '../src/rooms';

/** Opens a pair's Spark Time without a Knock, with both seats held. */
export function openSparkTimeFor(server, sparkId, a, b) {
  return transact(server.platform, [a.id, b.id], async tx => {
    const room = await openSparkTime(tx, sparkId);
    for (const { id } of [a, b]) await takeSeats(tx, room, solo(id));
    return room.id;
  });
}

/** A new Party room with seats held for `members`. Party Time must be open. */
export async function partyRoom(server, members) {
  const { id } = await transact(server.platform, [], tx =>
    createRoom(tx, 'party')
  );
  for (const member of members) await member.post(`/v1/rooms/${id}/join`);
  return id;
}

/** Connects a member and enters the room. Answers with the socket. */
export async function enter(member, roomId) {
  const device = await member.connect();
  await device.send('room:join', { roomId });
  return device;
}
