import type { Notice } from '@lvm/core';
import type { Logger } from 'pino';

export interface Recipient {
  userId: string;
  /** What the member's device registered, if it has. */
  pushToken: string | null;
}

/** Carries a notification to a member who is away. */
export interface PushSender {
  send(recipient: Recipient, notice: Notice): Promise<void>;
}

/** The local version. A title or a body holds members' words, so neither is logged. */
export function logSender(log: Logger): PushSender {
  return {
    async send({ userId }, { topic, target }) {
      log.info({ userId, topic, target }, 'Notification');
    },
  };
}
