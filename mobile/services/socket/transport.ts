import type { ErrorBody } from '@lvm/core';

export interface TransportListener {
  connected(): void;
  /** The connection ended or could not be made; `refusal` if the server said why. */
  dropped(refusal?: ErrorBody): void;
  event(name: string, payload: unknown): void;
}

/** One session's connection. It keeps reconnecting until it is closed. */
export interface Connection {
  /** Resolves with the acknowledgement, and rejects if none comes. */
  emit(name: string, payload: unknown): Promise<unknown>;
  close(): void;
}

export interface Transport {
  open(token: string, listener: TransportListener): Connection;
}
