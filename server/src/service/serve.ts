import {
  readConfig,
  settingsError,
  type Environment,
} from '../platform/config';
import { settingsProblems } from './settings';

/** Longer than calls and jobs are given to finish. */
const STOP_DEADLINE_MS = 25_000;

function explainListenFailure(
  error: NodeJS.ErrnoException & { port?: number }
): never {
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo')
    throw error;
  throw new Error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Stop what is using it, or set PORT to another.`
      : `HOST and PORT cannot be used: ${error.message}`
  );
}

const parent = process.ppid;

function toldToStop(env: Environment): Promise<unknown> {
  return new Promise(stop => {
    // Not `once`: under npm, Ctrl-C arrives twice.
    process.on('SIGINT', stop).on('SIGTERM', stop);
    if (!env.npm_lifecycle_event) return;
    // npm passes a signal only to its shell, which dies and leaves us behind.
    setInterval(() => process.ppid !== parent && stop(null), 200).unref();
  });
}

/** Runs the server until the process is told to stop. */
export async function serve(env: Environment): Promise<void> {
  const config = readConfig(env);
  const problems = settingsProblems(config, env);
  if (problems.length > 0) throw settingsError(problems);
  if (config.local) console.log('Starting in local mode...');

  const { startServer } = await import('../server');
  const { url, platform, close } =
    await startServer(config).catch(explainListenFailure);
  const { log } = platform;
  const told = toldToStop(env);
  // The Redis adapter and the job queue leave failed writes unhandled in an outage.
  process.on('unhandledRejection', err =>
    log.error({ err }, 'Work failed unseen')
  );
  const ready = `Live Video Meeting is ready at ${url}`;
  if (config.local) console.log(ready);
  else log.info(ready);

  await told;
  log.info('Stopping');
  setTimeout(() => {
    log.error('Stopping took too long');
    process.exit(1);
  }, STOP_DEADLINE_MS).unref();
  await close();
}
