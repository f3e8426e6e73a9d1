import type {
  CommandAnswer,
  CommandName,
  CommandPayload,
  Route,
} from '@lvm/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import type { Member } from '../schema';
import type { Hooks, Platform, Scope } from './platform';

export interface Caller {
  member: Member;
  sessionId: string;
}

/** Finds whose session a token is, or refuses with UNAUTHENTICATED. */
export type Identify = (scope: Scope, token: unknown) => Promise<Caller>;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** A route's call: a `Scope` to read in, the checked input and the caller. */
export type Call<Spec extends Route> = Scope & {
  params: Parsed<Spec['params']>;
  query: Parsed<Spec['query']>;
  body: Parsed<Spec['body']>;
  request: FastifyRequest;
} & (Spec['access'] extends 'public' ? unknown : Caller);

export type CommandCall<Name extends CommandName> = Scope &
  Caller & { payload: CommandPayload<Name>; socket: Socket };

export interface RouteOptions {
  bodyLimit?: number;
}

export interface HttpApi {
  /** For what is not JSON: media and pages. */
  app: FastifyInstance;
  route<Spec extends Route>(
    spec: Spec,
    handle: (call: Call<Spec>) => Promise<z.input<Spec['answer']>>,
    options?: RouteOptions
  ): void;
}

export interface SocketApi {
  /** A socket's commands with one prefix, such as `room:`, run in the order sent. */
  command<Name extends CommandName>(
    name: Name,
    handle: (call: CommandCall<Name>) => Promise<CommandAnswer<Name>>
  ): void;
}

export interface Api extends HttpApi, SocketApi {
  platform: Platform;
}

export interface Feature {
  /** Declares routes, socket commands and jobs, before the server listens. */
  register(api: Api): void | Promise<void>;
  hooks?: Hooks;
  /**
   * Settles what has fallen due. Every node runs it every few seconds, so it is
   * idempotent and, when nothing is due, one or two indexed queries.
   */
  sweep?(platform: Platform): Promise<void>;
  stop?(): Promise<void>;
}
