import type { AddressInfo } from 'node:net';
import { identify } from './auth/sessions';
import { createFeatures, type Parts } from './features';
import type { Config } from './platform/config';
import { createHttp } from './platform/http';
import { openPlatform } from './platform/open';
import type { Platform } from './platform/platform';
import { serveRoutes } from './platform/routes';
import { serveSockets } from './platform/sockets';
import { createSweeper } from './platform/sweeper';
import { registerService } from './service/routes';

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
  const platform = await openPlatform(config, hooks);
  const app = await createHttp(platform);
  const sweeper = createSweeper(platform, features);
  const { io } = platform.realtime;

  async function close(): Promise<void> {
    await sweeper.stop();
    // Dropping the transport, not the session, makes clients reconnect elsewhere.
    io.engine.close();
    await app.close();
    for (const feature of features.toReversed()) await feature.stop?.();
    await io.sockets.adapter.close();
    await platform.close();
  }

  io.attach(app.server);
  try {
    const api = {
      platform,
      ...serveRoutes(app, platform, identify),
      ...serveSockets(platform, identify),
    };
    registerService(api, sweeper);
    for (const feature of features) await feature.register(api);
    await sweeper.sweep();
    await app.listen({ port: config.PORT, host: config.HOST });
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  const anyAddress = ['0.0.0.0', '::'].includes(config.HOST);
  const host = anyAddress ? '127.0.0.1' : config.HOST;
  return { url: `http://${host}:${port}`, platform, close };
}
