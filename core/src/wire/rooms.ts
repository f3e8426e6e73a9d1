import { z } from 'zod';
import {
  AsTeam,
  ById,
  Empty,
  Id,
  Time,
  type Commands,
  type Routes,
} from './common';
import { Person } from './people';

export const Seat = z.object({
  person: Person,
  state: z.enum(['held', 'present', 'reconnecting']),
  /** Set when the seat was taken as a Team; partners are listed side by side. */
  teamId: Id.optional(),
  microphone: z.boolean(),
  camera: z.boolean(),
});
export type Seat = z.infer<typeof Seat>;

/** A room as one member sees it: without anyone they have a block with. */
export const Room = z.object({
  id: Id,
  kind: z.enum(['sparkTime', 'party']),
  status: z.enum(['open', 'live', 'closed']),
  channelName: z.string(),
  capacity: z.number(),
  seatsLeft: z.number(),
  members: z.array(Seat),
  /** Those rung for Spark Time who have no seat now. */
  awaited: z.array(Person),
  /** In Spark Time, for one of its pair: the other, who can be reported before they come in. */
  pairedWithId: Id.optional(),
  /** When Spark Time ends. */
  closesAt: Time.optional(),
  /** Rises with every change, so that a late update can be told and dropped. */
  revision: z.number(),
});
export type Room = z.infer<typeof Room>;

/** A call to come into a room. */
export const Ring = z.object({
  roomId: Id,
  kind: Room.shape.kind,
  reason: z.enum(['knock', 'partner', 'invite']),
  from: Person,
  /** The accepted Knock, when that is the reason. */
  knockId: Id.optional(),
});
export type Ring = z.infer<typeof Ring>;

export const Party = z.object({
  open: z.boolean(),
  opensAt: Time,
  closesAt: Time,
  rooms: z.array(Room),
});
export type Party = z.infer<typeof Party>;

export const roomRoutes = {
  party: {
    method: 'GET',
    path: '/v1/party',
    summary: "Tonight's Party Time, with its rooms while it is open",
    answer: Party,
  },
  rings: {
    method: 'GET',
    path: '/v1/rings',
    summary: 'Open rooms that are calling you',
    answer: z.object({ rings: z.array(Ring) }),
  },
  join: {
    method: 'POST',
    path: '/v1/rooms/:id/join',
    summary: 'Take a seat, or two as a Team, held for 60 s until `room:join`',
    params: ById,
    body: AsTeam,
    answer: Room,
  },
  invite: {
    method: 'POST',
    path: '/v1/rooms/:id/invites',
    summary: 'Ring a Spark or your partner into this room',
    params: ById,
    body: z.object({ userId: Id }),
    answer: Empty,
  },
} as const satisfies Routes;

const InRoom = z.object({ roomId: Id });

/** Why a device enters by itself. It then gives way to the member's other visits. */
const Untapped = z.enum(['rung', 'returning']);
export type Untapped = z.infer<typeof Untapped>;

export const roomCommands = {
  /** Enters, or returns after a drop. Takes a solo seat if none is held. */
  'room:join': {
    payload: InRoom.extend({
      /** Made by the device, one for each stay in a room. */
      visitId: Id.optional(),
      untapped: Untapped.optional(),
    }),
    answer: Room,
  },
  /** Leaves, or turns down a ring and any seat held with it. With `visitId`, another visit's seat stays. */
  'room:leave': {
    payload: InRoom.extend({ visitId: Id.optional() }),
    answer: Empty,
  },
  /** A seat starts with both off, and keeps them across a drop. */
  'room:devices': {
    payload: InRoom.extend({ microphone: z.boolean(), camera: z.boolean() }),
    answer: Empty,
  },
} as const satisfies Commands;

export interface RoomEvents {
  'room:update': Room;
  'room:ring': Ring;
  /** Answered or turned down on some device, or withdrawn. */
  'room:ringEnded': { roomId: string };
  /** This device no longer has its seat. */
  'room:out': {
    roomId: string;
    reason: 'left' | 'closed' | 'moved' | 'removed' | 'timeout';
  };
}
