import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config';

const SELF = "'self'";
// Recordings, cached clips and stills are shown from the browser's memory.
const OWN_MEDIA = [SELF, 'blob:', 'data:'];

export async function sendSecurityHeaders(
  app: FastifyInstance,
  config: Config
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: OWN_MEDIA,
        mediaSrc: OWN_MEDIA,
        connectSrc: OWN_MEDIA,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: !config.local && { includeSubDomains: false },
  });
}
