import { localRoutes, serviceRoutes } from '@lvm/core/wire';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../platform/feature';
import { isFromThisMachine } from '../platform/localGuard';
import { notFound } from '../platform/refusal';
import type { Sweeper } from '../platform/sweeper';
import { setRole } from '../profiles/role';

/** A paired phone may use the app, but not these. */
function requireThisMachine({ socket, headers }: FastifyRequest): void {
  if (!isFromThisMachine({ address: socket.remoteAddress, headers })) {
    throw notFound();
  }
}

/** Readiness, and local mode's controls. */
export function registerService(api: Api, sweeper: Sweeper): void {
  const { route, platform } = api;
  const { config, clock } = platform;

  route(serviceRoutes.health, async ({ db }) => {
    await db.execute(sql`select 1`);
    return {
      now: clock.now().toISOString(),
      mode: config.local ? ('local' as const) : ('production' as const),
      operator: {
        name: config.OPERATOR_NAME,
        contact: config.OPERATOR_CONTACT,
      },
    };
  });

  if (!config.local) return;

  route(localRoutes.setClock, async ({ body, request }) => {
    requireThisMachine(request);
    clock.set(new Date(body.now));
    await sweeper.sweep();
    const answer = { now: clock.now().toISOString() };
    platform.realtime.io.emit('clock:set', answer);
    return answer;
  });

  route(localRoutes.addModerator, async ({ body, request }) => {
    requireThisMachine(request);
    await setRole(platform, body.userId, 'moderator');
    return {};
  });
}
