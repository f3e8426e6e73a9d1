import { isErrorBody } from '@lvm/core';
import { io } from 'socket.io-client';
import { PAIRING_SECRET, SERVER_ORIGIN } from '../../config/server';
import { backoffMs } from '../../utils/backoff';
import type { Transport } from './transport';

const TIMEOUT_MS = 10_000;

export const socketIoTransport: Transport = {
  open(token, listener) {
    const socket = io(SERVER_ORIGIN, {
      auth: { token, pairingSecret: PAIRING_SECRET },
      // Polling would need sticky sessions in front of several nodes.
      transports: ['websocket'],
      forceNew: true,
      timeout: TIMEOUT_MS,
      reconnectionDelay: 500,
    });
    let refusals = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const dropped = (reason?: unknown): void => {
      // Socket.IO gives up once the server itself has turned it away.
      if (!socket.active) {
        timer = setTimeout(() => socket.connect(), backoffMs(++refusals));
      }
      listener.dropped(isErrorBody(reason) ? reason : undefined);
    };

    socket.on('connect', () => {
      refusals = 0;
      listener.connected();
    });
    socket.on('disconnect', () => dropped());
    socket.on('connect_error', (error: Error & { data?: unknown }) =>
      dropped(error.data)
    );
    socket.onAny(listener.event);

    return {
      emit: (name, payload) =>
        socket.timeout(TIMEOUT_MS).emitWithAck(name, payload),
      close() {
        clearTimeout(timer);
        socket.off().offAny().disconnect();
      },
    };
  },
};
