import swagger from '@fastify/swagger';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { sendError } from './httpErrors';
import { guardLocalMode } from './localGuard';
import type { Platform } from './platform';
import { serveWebBuild } from './webBuild';

const JSON_LIMIT_BYTES = 64 * 1024;
// Players and a phone's browser send no headers; these carry nothing unsigned.
const OPEN_TO_UNPAIRED = /^\/(media|legal)\//;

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

export async function createHttp(platform: Platform): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: JSON_LIMIT_BYTES,
    forceCloseConnections: true,
    frameworkErrors: (error, _, reply) => sendError(platform, reply, error),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, _, reply) =>
    sendError(platform, reply, error)
  );
  allowEmptyJson(app);

  app.addHook('onRequest', async ({ headers, socket, routeOptions }) => {
    if (OPEN_TO_UNPAIRED.test(routeOptions.url ?? '')) return;
    const origin = { address: socket.remoteAddress, headers };
    guardLocalMode(platform.config, origin, headers['x-pairing-secret']);
  });

  await app.register(swagger, {
    openapi: {
      info: { title: 'Live Video Meeting', version: '1' },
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
