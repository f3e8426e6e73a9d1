import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { unusable } from './config';
import type { SocketApi } from './feature';
import type { Platform } from './platform';
import { Refusal } from './refusal';

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

export interface Metrics {
  /** The same socket API, with its commands timed. */
  timing(sockets: SocketApi): SocketApi;
  listen(): Promise<void>;
  close(): Promise<void>;
}

function addGauges(registry: Registry, { realtime, jobs }: Platform): void {
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'socket_connections',
    help: 'Devices connected to this node',
    registers: [registry],
    collect() {
      this.set(realtime.io.sockets.sockets.size);
    },
  });
  new Gauge({
    name: 'jobs_waiting',
    help: 'Jobs that wait for a worker, on all nodes together',
    labelNames: ['job'],
    registers: [registry],
    async collect() {
      this.reset();
      // The other metrics matter most while the database is away.
      const backlog = await jobs.backlog().catch(() => []);
      for (const { name, waiting } of backlog) this.set({ job: name }, waiting);
    },
  });
}

/** Prometheus metrics, on a port of their own so that they are never public by accident. */
export function createMetrics(
  app: FastifyInstance,
  platform: Platform
): Metrics {
  const { METRICS_PORT: port, METRICS_HOST: host } = platform.config;
  const registry = new Registry();
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers: [registry],
  });
  const commands = new Histogram({
    name: 'socket_command_duration_seconds',
    help: 'Time to handle a socket event',
    labelNames: ['command', 'result'],
    buckets: SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url ?? 'unknown';
    const labels = { method, route, status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  const listener = Fastify().get('/metrics', (_, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });

  return {
    timing: sockets => ({
      command: (command, handle) =>
        sockets.command(command, async call => {
          const stop = commands.startTimer({ command });
          try {
            const answer = await handle(call);
            stop({ result: 'OK' });
            return answer;
          } catch (error) {
            const refused = error instanceof Refusal;
            stop({ result: refused ? error.code : 'UNAVAILABLE' });
            throw error;
          }
        }),
    }),
    async listen() {
      if (port === undefined) return;
      addGauges(registry, platform);
      await listener.listen({ port, host }).catch((cause: unknown) => {
        throw unusable('METRICS_PORT', cause);
      });
    },
    close: () => listener.close(),
  };
}
