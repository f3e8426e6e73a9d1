import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { relayPins, rooms } from '../schema';

/** A node renews every sweep, so this is a few missed sweeps. */
const LEASE_END = sql`now() + interval '8 seconds'`;
const LAPSED = lt(relayPins.expiresAt, sql`now()`);

/** The node that carries the room's media, which is `nodeId` if none did. */
export async function pinRoom(
  db: Db,
  roomId: string,
  nodeId: string
): Promise<string> {
  const [pin] = await db
    .insert(relayPins)
    .values({ roomId, nodeId, expiresAt: LEASE_END })
    // Changes nothing, but makes the statement answer with the winner.
    .onConflictDoUpdate({ target: relayPins.roomId, set: { roomId } })
    .returning();
  return pin?.nodeId ?? nodeId;
}

/** Answers with the revision of each of these rooms that is still the node's. */
export async function renewPins(
  db: Db,
  nodeId: string,
  roomIds: string[]
): Promise<Map<string, number>> {
  if (roomIds.length === 0) return new Map();
  const renewed = await db
    .update(relayPins)
    .set({ expiresAt: LEASE_END })
    .from(rooms)
    .where(
      and(
        eq(relayPins.nodeId, nodeId),
        inArray(relayPins.roomId, roomIds),
        eq(rooms.id, relayPins.roomId)
      )
    )
    .returning({ id: rooms.id, revision: rooms.revision });
  return new Map(renewed.map(({ id, revision }) => [id, revision]));
}

/** Frees the rooms of one node, or else of every node that has stopped renewing. */
export async function freePins(
  db: Db,
  nodeId?: string
): Promise<{ id: string; channelName: string }[]> {
  const freed = await db
    .delete(relayPins)
    .where(nodeId ? eq(relayPins.nodeId, nodeId) : LAPSED)
    .returning();
  if (freed.length === 0) return [];
  const ids = freed.map(pin => pin.roomId);
  return db
    .select({ id: rooms.id, channelName: rooms.channelName })
    .from(rooms)
    .where(inArray(rooms.id, ids));
}
