import type { ClipRow, Member, RoomRow } from '../schema';

/**
 * What one feature lets others take part in, without importing them. Each runs
 * inside the transaction that caused it.
 */
export interface HookEvents {
  /** A code was accepted, for a new member or a known one. */
  signedIn: Member;
  /** New Likes that are not answered yet. Everyone named is locked. */
  liked: { fromId: string; toId: string }[];
  /** Both members are locked. */
  teamInvited: { teamId: string; inviteeId: string };
  /** The clip's owner is locked. */
  clipLive: ClipRow;
  /** The clip's owner is locked. */
  clipRemoved: ClipRow;
  /** An upload could not be made to play, and is about to be removed. */
  clipFailed: ClipRow;
  /** Open reports now hide this member's clips, or no longer do. They are locked. */
  hiddenByReports: { memberId: string; hidden: boolean };
  /** Both partners are locked. */
  teamEnded: { teamId: string; memberIds: string[] };
  /** Someone came in; `presentIds` is everyone who is now there. The room is locked. */
  roomEntered: { room: RoomRow; presentIds: string[] };
  roomClosed: RoomRow;
}
