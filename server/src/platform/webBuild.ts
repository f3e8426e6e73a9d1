import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from './paths';
import { notFound } from './refusal';

const NOT_A_SCREEN = /^\/(v1|local|media|legal|_expo|assets)\//;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FOR_GOOD = 'public, max-age=31536000, immutable';

/** Serves the app's web build, with every screen's address leading into it. */
export async function serveWebBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packagePath('dist/web'),
    preCompressed: true,
    schemaHide: true,
    cacheControl: false,
    setHeaders(response, path) {
      const lasting = HASHED_NAME.test(basename(path));
      response.setHeader('cache-control', lasting ? FOR_GOOD : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsScreen =
      request.method === 'GET' &&
      request.headers.accept?.includes('text/html') &&
      !NOT_A_SCREEN.test(request.url);
    if (!wantsScreen) throw notFound();
    return reply.sendFile('index.html');
  });
}
