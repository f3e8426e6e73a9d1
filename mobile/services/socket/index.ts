import {
  isErrorBody,
  type CommandAnswer,
  type CommandName,
  type CommandPayload,
  type ServerEventName,
  type ServerEvents,
} from '@lvm/core';
import { OFFLINE } from '../../utils/errors';
import type { Connection, Transport, TransportListener } from './transport';

/** How long a command waits for a connection that is being made. */
const CONNECT_WAIT_MS = 3000;

type Handler = (name: string, payload: unknown) => void;

/** The app's one socket: open while there is a session and the app is in use. */
class SocketService {
  private link?: { transport: Transport; listener: TransportListener };
  private connection?: Connection;
  private token?: string;
  private isConnected = false;
  private inBackground = false;
  private holds = 0;
  private readonly handlers = new Set<Handler>();
  private readonly waiters = new Set<() => void>();

  get connected(): boolean {
    return this.isConnected;
  }

  /** Rejects with an `ApiError`. */
  async send<Name extends CommandName>(
    name: Name,
    payload: CommandPayload<Name>
  ): Promise<CommandAnswer<Name>> {
    const { token } = this;
    if (this.connection && !this.isConnected) await this.nextConnection();
    if (!this.connection || !this.isConnected || token !== this.token)
      throw OFFLINE;
    const answer = await this.connection.emit(name, payload).catch(() => {
      throw OFFLINE;
    });
    if (isErrorBody(answer)) throw answer;
    return answer as CommandAnswer<Name>;
  }

  /** Hears an event across reconnections, until the returned function is called. */
  on<Name extends ServerEventName>(
    name: Name,
    handler: (payload: ServerEvents[Name]) => void
  ): () => void {
    const filtered: Handler = (heard, payload) => {
      if (heard === name) handler(payload as ServerEvents[Name]);
    };
    this.handlers.add(filtered);
    return () => this.handlers.delete(filtered);
  }

  /** Keeps the socket open in the background, until the returned function is called. */
  holdOpen(): () => void {
    let held = true;
    this.holds += 1;
    this.settle();
    return () => {
      if (held) this.holds -= 1;
      held = false;
      this.settle();
    };
  }

  attach(transport: Transport, listener: TransportListener): void {
    this.close();
    this.link = { transport, listener };
    this.settle();
  }

  setSession(token: string | undefined): void {
    if (token === this.token) return;
    this.token = token;
    this.close();
    this.waiters.forEach(wake => wake());
    this.settle();
  }

  setInBackground(inBackground: boolean): void {
    this.inBackground = inBackground;
    this.settle();
  }

  /** Skips what is left of the backoff. */
  reconnectNow(): void {
    if (this.isConnected) return;
    this.close();
    this.settle();
  }

  private settle(): void {
    const { link, token } = this;
    if (!link || !token || (this.inBackground && this.holds === 0)) {
      return this.close();
    }
    this.connection ??= link.transport.open(token, {
      connected: () => {
        this.isConnected = true;
        this.waiters.forEach(wake => wake());
        link.listener.connected();
      },
      dropped: refusal => {
        this.isConnected = false;
        link.listener.dropped(refusal);
      },
      event: (name, payload) => {
        link.listener.event(name, payload);
        this.handlers.forEach(handler => handler(name, payload));
      },
    });
  }

  private close(): void {
    const wasConnected = this.isConnected;
    this.connection?.close();
    this.connection = undefined;
    this.isConnected = false;
    if (wasConnected) this.link?.listener.dropped();
  }

  private nextConnection(): Promise<void> {
    return new Promise(resolve => {
      const wake = (): void => {
        clearTimeout(timer);
        this.waiters.delete(wake);
        resolve();
      };
      const timer = setTimeout(wake, CONNECT_WAIT_MS);
      this.waiters.add(wake);
    });
  }
}

export const socket = new SocketService();
