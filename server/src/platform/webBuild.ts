import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from './paths';
import { notFound } from './refusal';

const NOT_A_SCREEN = /^\/(v1|local|media|legal|_expo|assets)\//;

/** Serves the app's web build, with every screen's address leading into it. */
export async function serveWebBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packagePath('dist/web'),
    preCompressed: true,
    schemaHide: true,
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
