import type { Notice } from '@lvm/core';

export interface ReceivedNotice extends Notice {
  /** The member tapped it, as opposed to it only arriving. */
  opened: boolean;
}

type Listener = (notice: ReceivedNotice) => void;

/** The phone's side of notifications. */
export interface PushGateway {
  /** The address that the server's sender reaches this device at, if it has one. */
  registerToken(): Promise<string | null>;
  /**
   * Answers with a function that stops listening. The notification that started
   * the app goes to the first listener.
   */
  onReceive(listener: Listener): () => void;
}

/** The local version: it has no token, logs notifications, and can trigger them. */
export class LocalPushGateway implements PushGateway {
  readonly log: ReceivedNotice[] = [];
  private readonly listeners = new Set<Listener>();
  private unheard: ReceivedNotice[] = [];

  async registerToken(): Promise<string | null> {
    return null;
  }

  onReceive(listener: Listener): () => void {
    this.listeners.add(listener);
    this.unheard.splice(0).forEach(listener);
    return () => void this.listeners.delete(listener);
  }

  trigger(notice: ReceivedNotice): void {
    this.log.push(notice);
    if (this.listeners.size === 0) this.unheard = [notice];
    this.listeners.forEach(listener => listener(notice));
  }
}

/** A build with a push vendor puts its own gateway here. */
export const pushGateway: PushGateway = new LocalPushGateway();
