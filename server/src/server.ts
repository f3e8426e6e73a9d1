import { isIPv6, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { identify } from './auth/sessions';
import { createFeatures, type Parts } from './features';
import type { Config } from './platform/config';
import { createHttp, drainHttp } from './platform/http';
import { createMetrics } from './platform/metrics';
import { openPlatform } from './platform/open';
import type { Platform } from './platform/platform';
import { serveRoutes } from './platform/routes';
import { serveSockets } from './platform/sockets';
import { createSweeper } from './platform/sweeper';
import { registerService } from './service/routes';

/** How long calls and jobs under way may take to finish when the server stops. */
const GRACE_MS = { local: 200, production: 15_000 };

export interface RunningServer {
  url: string;
  platform: Platform;
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  parts: Parts = {}
): Promise<RunningServer> {
  const features = createFeatures(parts);
  const hooks = features.flatMap(feature => feature.hooks ?? []);
  const platform = await openPlatform(config, hooks, parts);
  const app = await createHttp(platform);
  const metrics = createMetrics(app, platform);
  const sweeper = createSweeper(platform, features);
  const { io } = platform.realtime;

  async function close(): Promise<void> {
    const graceMs = GRACE_MS[config.local ? 'local' : 'production'];
    // Dropping the transport, not the session, makes clients reconnect elsewhere.
    app.server.removeAllListeners('upgrade');
    io.engine.close();
    await Promise.all([
      drainHttp(app, graceMs),
      sweeper.stop(),
      Promise.race([
        platform.jobs.stop(),
        setTimeout(graceMs, null, { ref: false }),
      ]),
    ]);
    for (const feature of features.toReversed()) await feature.stop?.();
    await metrics.close();
    await platform.close();
  }

  io.attach(app.server);
  try {
    const api = {
      platform,
      ...serveRoutes(app, platform, identify),
      ...metrics.timing(serveSockets(platform, identify)),
    };
    registerService(api, sweeper);
    for (const feature of features) await feature.register(api);
    await sweeper.sweep();
    await metrics.listen();
    await app.listen({ port: config.PORT, host: config.HOST });
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  const anyAddress = ['0.0.0.0', '::'].includes(config.HOST);
  const name = isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST;
  const host = anyAddress ? '127.0.0.1' : name;
  return { url: `http://${host}:${port}`, platform, close };
}
