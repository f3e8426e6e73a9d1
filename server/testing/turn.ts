import { once } from 'node:events';
import { connect } from 'node:net';
import getPort from 'get-port';
import which from 'which';
import { startDaemon } from './daemon';

const program = which.sync('turnserver', { nothrow: true });

export const hasTurn = program !== null;

/** A throw-away coturn, on UDP and TCP, that reaches loopback and nothing else. */
export async function startTurn(secret) {
  const port = await getPort({ host: '127.0.0.1' });
  const turn = await startDaemon({
    program,
    args: [
      '-n',
      '--listening-ip=127.0.0.1',
      `--listening-port=${port}`,
      '--relay-ip=127.0.0.1',
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=test',
      '--relay-threads=0',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--userdb=users',
      '--pidfile=pid',
      '--log-file=stdout',
    ],
    async isReady() {
      const socket = connect(port, '127.0.0.1');
      return once(socket, 'connect').finally(() => socket.destroy());
    },
  });
  const url = transport => `turn:127.0.0.1:${port}?transport=${transport}`;
  return Object.assign(turn, { url });
}
