import { MINUTE_MS, type Route } from '@lvm/core';
import { Refused } from '@lvm/core/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Call, Caller, HttpApi, Identify } from './feature';
import type { Rate } from './limiter';
import { scopeOf, type Platform } from './platform';
import { notFound } from './refusal';
import { requireActive } from './standing';

const MEMBER_RATE: Rate = { name: 'requests', calls: 1200, perMs: MINUTE_MS };

/** Serves the routes of the wire contract: access, rate, input and answer. */
export function serveRoutes(
  app: FastifyInstance,
  platform: Platform,
  identify: Identify
): HttpApi {
  const callers = new WeakMap<FastifyRequest, Caller>();

  async function admit(spec: Route, request: FastifyRequest): Promise<void> {
    if (spec.access === 'public') return;
    const scope = scopeOf(platform);
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
    const caller = await identify(scope, bearer?.[1]);
    await platform.limit(MEMBER_RATE, caller.member.id);
    if (spec.access !== 'session') requireActive(caller.member, scope.now);
    if (spec.access === 'moderator' && caller.member.role !== 'moderator') {
      throw notFound();
    }
    callers.set(request, caller);
  }

  return {
    app,
    route(spec, handle, options) {
      app.route({
        ...options,
        method: spec.method,
        url: spec.path,
        schema: {
          summary: spec.summary,
          security: spec.access === 'public' ? [] : [{ session: [] }],
          ...(spec.params && { params: spec.params }),
          ...(spec.query && { querystring: spec.query }),
          // A body whose fields are all optional may be left out.
          ...(spec.body && { body: z.preprocess(v => v ?? {}, spec.body) }),
          response: { 200: spec.answer, '4xx': Refused },
        },
        // Before the body is read, so that a stranger's upload is never taken in.
        onRequest: request => admit(spec, request),
        async handler(request, reply) {
          reply.header('cache-control', 'no-store');
          const { params, query, body } = request;
          const input = { params, query, body, request };
          const call = { ...scopeOf(platform), ...input };
          return handle({ ...call, ...callers.get(request) } as Call<
            typeof spec
          >);
        },
      });
    },
  };
}
