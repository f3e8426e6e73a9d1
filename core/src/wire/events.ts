import type { z } from 'zod';
import type { KnockEvents } from './knocks';
import { liveCommands, type LiveEvents } from './live';
import type { ProfileEvents } from './profiles';
import { roomCommands, type RoomEvents } from './rooms';
import type { ServiceEvents } from './service';
import { sparkCommands, type SparkEvents } from './sparks';
import type { TeamEvents } from './teams';

/** What clients send over Socket.IO. */
export const commands = { ...sparkCommands, ...roomCommands, ...liveCommands };

export type CommandName = keyof typeof commands;
export type CommandPayload<Name extends CommandName> = z.output<
  (typeof commands)[Name]['payload']
>;
export type CommandAnswer<Name extends CommandName> = z.output<
  (typeof commands)[Name]['answer']
>;

/** What the server sends over Socket.IO: each event's name and payload. */
export type ServerEvents = ServiceEvents &
  ProfileEvents &
  SparkEvents &
  KnockEvents &
  TeamEvents &
  RoomEvents &
  LiveEvents;

export type ServerEventName = keyof ServerEvents;
