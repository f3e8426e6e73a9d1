import { EventEmitter } from 'node:events';
import type { ServerEventName, ServerEvents } from '@lvm/core';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Server } from 'socket.io';
import type { SharedRedis } from './redis';

const MAX_EVENT_BYTES = 128 * 1024;
const SIGN_IN_TIMEOUT_MS = 15_000;
// A dropped member should show as "Reconnecting" within seconds.
const PING_INTERVAL_MS = 10_000;
const PING_TIMEOUT_MS = 8000;

/** What one node tells every node, itself included. */
export interface Announcements {
  'job:ready': { name: string };
  /** A node, Redis or the database was away, so events may have been lost. */
  'events:lost': object;
  /** A room's seats, devices or blocks changed. */
  'room:changed': { roomId: string };
}

export const memberChannel = (id: string): string => `member:${id}`;
export const sessionChannel = (id: string): string => `session:${id}`;

/** Events to members' devices and between nodes. */
export class Realtime {
  readonly io: Server;
  readonly #here = new EventEmitter();

  constructor(private readonly redis?: SharedRedis) {
    this.io = new Server({
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
      connectTimeout: SIGN_IN_TIMEOUT_MS,
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: PING_TIMEOUT_MS,
      ...(redis && { adapter: createAdapter(redis) }),
    });
    this.io.on('announce', (topic: string, payload: unknown) =>
      this.#here.emit(topic, payload)
    );
  }

  /** To every device of one member, or of several. */
  emit<Name extends ServerEventName>(
    memberIds: string | string[],
    name: Name,
    payload: ServerEvents[Name]
  ): void {
    this.emitTo([memberIds].flat().map(memberChannel), name, payload);
  }

  /** To one socket, by its id, or to channels. */
  emitTo<Name extends ServerEventName>(
    target: string | string[],
    name: Name,
    payload: ServerEvents[Name]
  ): void {
    // To no channel at all, Socket.IO would send to everyone.
    if (target.length > 0) this.io.to(target).emit<string>(name, payload);
  }

  async isOnline(memberId: string): Promise<boolean> {
    const channel = memberChannel(memberId);
    if (this.io.sockets.adapter.rooms.has(channel)) return true;
    // When the other nodes cannot be asked, a push too many beats one too few.
    const elsewhere = await this.io
      .in(channel)
      .fetchSockets()
      .catch(() => []);
    return elsewhere.length > 0;
  }

  /** Closes the sockets of a `memberChannel` or a `sessionChannel`. */
  disconnect(channel: string): void {
    this.io.in(channel).disconnectSockets(true);
  }

  announce<Topic extends keyof Announcements>(
    topic: Topic,
    payload: Announcements[Topic]
  ): void {
    this.#here.emit(topic, payload);
    if (this.redis?.status !== 'ready') return;
    this.io.serverSideEmit('announce', topic, payload);
  }

  onAnnounced<Topic extends keyof Announcements>(
    topic: Topic,
    listener: (payload: Announcements[Topic]) => void
  ): void {
    this.#here.on(topic, listener);
  }
}
