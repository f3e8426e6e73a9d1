import { transact } from '../src/platform/transact';
import { openSparkTime, ring } from '../src/rooms';
import { makeSpark } from './sparks';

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
