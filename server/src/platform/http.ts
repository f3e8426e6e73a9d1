import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@lvm/core';
import { commands } from '@lvm/core/wire';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { sendError } from './httpErrors';
import { guardLocalMode } from './localGuard';
import type { Platform } from './platform';
import { sendSecurityHeaders } from './securityHeaders';
import { serveWebBuild } from './webBuild';

const JSON_LIMIT_BYTES = 64 * 1024;
const SLOWEST_UPLOAD_MS = 10 * MINUTE_MS;
// Players and a phone's browser send no headers; these carry nothing unsigned.
const OPEN_TO_UNPAIRED = /^\/(media|legal)\//;

const SOCKET_API = `Live events use Socket.IO on the same origin, with \`auth: { token }\`.

A client sends ${Object.keys(commands).join(', ')}. Each takes an optional acknowledgement, answered with its result or with \`{ code, message }\`.

The server's main events are message:new (a Message), spark:new (a Spark), knock:new (a Knock) and room:update (a Room), shaped as in the routes below.`;

/** Many clients name JSON on calls that have no body. */
function allowEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parse(request, body, done)
  );
}

/** Only the route's pattern: an address may hold a media pass or a share link. */
function logRequests(app: FastifyInstance, { config, log }: Platform): void {
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url;
    const level = config.local || route === '/health' ? 'debug' : 'info';
    const ms = Math.round(reply.elapsedTime);
    log[level]({ method, route, status: reply.statusCode, ms }, 'Request');
    done();
  });
}

/** Lets calls that are under way finish, for at most `graceMs`. */
export async function drainHttp(
  app: FastifyInstance,
  graceMs: number
): Promise<void> {
  const { server } = app;
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
}

export async function createHttp(platform: Platform): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: JSON_LIMIT_BYTES,
    trustProxy: platform.config.TRUST_PROXY ?? false,
    requestTimeout: SLOWEST_UPLOAD_MS,
    forceCloseConnections: 'idle',
    frameworkErrors: (error, _, reply) => sendError(platform, reply, error),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, _, reply) =>
    sendError(platform, reply, error)
  );
  allowEmptyJson(app);
  await sendSecurityHeaders(app, platform.config);
  logRequests(app, platform);

  app.addHook('onRequest', async ({ headers, socket, routeOptions }) => {
    if (OPEN_TO_UNPAIRED.test(routeOptions.url ?? '')) return;
    const origin = { address: socket.remoteAddress, headers };
    guardLocalMode(platform.config, origin, headers['x-pairing-secret']);
  });

  await app.register(swagger, {
    openapi: {
      info: {
        title: 'Live Video Meeting',
        version: '1',
        description: SOCKET_API,
      },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await serveWebBuild(app);
  return app;
}
