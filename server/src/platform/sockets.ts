import { MINUTE_MS, type CommandName } from '@lvm/core';
import { commands } from '@lvm/core/wire';
import type { Socket } from 'socket.io';
import { z } from 'zod';
import type { Caller, CommandCall, Identify, SocketApi } from './feature';
import type { Rate } from './limiter';
import { guardLocalMode } from './localGuard';
import { scopeOf, type Platform } from './platform';
import { memberChannel, sessionChannel } from './realtime';
import { explain, Refusal } from './refusal';
import { requireActive } from './standing';

const COMMAND_RATE: Rate = { name: 'commands', calls: 600, perMs: MINUTE_MS };

type Handler = (call: CommandCall<CommandName>) => Promise<unknown>;

interface SocketData {
  memberId: string;
  sessionId: string;
}

/** Serves the socket commands of the wire contract: access, rate, input and order. */
export function serveSockets(
  platform: Platform,
  identify: Identify
): SocketApi {
  const handlers = new Map<string, Handler>();

  async function callerOf(socket: Socket): Promise<Caller> {
    const scope = scopeOf(platform);
    const caller = await identify(scope, socket.handshake.auth.token);
    requireActive(caller.member, scope.now);
    return caller;
  }

  async function admit(socket: Socket): Promise<void> {
    const { handshake } = socket;
    guardLocalMode(platform.config, handshake, handshake.auth.pairingSecret);
    const { member, sessionId } = await callerOf(socket);
    socket.data = { memberId: member.id, sessionId } satisfies SocketData;
  }

  async function run(
    socket: Socket,
    name: string,
    input: unknown,
    turn: Promise<unknown> | undefined
  ): Promise<unknown> {
    await platform.limit(COMMAND_RATE, (socket.data as SocketData).memberId);
    const handle = handlers.get(name);
    if (!handle) throw new Refusal('INVALID_INPUT', 'There is no such event.');
    const parsed = commands[name as CommandName].payload.safeParse(input);
    if (!parsed.success) {
      throw new Refusal('INVALID_INPUT', z.prettifyError(parsed.error));
    }
    await turn;
    const caller = await callerOf(socket);
    const payload = parsed.data;
    return handle({ ...scopeOf(platform), ...caller, payload, socket });
  }

  function serve(socket: Socket): void {
    const { memberId, sessionId } = socket.data as SocketData;
    void socket.join([memberChannel(memberId), sessionChannel(sessionId)]);
    // A sign-out or suspension just before the join missed this socket.
    platform.background(() =>
      callerOf(socket).catch(() => socket.conn.close())
    );
    const now = platform.clock.now().toISOString();
    socket.emit('clock:set', { now });

    const turns: Record<string, Promise<unknown>> = {};
    socket.onAny((event: string | number, ...args: unknown[]) => {
      const name = String(event);
      const lane = handlers.has(name) ? name.replace(/:.*/, '') : '';
      const turn = turns[lane];
      const acknowledge = args.at(-1);
      const done = run(socket, name, args[0], turn)
        .catch((error: unknown) => explain(error, platform.log))
        .then(answer => {
          if (typeof acknowledge === 'function') acknowledge(answer);
        });
      turns[lane] = done.then(() => turn);
      platform.background(() => done);
    });
  }

  platform.realtime.io
    .use((socket, next) => {
      admit(socket).then(
        () => next(),
        (error: unknown) => {
          const data = explain(error, platform.log);
          next(Object.assign(new Error(data.code), { data }));
        }
      );
    })
    .on('connection', serve);

  return {
    command: (name, handle) => void handlers.set(name, handle as Handler),
  };
}
