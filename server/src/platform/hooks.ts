import type { ClipRow, RoomRow } from '../schema';

/**
 * What one feature lets others take part in, without importing them. Each runs
 * inside the transaction that caused it.
 */
export interface HookEvents {
  /** The clip's owner is locked. */
  clipLive: ClipRow;
  /** The clip's owner is locked. */
  clipRemoved: ClipRow;
  /** Both partners are locked. */
  teamEnded: { teamId: string; memberIds: string[] };
  /** Someone came in; `presentIds` is everyone who is now there. The room is locked. */
  roomEntered: { room: RoomRow; presentIds: string[] };
  roomClosed: RoomRow;
}
